import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createStore,
  getCuratorStore,
  updateStore,
  type CuratorStoreFields,
  type StoreResponse,
} from '../../../api';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useEditor } from '../forms/useEditor';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useVersionedRecord } from '../forms/useVersionedRecord';

export const STORE_KINDS = ['online', 'local', 'both'] as const;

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
  const { t } = useTranslation(['common', 'curator']);
  const client = useApiClient();
  const { requiredText, optionalChoice } = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        logo_url: optionalChoice,
        name: requiredText,
        website_url: requiredText,
        kind: z.enum(STORE_KINDS),
        alerts_supported: z.boolean(),
      }),
    ),
    defaultValues: toStoreValues(initialStore),
  });
  const versions = useVersionedRecord({
    form,
    initialRecord: initialStore,
    conflictCode: 'store_changed',
    toValues: toStoreValues,
    fetchRecord: id => getCuratorStore({ client, path: { store_id: id } }),
  });
  const { record: store } = versions;
  const saveStore = async (body: CuratorStoreFields) => {
    await (store
      ? updateStore({
          client,
          path: { store_id: store.id },
          body: { ...body, expected: store },
        })
      : createStore({ client, body }));
    return { message: t('curator:stores.saved') };
  };
  const editor = useEditor(form, body =>
    saveStore(body).catch(versions.handleSaveError),
  );
  return { form, editor, versions };
}
