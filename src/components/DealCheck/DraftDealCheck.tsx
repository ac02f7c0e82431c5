import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { checkDraftDeal, type DealCheckRequest } from '../../api';
import { useDebouncedValue } from '../../libs/hooks/useDebouncedValue';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { DealRating } from '../PriceRating/DealRating';
import { Section } from '../Section';
import { DealFindings } from './DealFindings';

type RequiredField = 'product_id' | 'store_id' | 'deal_price_cents';
type DraftFields = Omit<DealCheckRequest, RequiredField> & {
  [Name in RequiredField]?: DealCheckRequest[Name] | null;
};

/** What shoppers would see for a form's unsaved values. It needs a product, a store and a price. */
export function DraftDealCheck({ fields }: { fields: DraftFields }) {
  const { product_id, store_id, deal_price_cents } = fields;
  if (!product_id || !store_id || !deal_price_cents) {
    return null;
  }
  return (
    <DraftFindings
      fields={{ ...fields, product_id, store_id, deal_price_cents }}
    />
  );
}

function DraftFindings({ fields }: { fields: DealCheckRequest }) {
  const { t } = useTranslation('insights');
  const client = useApiClient();
  const request = useDebouncedValue(fields);
  const query = useQuery({
    queryKey: ['draftDealCheck', request],
    queryFn: async ({ signal }) =>
      (await checkDraftDeal({ client, signal, body: request })).data,
    gcTime: 0,
  });
  return (
    <Section title={t('check.title')}>
      {query.data && (
        <DealRating
          deal={{
            price_rating: query.data.price_rating,
            condition: request.condition ?? 'new',
            deal_price_cents: request.deal_price_cents,
          }}
        />
      )}
      <DealFindings query={query} />
    </Section>
  );
}
