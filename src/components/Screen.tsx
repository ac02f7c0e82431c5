import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '../libs/theme';

interface ScreenProps extends PropsWithChildren {
  /** Lets content, such as an image header, extend under the status bar. */
  isFullBleed?: boolean;
}

/** The root of every screen. It shrinks above the keyboard. */
export function Screen({ isFullBleed = false, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, padding]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Gutters, gaps between sections and a readable width, clear of the home bar. */
export function ContentColumn({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  return <View style={[styles.content, { paddingBottom }]}>{children}</View>;
}

/** The scrolling body of a detail or form screen. */
export function ScreenContent({ children, ...props }: ScrollViewProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props}>
      <ContentColumn>{children}</ContentColumn>
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.detailGutter,
  },
}));
