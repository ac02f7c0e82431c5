import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

const LARGE_FONT_SCALE = 1.5;

/** Cards per row: two on any phone, more when wider, and fewer with large text. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const minimumCount = fontScale >= LARGE_FONT_SCALE ? 1 : 2;
  return Math.max(
    minimumCount,
    Math.floor(width / (sizes.cardMinWidth * Math.max(fontScale, 1))),
  );
}
