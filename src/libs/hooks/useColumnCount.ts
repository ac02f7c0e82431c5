import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';
import { useWindowLayout } from './useWindowLayout';

const LARGE_FONT_SCALE = 1.5;

/** Cards per row: two on any phone, more when wider, and fewer with large text. */
export function useColumnCount(): number {
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = useWindowLayout();
  const minimumCount = fontScale >= LARGE_FONT_SCALE ? 1 : 2;
  return Math.max(
    minimumCount,
    Math.floor(contentWidth / (sizes.cardMinWidth * Math.max(fontScale, 1))),
  );
}
