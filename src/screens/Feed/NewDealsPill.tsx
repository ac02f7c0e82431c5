import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles, radii, shadows, sizes, spacing } from '../../libs/theme';

export function NewDealsPill({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('feed');
  return (
    <Touchable
      role="button"
      aria-label={t('newDeals')}
      aria-live="polite"
      onPress={onPress}
      style={styles.pill}
    >
      <Icon name="arrow-up" size="sm" color="onAccentFill" />
      <Text weight="bold" color="onAccentFill">
        {t('newDeals')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  pill: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.raised,
  },
}));
