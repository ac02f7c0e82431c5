import { useTranslation } from 'react-i18next';

import { getCuratorStore, type StoreResponse } from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { ConflictSheet } from '../forms/ConflictSheet';
import { EditorLayout } from '../forms/EditorLayout';
import { SwitchField, UrlField } from '../forms/fields';
import { ImageField } from '../forms/ImageField';
import { OptionField } from '../forms/OptionField';
import { useCuratorQuery } from '../hooks';
import { RecordLoader } from '../RecordLoader';
import { STORE_KINDS, useStoreForm } from './useStoreForm';

export function StoreFormScreen({ route }: CuratorScreenProps<'StoreForm'>) {
  const storeId = route.params?.storeId;
  return storeId ? (
    <SavedStoreEditor key={storeId} storeId={storeId} />
  ) : (
    <StoreEditor />
  );
}

function SavedStoreEditor({ storeId }: { storeId: string }) {
  const { t } = useTranslation('curator');
  const query = useCuratorQuery(['stores', storeId], options =>
    getCuratorStore({ ...options, path: { store_id: storeId } }),
  );
  return (
    <RecordLoader title={t('stores.edit')} query={query}>
      {store => <StoreEditor store={store} />}
    </RecordLoader>
  );
}

function StoreEditor({ store }: { store?: StoreResponse }) {
  const { t } = useTranslation('curator');
  const { form, editor, versions } = useStoreForm(store);
  const { control } = form;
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
        label={t('fields.kind')}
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
      <ConflictSheet
        form={form}
        conflict={versions.conflict}
        onClose={versions.closeConflict}
      />
    </EditorLayout>
  );
}
