import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Price } from '../../components/Price';
import { Text } from '../../components/Text';
import { useListItems, useListProducts } from '../../libs/hooks/useLists';
import { createStyles, radii, spacing } from '../../libs/theme';
import { calculateListTotal } from '../../libs/utils/listTotal';

export function TotalCard({ listId }: { listId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const { totalCents, pricedCount, unpricedCount } = calculateListTotal(
    useListItems(listId),
    useListProducts(),
  );

  if (pricedCount + unpricedCount === 0) {
    return (
      <View style={[styles.card, styles.done]}>
        <Text variant="footnote" color="success">
          {t('total.doneMessage')}
        </Text>
        <View style={styles.doneTitle}>
          <Icon name="check-all" size="lg" color="success" />
          <Text variant="display" color="success">
            {t('total.doneTitle')}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.card}>
      {pricedCount > 0 ? (
        <>
          <Text variant="footnote" color="textMuted">
            {t('total.caption', { count: pricedCount })}
          </Text>
          <Price variant="display" cents={totalCents} />
        </>
      ) : (
        <Text variant="title">{t('total.noPrices')}</Text>
      )}
      {unpricedCount > 0 && (
        <Text variant="footnote" color="textMuted">
          {t('total.unpriced', { count: unpricedCount })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.xxs,
    margin: spacing.listGutter,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  done: { backgroundColor: colors.successSurface },
  doneTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
