import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheaperOffer, DealCheck } from '../../api';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { useNow } from '../../libs/hooks/useDevice';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import {
  joinDetails,
  joinLabel,
  preventLineBreaks,
} from '../../libs/utils/text';
import { formatDate } from '../../libs/utils/time';
import { useGoToStore } from '../GoToStore/useGoToStore';
import { Icon } from '../Icon';
import { RetryBanner } from '../RetryBanner';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Touchable } from '../Touchable';
import { FindingRow } from './FindingRow';

export function DealFindings({ query }: { query: UseQueryResult<DealCheck> }) {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const now = useNow();

  if (!query.data) {
    return query.isError ? (
      <RetryBanner title={t('check.failed')} onRetry={query.refetch} />
    ) : (
      <Skeleton>
        <SkeletonBlock height={sizes.touchTarget} />
      </Skeleton>
    );
  }
  const {
    cheaper_offer: cheaperOffer,
    inflated_list_price: listPrice,
    price_increase: increase,
  } = query.data;
  return (
    <View aria-live="polite" style={styles.card}>
      {cheaperOffer ? (
        <CheaperOfferLink {...cheaperOffer} />
      ) : (
        <FindingRow
          icon="check"
          iconColor="success"
          title={t('check.passed')}
        />
      )}
      {listPrice && (
        <FindingRow
          icon="tag-off-outline"
          title={t('check.listPrice', {
            price: formatPrice(listPrice.list_price_cents),
          })}
          message={t('check.listPriceMessage', {
            price: formatPrice(listPrice.highest_price_cents),
          })}
        />
      )}
      {increase && (
        <FindingRow
          icon="trending-up"
          title={t('check.increase')}
          message={t('check.increaseMessage', {
            previous: formatPrice(increase.previous_price_cents),
            price: formatPrice(increase.price_cents),
            date: preventLineBreaks(formatDate(increase.raised_at, now)),
          })}
        />
      )}
    </View>
  );
}

function CheaperOfferLink({ offer, saving_cents: savingCents }: CheaperOffer) {
  const { t } = useTranslation(['insights', 'catalog']);
  const { goToStore, storeNotice } = useGoToStore();
  const title = t('check.cheaper', {
    saving: formatPrice(savingCents),
    store: offer.store.name,
  });
  const message = joinDetails(
    t('check.cheaperMessage', { total: formatPrice(offer.total_cents) }),
    useConditionLabel(offer.condition),
    offer.local && t('catalog:inStore'),
  );
  return (
    <>
      <Touchable
        role="link"
        aria-label={joinLabel(title, message)}
        onPress={() => goToStore(offer)}
      >
        <FindingRow
          icon="storefront-outline"
          title={title}
          message={message}
          trailing={<Icon name="chevron-right" color="textMuted" />}
        />
      </Touchable>
      {storeNotice}
    </>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
