import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DealResponse } from '../../api';
import { DealBadge } from '../../components/DealBadge';
import { ListPrice, Price } from '../../components/Price';
import { StoreAvatar } from '../../components/StoreAvatar';
import { Text } from '../../components/Text';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { useNow } from '../../libs/hooks/useDevice';
import { createStyles, spacing } from '../../libs/theme';
import { getDiscountedListPrice } from '../../libs/utils/deals';
import { joinDetails } from '../../libs/utils/text';
import { formatExpiry, formatTimeAgo } from '../../libs/utils/time';

interface DealSummaryProps {
  deal: DealResponse;
  isExpired: boolean;
}

export function DealSummary({ deal, isExpired }: DealSummaryProps) {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'catalog']);
  const now = useNow();
  const condition = useConditionLabel(deal.condition);
  const listPriceCents = getDiscountedListPrice(deal);
  // A deal that a curator expired early can still have a future `expires_at`.
  const isEndedEarly = isExpired && Date.parse(deal.expires_at ?? '') > now;
  const expiry =
    deal.expires_at !== null &&
    !isEndedEarly &&
    formatExpiry(t, deal.expires_at, now);
  return (
    <View style={styles.summary}>
      <View style={styles.source}>
        <StoreAvatar store={deal.store} size="sm" />
        <View style={[styles.line, styles.sourceText]}>
          <Text weight="bold">{deal.store.name}</Text>
          <Text variant="footnote" color="textMuted">
            {joinDetails(formatTimeAgo(t, deal.published_at, now), expiry)}
          </Text>
        </View>
        <DealBadge deal={deal} />
      </View>
      <Text role="heading" variant="title" weight="bold" selectable>
        {deal.title}
      </Text>
      <View style={styles.line}>
        <Price
          cents={deal.deal_price_cents}
          variant="display"
          color={isExpired ? 'textMuted' : 'text'}
        />
        {listPriceCents !== null && (
          <ListPrice cents={listPriceCents} variant="body" />
        )}
        {deal.percent_off !== null && (
          <Text weight="bold" color={isExpired ? 'textMuted' : 'accentText'}>
            {t('catalog:percentOff', { percent: deal.percent_off })}
          </Text>
        )}
        {condition && (
          <Text weight="semibold" color="textMuted">
            {condition}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  summary: { gap: spacing.xs },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  sourceText: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
