import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { checkPublishedDeal } from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { Section } from '../Section';
import { DealFindings } from './DealFindings';

/** For a live deal with a product. */
export function PublishedDealCheck({ dealId }: { dealId: string }) {
  const { t } = useTranslation('insights');
  const client = useApiClient();
  const query = useQuery({
    queryKey: ['deals', 'detail', dealId, 'check'],
    queryFn: async ({ signal }) =>
      (await checkPublishedDeal({ client, signal, path: { deal_id: dealId } }))
        .data,
    staleTime: 0,
  });
  return (
    <Section title={t('check.title')}>
      <DealFindings query={query} />
    </Section>
  );
}
