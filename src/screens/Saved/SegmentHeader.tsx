import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, sizes, spacing } from '../../libs/theme';

interface SegmentHeaderProps {
  countLabel: string;
  /** Set while the segment is at its limit. */
  limitMessage: string | false;
  action?: ReactNode;
}

export function SegmentHeader({
  countLabel,
  limitMessage,
  action,
}: SegmentHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text color="textMuted" style={styles.count}>
          {countLabel}
        </Text>
        {action}
      </View>
      {limitMessage && (
        <Text variant="footnote" color="accentText">
          {limitMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: { paddingTop: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  count: { flex: 1 },
}));
