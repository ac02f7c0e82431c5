/** The smallest window dimensions of each wide layout. */
export const breakpoints = {
  railWidth: 768,
  railHeight: 480,
  sidebarWidth: 1100,
} as const;

/** The text scale from which a phone's layouts give more width to text. */
export const largeFontScale = 1.5;

export const navigationWidths = { tabBar: 0, rail: 88, sidebar: 232 } as const;

export const wideSizes = {
  panesMaxWidth: 1080,
  paneGap: 32,
  paneImageRatio: 4 / 3,
  sheetMaxWidth: 520,
  rowMinWidth: 440,
} as const;
