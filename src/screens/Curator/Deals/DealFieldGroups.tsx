import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listStoreLocations } from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import { Section } from '../../../components/Section';
import { DateField, ExpiryField } from '../forms/DateField';
import { FieldPair } from '../forms/EditorLayout';
import {
  CategoryField,
  ConditionField,
  PriceField,
  StoreField,
  SwitchField,
  TitleField,
} from '../forms/fields';
import { fillForm } from '../forms/formValues';
import { OptionField } from '../forms/OptionField';
import { useCuratorQuery, useStoreById } from '../hooks';
import { ProductPicker } from '../Products/ProductPicker';
import type { DealForm } from './useDealForm';

interface FieldGroupProps {
  form: DealForm;
}

export function MainFields({ form }: FieldGroupProps) {
  const { t } = useTranslation('curator');
  const { control } = form;
  const { field: productField } = useController({
    control,
    name: 'product_id',
  });
  return (
    <>
      <TitleField control={control} name="title" />
      <StoreField
        control={control}
        name="store_id"
        onSelect={() =>
          form.setValue('location_id', null, { shouldDirty: true })
        }
      />
      <FieldPair>
        <PriceField
          control={control}
          name="deal_price_cents"
          label={t('fields.deal_price_cents')}
        />
        <PriceField
          control={control}
          name="list_price_cents"
          label={t('fields.list_price_cents')}
        />
      </FieldPair>
      <ProductPicker
        productId={productField.value}
        onChange={product => {
          productField.onChange(product?.id ?? null);
          if (form.getValues('title') === '') {
            fillForm(form, { title: product?.title });
          }
        }}
      />
    </>
  );
}

export function DetailFields({ form: { control } }: FieldGroupProps) {
  const { t } = useTranslation('curator');
  return (
    <>
      <Section title={t('deals.details')} />
      <FormTextField
        control={control}
        name="coupon_code"
        label={t('fields.coupon_code')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={100}
      />
      <FieldPair>
        <CategoryField
          control={control}
          name="category"
          emptyLabel={t('deals.automaticCategory')}
        />
        <ConditionField control={control} name="condition" />
      </FieldPair>
      <FormTextField
        control={control}
        name="note"
        label={t('fields.note')}
        multiline
        isTall
        maxLength={4000}
      />
      <FormTextField
        control={control}
        name="source_site"
        label={t('fields.source_site')}
        maxLength={300}
      />
    </>
  );
}

export function ScheduleFields({ form }: FieldGroupProps) {
  const { t } = useTranslation('curator');
  const { control } = form;
  const store = useStoreById(useWatch({ control, name: 'store_id' }));
  return (
    <>
      <Section title={t('deals.schedule')} />
      <DateField
        control={control}
        name="starts_at"
        edge="start"
        label={t('fields.starts_at')}
        emptyLabel={t('form.now')}
      />
      <ExpiryField control={control} name="expires_at" />
      {store && store.kind !== 'online' && (
        <LocationField form={form} storeId={store.id} />
      )}
      <View>
        <SwitchField
          control={control}
          name="local"
          label={t('fields.local')}
          hint={t('form.localHint')}
        />
        <SwitchField
          control={control}
          name="featured"
          label={t('fields.featured')}
          hint={t('deals.featuredHint')}
        />
      </View>
    </>
  );
}

function LocationField({
  form,
  storeId,
}: FieldGroupProps & { storeId: string }) {
  const { t } = useTranslation('curator');
  const locations = useCuratorQuery(['locations', storeId], options =>
    listStoreLocations({ ...options, path: { store_id: storeId } }),
  );
  const options = (locations.data?.items ?? []).map(location => ({
    value: location.id,
    label: location.name,
    detail: t('deals.address', { ...location }),
  }));
  return (
    <OptionField
      control={form.control}
      name="location_id"
      label={t('fields.location_id')}
      emptyLabel={t('deals.allLocations')}
      options={options}
      query={locations}
      onSelect={() =>
        fillForm(form, { local: form.getValues('location_id') !== null })
      }
    />
  );
}
