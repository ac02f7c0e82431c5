import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listReportedTargets } from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { sizes } from '../../libs/theme';
import { Banner } from '../Banner';
import { RetryBanner } from '../RetryBanner';
import { Section } from '../Section';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { ReportedTargetCard } from './ReportedTargetCard';
import type { ReportTarget } from './useReport';

interface ReportQueueProps {
  onOpen: (target: ReportTarget) => void;
}

/** For curators: the live deals and coupons that shoppers have reported. */
export function ReportQueue({ onOpen }: ReportQueueProps) {
  const { t } = useTranslation('insights');
  const client = useApiClient();
  const {
    data: targets,
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['curator', 'reports'],
    queryFn: async ({ signal }) =>
      (await listReportedTargets({ client, signal })).data.items,
    staleTime: 0,
  });
  return (
    <Section title={t('reports.queue.title')}>
      {isPending && (
        <Skeleton>
          <SkeletonBlock height={sizes.thumbnailLarge} />
        </Skeleton>
      )}
      {isError && (
        <RetryBanner title={t('reports.queue.failed')} onRetry={refetch} />
      )}
      {targets?.length === 0 && (
        <Banner tone="neutral" icon="check" title={t('reports.queue.empty')} />
      )}
      {targets?.map(target => (
        <ReportedTargetCard key={target.id} target={target} onOpen={onOpen} />
      ))}
    </Section>
  );
}
