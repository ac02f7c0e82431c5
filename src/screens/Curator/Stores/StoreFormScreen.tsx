import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createStore,
  listStores,
  updateStore,
  type StoreResponse,
} from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { EditorLayout } from '../forms/EditorLayout';
import { SwitchField, UrlField } from '../forms/fields';
import { ImageField } from '../forms/ImageField';
import { OptionField } from '../forms/OptionField';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useEditor } from '../forms/useEditor';
import { useCuratorQuery } from '../hooks';
import { RecordLoader } from '../RecordLoader';

const STORE_KINDS = ['online', 'local', 'both'] as const;

export function StoreFormScreen({ route }: CuratorScreenProps<'StoreForm'>) {
  const storeId = route.params?.storeId;
  return storeId ? <SavedStoreEditor storeId={storeId} /> : <StoreEditor />;
}

function SavedStoreEditor({ storeId }: { storeId: string }) {
  const { t } = useTranslation('curator');
  const query = useCuratorQuery(['stores'], listStores);
  return (
    <RecordLoader title={t('stores.edit')} query={query}>
      {({ items }) => {
        const store = items.find(({ id }) => id === storeId);
        return store && <StoreEditor store={store} />;
      }}
    </RecordLoader>
  );
}

function useStoreForm(store: StoreResponse | undefined) {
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
    defaultValues: {
      logo_url: store?.logo_url ?? null,
      name: store?.name ?? '',
      website_url: store?.website_url ?? '',
      kind: store?.kind ?? 'online',
      alerts_supported: store?.alerts_supported ?? true,
    },
  });
  const editor = useEditor(form, async body => {
    await (store
      ? updateStore({ client, path: { store_id: store.id }, body })
      : createStore({ client, body }));
    return { message: t('curator:stores.saved') };
  });
  return { control: form.control, editor };
}

function StoreEditor({ store }: { store?: StoreResponse }) {
  const { t } = useTranslation('curator');
  const { control, editor } = useStoreForm(store);
  return (
    <EditorLayout
      title={t(store ? 'stores.edit' : 'stores.add')}
      editor={editor}
      imageHeader={<ImageField control={control} name="logo_url" kind="logo" />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        maxLength={100}
      />
      <UrlField
        control={control}
        name="website_url"
        label={t('fields.website_url')}
        hint={t('stores.websiteHint')}
      />
      <OptionField
        control={control}
        name="kind"
        label={t('stores.kind')}
        options={STORE_KINDS.map(value => ({
          value,
          label: t(`stores.kinds.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="alerts_supported"
        label={t('fields.alerts_supported')}
        hint={t('stores.alertsHint')}
      />
    </EditorLayout>
  );
}
