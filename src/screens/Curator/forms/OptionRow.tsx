import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, sizes, spacing } from '../../../libs/theme';
import { joinLabel } from '../../../libs/utils/text';

interface OptionRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  detail,
  leading,
  isSelected,
  onPress,
}: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={joinLabel(label, detail)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="callout" weight={isSelected ? 'semibold' : 'regular'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="footnote" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accentText' : 'textMuted'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
