import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createStore,
  getCuratorStore,
  updateStore,
  type StoreResponse,
} from '../../../api';
import type { Client } from '../../../api/client';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useRecordForm } from '../forms/useRecordForm';

export const STORE_KINDS = ['online', 'local', 'both'] as const;

export function fetchStore(client: Client, id: string) {
  return getCuratorStore({ client, path: { store_id: id } });
}

function toStoreValues(store?: StoreResponse) {
  return {
    logo_url: store?.logo_url ?? null,
    name: store?.name ?? '',
    website_url: store?.website_url ?? '',
    kind: store?.kind ?? 'online',
    alerts_supported: store?.alerts_supported ?? true,
  };
}

export function useStoreForm(initialStore: StoreResponse | undefined) {
  const { t } = useTranslation('curator');
  const client = useApiClient();
  const { requiredText, optionalChoice } = useFieldSchemas();
  return useRecordForm({
    schema: z.object({
      logo_url: optionalChoice,
      name: requiredText,
      website_url: requiredText,
      kind: z.enum(STORE_KINDS),
      alerts_supported: z.boolean(),
    }),
    initialRecord: initialStore,
    conflictCode: 'store_changed',
    toValues: toStoreValues,
    fetchRecord: fetchStore,
    async saveRecord(body, store) {
      await (store
        ? updateStore({
            client,
            path: { store_id: store.id },
            body: { ...body, expected: store },
          })
        : createStore({ client, body }));
      return { message: t('stores.saved') };
    },
  });
}
