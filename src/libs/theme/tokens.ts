import { iOSUIKit, systemWeights } from 'react-native-typography';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  listGutter: 16,
  detailGutter: 20,
  /** Horizontal padding of a grid's cell, and of the grid: together, `listGutter`. */
  gridCell: 6,
  gridEdge: 10,
} as const;

export const radii = { sm: 8, md: 12, sheet: 20, full: 999 } as const;

export const sizes = {
  border: 1,
  borderThick: 2,
  touchTarget: 44,
  header: 56,
  tabBar: 56,
  actionBar: 76,
  button: 50,
  field: 48,
  multilineField: 104,
  chip: 36,
  row: 56,
  sheetHandle: 36,
  thumbnail: 84,
  thumbnailLarge: 112,
  stateIcon: 128,
  chart: 132,
  chartMarker: 5,
  viewfinder: 172,
  viewfinderBorder: 3,
  scannedItems: 196,
  heroMaxHeight: 340,
  cardMinWidth: 190,
  cardImageRatio: 8 / 7,
  cardPlaceholderRatio: 3,
  dialogMaxWidth: 360,
  compactWidth: 360,
  regularWidth: 375,
  contentMaxWidth: 680,
} as const;

export const iconSizes = { xs: 14, sm: 18, md: 24, lg: 32, xl: 56 } as const;

export const avatarSizes = { sm: 28, md: 36, lg: 44 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4, area: 0.14 } as const;

export const shadows = { raised: '0 1px 4px rgba(0, 0, 0, 0.16)' } as const;

/** Milliseconds. */
export const durations = { transition: 220, pulse: 1600 } as const;

export const letterSpacings = { label: 0.3, code: 1 } as const;

/** Limits the user's text scale where the container's height is fixed. */
export const fixedHeightFontScale = 1.3;

export const fontWeights = {
  regular: systemWeights.regular,
  semibold: systemWeights.semibold,
  bold: systemWeights.bold,
};

export const textVariants = {
  /** Readable across a counter. */
  poster: { fontSize: 52, lineHeight: 62, ...fontWeights.bold },
  display: { ...iOSUIKit.largeTitleEmphasizedObject, ...fontWeights.bold },
  title: { ...iOSUIKit.title3Object, ...fontWeights.semibold },
  headline: { ...iOSUIKit.bodyObject, ...fontWeights.semibold },
  callout: iOSUIKit.calloutObject,
  body: iOSUIKit.subheadObject,
  footnote: iOSUIKit.footnoteObject,
  caption: iOSUIKit.caption2Object,
};

export type TextVariant = keyof typeof textVariants;
export type FontWeight = keyof typeof fontWeights;
