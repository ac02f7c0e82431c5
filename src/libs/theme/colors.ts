export const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  /** A control that sits on `surface`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  imageBackground: '#F5F5F5',
  text: '#2A2A2A',
  textMuted: '#666666',
  /** Text on a `text` fill: primary buttons, selected chips and toasts. */
  textInverse: '#FFFFFF',
  border: '#EEEEEE',
  borderStrong: '#DDDDDD',
  accentFill: '#FF9500',
  onAccentFill: '#2A2A2A',
  accentText: '#B45309',
  accentTextInverse: '#FFB04D',
  accentSurface: '#FFF5E6',
  success: '#15703B',
  successSurface: '#E8F6ED',
  danger: '#C62828',
  dangerSurface: '#FDECEC',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
  onAvatar: '#FFFFFF',
  switchThumb: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

export const darkColors: Palette = {
  ...lightColors,
  background: '#1A1A1A',
  surface: '#2A2A2A',
  surfaceRaised: '#444444',
  imageBackground: '#ECECEC',
  text: '#F2F2F2',
  textMuted: '#A8A8AD',
  textInverse: '#1A1A1A',
  border: '#333333',
  borderStrong: '#444444',
  accentText: '#FFB04D',
  accentTextInverse: '#9A4507',
  accentSurface: '#3A2A12',
  success: '#5FD38A',
  successSurface: '#173323',
  danger: '#FF8A80',
  dangerSurface: '#3B1E1C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Fills for stores without a logo. Each has 4.5:1 contrast with `onAvatar`. */
export const avatarColors = [
  '#2457D6',
  '#C2342B',
  '#0F766E',
  '#7C3AED',
  '#52525B',
  '#B45309',
  '#BE185D',
  '#0369A1',
];
