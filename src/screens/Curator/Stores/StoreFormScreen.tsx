import { useTranslation } from 'react-i18next';

import type { StoreResponse } from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { EditorLayout } from '../forms/EditorLayout';
import { SwitchField, UrlField } from '../forms/fields';
import { FormLoader } from '../forms/FormLoader';
import { ImageField } from '../forms/ImageField';
import { OptionField } from '../forms/OptionField';
import { STORE_KINDS, fetchStore, useStoreForm } from './useStoreForm';

export function StoreFormScreen({ route }: CuratorScreenProps<'StoreForm'>) {
  const { t } = useTranslation('curator');
  return (
    <FormLoader
      title={t('stores.edit')}
      recordId={route.params?.storeId}
      fetchRecord={fetchStore}
    >
      {store => <StoreEditor store={store} />}
    </FormLoader>
  );
}

function StoreEditor({ store }: { store?: StoreResponse }) {
  const { t } = useTranslation('curator');
  const editor = useStoreForm(store);
  const { control } = editor.form;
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
    </EditorLayout>
  );
}
