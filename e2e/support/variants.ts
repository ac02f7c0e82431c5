export const SCREENSHOT_DIRECTORY = 'screenshots';

const PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
  fontScale: 1,
};

/** The devices that screenshots can emulate. Each is a Playwright project. */
export const VARIANTS = {
  phone: PHONE,
  small: {
    ...PHONE,
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0 },
  },
  tablet: {
    ...PHONE,
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
  'large-text': { ...PHONE, fontScale: 2 },
};
