import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, sizes } from '../libs/theme';

/** Fills the rest of a screen, and centers a list in a wide window. */
export function ContentColumn({ children }: PropsWithChildren) {
  return <View style={useStyles().column}>{children}</View>;
}

const useStyles = createStyles(() => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
  },
}));
