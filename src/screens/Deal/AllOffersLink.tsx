import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProduct } from '../../libs/hooks/useCatalog';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import { joinDetails, joinLabel } from '../../libs/utils/text';

/** Loading the product for the summary also makes the comparison open at once. */
export function AllOffersLink({ productId }: { productId: string }) {
  const styles = useStyles();
  const { t } = useTranslation(['deal', 'catalog']);
  const navigation = useNavigation();
  const { data: product } = useProduct(productId);
  const lowestOffer = product?.offers.find(offer => offer.in_stock);
  const condition = useConditionLabel(lowestOffer?.condition ?? null);
  const summary =
    product &&
    lowestOffer &&
    joinDetails(
      t('offerSummary', {
        count: product.offer_count,
        price: formatPrice(lowestOffer.total_cents),
      }),
      condition,
      lowestOffer.local && t('catalog:inStore'),
    );
  return (
    <Touchable
      role="button"
      aria-label={joinLabel(t('allOffers'), summary)}
      onPress={() => navigation.navigate('Product', { productId })}
      style={styles.link}
    >
      <Icon name="storefront-outline" />
      <View style={styles.text}>
        <Text weight="semibold">{t('allOffers')}</Text>
        {summary && (
          <Text variant="footnote" color="textMuted">
            {summary}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  link: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
