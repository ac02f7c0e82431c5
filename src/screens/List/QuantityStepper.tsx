import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { MAX_QUANTITY } from '../../stores/lists.actions';

interface QuantityStepperProps {
  title: string;
  quantity: number;
  onStep: (step: -1 | 1) => void;
}

export function QuantityStepper({
  title,
  quantity,
  onStep,
}: QuantityStepperProps) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  return (
    <View style={styles.stepper}>
      <View style={styles.outline} />
      <IconButton
        icon="minus"
        size="sm"
        label={t('item.decrease', { title })}
        disabled={quantity <= 1}
        onPress={() => onStep(-1)}
      />
      <Text
        aria-live="polite"
        weight="bold"
        align="center"
        style={styles.quantity}
      >
        {quantity}
      </Text>
      <IconButton
        icon="plus"
        size="sm"
        label={t('item.increase', { title })}
        disabled={quantity >= MAX_QUANTITY}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

// The full-size touch targets extend past the outline and under the number.
const useStyles = createStyles(colors => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  outline: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
  },
  quantity: {
    minWidth: spacing.xxl,
    marginHorizontal: -spacing.sm,
    pointerEvents: 'none',
  },
}));
