import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePriceHistory, useProduct } from '../../libs/hooks/useCatalog';
import { useNow } from '../../libs/hooks/useDevice';
import { sizes } from '../../libs/theme';
import { buildPriceSeries } from '../../libs/utils/priceChart';
import { DAY_MS } from '../../libs/utils/time';
import { Banner } from '../Banner';
import { RetryBanner } from '../RetryBanner';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Text } from '../Text';
import { PriceChart } from './PriceChart';

const RANGE_DAY_COUNTS = { month: 30, quarter: 90, year: 365, all: Infinity };
type Range = keyof typeof RANGE_DAY_COUNTS;
const RANGES = Object.keys(RANGE_DAY_COUNTS) as Range[];

/** The history section of a product. It loads, and fails, apart from its screen. */
export function PriceHistory({ productId }: { productId: string }) {
  const { t } = useTranslation('catalog');
  const now = useNow();
  const { data: changes, isError, refetch } = usePriceHistory(productId);
  const conditions = new Set(
    useProduct(productId).data?.offers.map(offer => offer.condition),
  );
  const [range, setRange] = useState<Range>('quarter');
  const title = t('history.title');

  if (!changes) {
    return (
      <Section title={title}>
        {isError ? (
          <RetryBanner title={t('history.failed')} onRetry={refetch} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={sizes.chart} />
          </Skeleton>
        )}
      </Section>
    );
  }

  const [firstChange] = changes;
  if (!firstChange || now - firstChange.time < DAY_MS) {
    return (
      <Section title={title}>
        <Banner
          tone="neutral"
          icon="chart-timeline-variant"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      </Section>
    );
  }

  const series = buildPriceSeries(
    changes,
    now - RANGE_DAY_COUNTS[range] * DAY_MS,
    now,
  );
  const options = RANGES.map(value => ({
    value,
    label: t(`history.ranges.${value}`),
    spokenLabel: t(`history.rangeNames.${value}`),
  }));
  return (
    <Section
      title={title}
      accessory={
        <SegmentedControl
          label={t('history.rangeLabel')}
          options={options}
          value={range}
          onChange={setRange}
        />
      }
    >
      {series ? (
        <PriceChart series={series} />
      ) : (
        <Banner
          tone="neutral"
          icon="chart-timeline-variant"
          title={t('history.nothingInStock')}
        />
      )}
      {conditions.has('new') && conditions.size > 1 && (
        <Text variant="footnote" color="textMuted">
          {t('history.newOnly')}
        </Text>
      )}
    </Section>
  );
}
