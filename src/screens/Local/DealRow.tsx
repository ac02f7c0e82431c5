import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DealResponse } from '../../api';
import { DealBadge } from '../../components/DealBadge';
import { ListPrice, Price } from '../../components/Price';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { useNow } from '../../libs/hooks/useDevice';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { getDiscountedListPrice } from '../../libs/utils/deals';
import { formatPrice } from '../../libs/utils/money';
import { joinDetails, joinLabel } from '../../libs/utils/text';
import { formatExpiry } from '../../libs/utils/time';

export function DealRow({ deal }: { deal: DealResponse }) {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'catalog']);
  const navigation = useNavigation();
  const now = useNow();
  const listPriceCents = getDiscountedListPrice(deal);
  const percentOff =
    deal.percent_off !== null &&
    t('catalog:percentOff', { percent: deal.percent_off });
  const details = joinDetails(
    useConditionLabel(deal.condition),
    deal.expires_at && formatExpiry(t, deal.expires_at, now),
  );
  return (
    <Touchable
      role="button"
      testID="nearby-deal"
      aria-label={joinLabel(
        deal.title,
        formatPrice(deal.deal_price_cents),
        percentOff,
        deal.hot && t('catalog:hot'),
        details,
      )}
      onPress={() => navigation.navigate('Deal', { dealId: deal.id })}
      style={styles.row}
    >
      <ProductImage url={deal.image_url} size={sizes.thumbnail} />
      <View style={styles.text}>
        <Text weight="semibold" numberOfLines={2}>
          {deal.title}
        </Text>
        <View style={styles.line}>
          <Price cents={deal.deal_price_cents} />
          {listPriceCents !== null && <ListPrice cents={listPriceCents} />}
          {percentOff && (
            <Text variant="footnote" weight="semibold" color="accentText">
              {percentOff}
            </Text>
          )}
        </View>
        <View style={[styles.line, styles.details]}>
          <DealBadge deal={deal} />
          {!!details && (
            <Text variant="footnote" color="textMuted">
              {details}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  details: { alignItems: 'center' },
}));
