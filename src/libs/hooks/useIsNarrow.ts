import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

/** True on the smallest phones. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.regularWidth;
}
