import type { Page } from '@playwright/test';

// Browsers have no system font scale, and react-native-web ignores the props that limit it.

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    adjustsFontSizeToFit?: boolean;
  } | null;
}

/** Makes `useWindowDimensions` return `fontScale`. react-native-web hard-codes it to 1. */
export function overrideWindowFontScale(page: Page, fontScale: number) {
  return page.route(/\.(js|bundle)(\?|$)/, async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /fontScale: ?1,/g,
      `fontScale: ${fontScale},`,
    );
    await route.fulfill({ response, body });
  });
}

/** Runs in the page. Multiplies each text's size by `fontScale`, within the limits of its props. */
export function scaleText(fontScale: number) {
  const SHRINK_FACTOR = 0.95;
  const MIN_FONT_SIZE = 4;

  /** Merges the props of the components between `element` and its parent element. */
  function getTextProps(element: HTMLElement) {
    const [, elementFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
      [];
    let props: NonNullable<Fiber['memoizedProps']> = {};
    let fiber: Fiber | null = elementFiber?.return;
    while (fiber && typeof fiber.type !== 'string') {
      props = { ...fiber.memoizedProps, ...props };
      fiber = fiber.return;
    }
    return props;
  }

  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir], input, textarea'),
  ]
    .map(element => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => !style.fontFamily.includes('Icons'))
    .map(({ element, style }) => ({
      element,
      fontSize: parseFloat(style.fontSize),
      lineHeight: parseFloat(style.lineHeight),
      props: getTextProps(element),
    }));

  for (const { element, fontSize, lineHeight, props } of texts) {
    const scale =
      props.allowFontScaling === false
        ? 1
        : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }

  for (const { element, props } of texts) {
    let fontSize = parseFloat(element.style.fontSize);
    while (
      props.adjustsFontSizeToFit &&
      element.scrollWidth > element.clientWidth &&
      fontSize > MIN_FONT_SIZE
    ) {
      fontSize *= SHRINK_FACTOR;
      element.style.fontSize = `${fontSize}px`;
    }
  }
}
