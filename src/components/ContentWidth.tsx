import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, sizes } from '../libs/theme';

/** Aligns controls with the centered list under them in a wide window. */
export function ContentWidth({ children }: PropsWithChildren) {
  return <View style={useStyles().column}>{children}</View>;
}

const useStyles = createStyles(() => ({
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
  },
}));
