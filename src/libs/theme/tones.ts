import type { ColorName } from './colors';

/** Text and fill pairs with 4.5:1 contrast, for badges and banners. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  highlight: { foreground: 'onAccentFill', background: 'accentFill' },
  inverse: { foreground: 'textInverse', background: 'text' },
  success: { foreground: 'success', background: 'successSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof tones;
