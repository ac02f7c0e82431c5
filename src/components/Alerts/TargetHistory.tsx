import { useTranslation } from 'react-i18next';

import { useNow } from '../../libs/hooks/useDevice';
import { sizes } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import { formatDate } from '../../libs/utils/time';
import { Banner } from '../Banner';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import type { AlertPreviewResult } from './useAlertPreview';

/** Says how often the typed target was reached, and when last. */
export function TargetHistory({ preview }: { preview: AlertPreviewResult }) {
  const { t } = useTranslation('alerts');
  const now = useNow();
  const { data } = preview;

  if (preview.isError) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        title={t('history.failed')}
        message={t('history.failedNote')}
      />
    );
  }
  if (!data) {
    return (
      <Skeleton>
        <SkeletonBlock height={sizes.row} />
      </Skeleton>
    );
  }
  if (data.is_at_target && data.offer) {
    return (
      <Banner
        tone="success"
        icon="check-circle-outline"
        title={t('history.atTarget')}
        message={t('history.atTargetNote', {
          price: formatPrice(data.offer.price_cents),
          store: data.offer.store_name,
        })}
      />
    );
  }
  if (data.history_started_at === null || data.lowest_price_cents === null) {
    return (
      <Banner
        tone="neutral"
        icon="history"
        title={t('history.none')}
        message={t('history.noneNote')}
      />
    );
  }
  const date = formatDate(data.history_started_at, now);
  const lowest = t('history.lowest', {
    date,
    price: formatPrice(data.lowest_price_cents),
  });
  if (!data.hasTarget) {
    return <Banner tone="neutral" icon="history" title={lowest} />;
  }
  return data.last_reached_at === null ? (
    <Banner icon="history" title={t('history.neverReached')} message={lowest} />
  ) : (
    <Banner
      tone="neutral"
      icon="history"
      title={t('history.reached', { count: data.reached_count, date })}
      message={t('history.lastReached', {
        date: formatDate(data.last_reached_at, now),
      })}
    />
  );
}
