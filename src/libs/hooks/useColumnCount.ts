import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';
import { largeFontScale } from '../theme/layout';
import { useWindowLayout } from './useWindowLayout';

/** Cards per row: two on any phone, more when wider, and fewer with large text. */
export function useColumnCount(): number {
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = useWindowLayout();
  const minimumCount = fontScale >= largeFontScale ? 1 : 2;
  return Math.max(
    minimumCount,
    Math.floor(contentWidth / (sizes.cardMinWidth * Math.max(fontScale, 1))),
  );
}
