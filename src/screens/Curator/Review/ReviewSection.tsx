import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listCuratorDeals,
  listPriceReviews,
  listReportedTargets,
} from '../../../api';
import { joinDetails } from '../../../libs/utils/text';
import { DealRow } from '../Deals/DealRow';
import { useSummary } from '../hooks';
import { ListFilter } from '../lists/ListFilter';
import { RecordList } from '../lists/RecordList';
import { useRecordList } from '../lists/useRecordList';
import { PriceReviewRow } from './PriceReviewRow';
import { ReportRow } from './ReportRow';

const QUEUES = [
  { name: 'prices', countField: 'price_review_count', List: HeldPrices },
  { name: 'deals', countField: 'flagged_deal_count', List: FlaggedDeals },
  { name: 'reports', countField: 'report_count', List: ShopperReports },
] as const;

/** Everything that waits for a curator's decision, apart from drafts. */
export function ReviewSection() {
  const { t } = useTranslation('curator');
  const summary = useSummary();
  const findQueueWithWork = () =>
    QUEUES.find(({ countField }) => summary?.[countField]) ?? QUEUES[0];
  const [queueName, setQueueName] = useState(() => findQueueWithWork().name);
  return (
    <>
      <ListFilter
        label={t('sections.review')}
        value={queueName}
        onChange={setQueueName}
        options={QUEUES.map(({ name, countField }) => ({
          value: name,
          label: joinDetails(
            t(`review.${name}.label`),
            !!summary?.[countField] && String(summary[countField]),
          ),
        }))}
      />
      {QUEUES.map(
        ({ name, List }) => name === queueName && <List key={name} />,
      )}
    </>
  );
}

function HeldPrices() {
  const { t } = useTranslation('curator');
  const list = useRecordList(['priceReviews'], (options, cursor) =>
    listPriceReviews({ ...options, query: { cursor } }),
  );
  return (
    <RecordList
      list={list}
      renderRow={review => <PriceReviewRow review={review} />}
      emptyState={{
        icon: 'check-decagram-outline',
        ...t('review.prices.empty', { returnObjects: true }),
      }}
    />
  );
}

function FlaggedDeals() {
  const { t } = useTranslation('curator');
  const list = useRecordList(['flaggedDeals'], (options, cursor) =>
    listCuratorDeals({
      ...options,
      query: { state: 'live', price_changed: true, cursor },
    }),
  );
  return (
    <RecordList
      list={list}
      renderRow={deal => <DealRow deal={deal} />}
      emptyState={{
        icon: 'check-decagram-outline',
        ...t('review.deals.empty', { returnObjects: true }),
      }}
    />
  );
}

function ShopperReports() {
  const { t } = useTranslation('curator');
  const list = useRecordList(['reports'], options =>
    listReportedTargets(options),
  );
  return (
    <RecordList
      list={list}
      renderRow={target => <ReportRow target={target} />}
      emptyState={{
        icon: 'check-decagram-outline',
        ...t('review.reports.empty', { returnObjects: true }),
      }}
    />
  );
}
