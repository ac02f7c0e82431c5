import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';
import { largeFontScale } from '../theme/layout';

/** True where text is short of width: on the smallest phones, and with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < sizes.regularWidth || fontScale >= largeFontScale;
}
