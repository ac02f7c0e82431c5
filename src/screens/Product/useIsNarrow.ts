import { useWindowDimensions } from 'react-native';

import { sizes } from '../../libs/theme';

/** True on the smallest phones, where images give their width to the text. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.regularWidth;
}
