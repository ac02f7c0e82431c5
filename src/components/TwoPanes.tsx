import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../libs/theme';
import { wideSizes } from '../libs/theme/layout';

interface TwoPanesProps extends ScrollViewProps {
  /** The narrower pane, before `children`. */
  leading: ReactNode;
}

/** The scrolling body of a detail screen in a wide window. */
export function TwoPanes({ leading, children, ...props }: TwoPanesProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props}>
      <View style={[styles.panes, { paddingBottom }]}>
        <View style={styles.leading}>{leading}</View>
        <View style={styles.trailing}>{children}</View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  panes: {
    width: '100%',
    maxWidth: wideSizes.panesMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: wideSizes.paneGap,
    padding: spacing.xxl,
  },
  leading: { flex: 5, gap: spacing.lg },
  trailing: { flex: 6, gap: spacing.lg },
}));
