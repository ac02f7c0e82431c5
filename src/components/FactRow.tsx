import { View } from 'react-native';

import { createStyles, sizes, spacing } from '../libs/theme';
import { Text } from './Text';

interface FactRowProps {
  label: string;
  value: string | null;
}

/** A row of a two-column table. A wide value wraps under its label. */
export function FactRow({ label, value }: FactRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text variant="callout" color="textMuted">
        {label}
      </Text>
      <Text variant="callout" weight="semibold" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  value: { flexShrink: 1 },
}));
