import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, type ColorName } from '../../libs/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface FindingRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  trailing?: ReactNode;
}

export function FindingRow({
  icon,
  iconColor = 'accentText',
  title,
  message,
  trailing,
}: FindingRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        {!!message && (
          <Text variant="footnote" color="textMuted">
            {message}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
