import { useTranslation } from 'react-i18next';

import {
  acceptPrice,
  rejectPrice,
  type PriceReviewResponse,
} from '../../../api';
import { Button } from '../../../components/Button';
import { Price } from '../../../components/Price';
import { ProductImage } from '../../../components/ProductImage';
import { Text } from '../../../components/Text';
import { useConditionLabel } from '../../../libs/hooks/useConditionLabel';
import { useAdapters } from '../../../libs/hooks/useDependencies';
import { useNow } from '../../../libs/hooks/useDevice';
import { sizes } from '../../../libs/theme';
import { formatPrice } from '../../../libs/utils/money';
import { joinDetails } from '../../../libs/utils/text';
import { formatTimeAgo } from '../../../libs/utils/time';
import { ActionButton } from '../ActionButton';
import { useCuratorNavigation } from '../hooks';
import { RecordRow } from '../lists/RecordRow';

export function PriceReviewRow({ review }: { review: PriceReviewResponse }) {
  const { t: tCommon } = useTranslation();
  const { t } = useTranslation('curator', { keyPrefix: 'review.prices' });
  const navigation = useCuratorNavigation();
  const { externalApps } = useAdapters();
  const now = useNow();
  const condition = useConditionLabel(review.condition);
  const { product, store } = review;
  const path = { review_id: review.id };
  const details = { price: formatPrice(review.price_cents), store: store.name };
  return (
    <RecordRow
      leading={<ProductImage url={product.image_url} size={sizes.row} />}
      title={product.title}
      caption={joinDetails(
        store.name,
        review.location_name,
        condition,
        formatTimeAgo(tCommon, review.seen_at, now),
      )}
      onPress={() => navigation.navigate('Offers', { productId: product.id })}
      actions={
        <>
          <Button
            variant="text"
            icon="open-in-new"
            label={t('check')}
            onPress={() =>
              externalApps.openUrl(review.url ?? store.website_url)
            }
          />
          <ActionButton
            icon="close"
            label={t('reject.label')}
            confirmation={{
              title: t('reject.title'),
              message: t('reject.message', details),
              confirmLabel: t('reject.confirm'),
              isDestructive: true,
            }}
            action={async client => {
              await rejectPrice({ client, path });
              return t('reject.done');
            }}
          />
          <ActionButton
            icon="check"
            label={t('accept.label')}
            confirmation={{
              title: t('accept.title'),
              message: t('accept.message', details),
              confirmLabel: t('accept.confirm'),
            }}
            action={async client => {
              await acceptPrice({ client, path });
              return t('accept.done');
            }}
          />
        </>
      }
    >
      <Price cents={review.price_cents} variant="headline" color="danger" />
      <Text variant="footnote" color="textMuted">
        {t('usualPrice', { price: formatPrice(review.median_price_cents) })}
      </Text>
    </RecordRow>
  );
}
