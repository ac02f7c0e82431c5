import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CouponResponse } from '../../../api';
import { Banner } from '../../../components/Banner';
import { FormTextField } from '../../../components/FormTextField';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { ExpiryField } from '../forms/DateField';
import { EditorLayout } from '../forms/EditorLayout';
import { StoreField, SwitchField, UrlField } from '../forms/fields';
import { FormLoader } from '../forms/FormLoader';
import { fetchCoupon, useCouponForm } from './useCouponForm';

export function CouponFormScreen({ route }: CuratorScreenProps<'CouponForm'>) {
  const { t } = useTranslation('curator');
  return (
    <FormLoader
      title={t('coupons.edit')}
      recordId={route.params?.couponId}
      fetchRecord={fetchCoupon}
    >
      {coupon => <CouponEditor initialCoupon={coupon} />}
    </FormLoader>
  );
}

function CouponEditor({ initialCoupon }: { initialCoupon?: CouponResponse }) {
  const { t } = useTranslation(['curator', 'catalog']);
  const editor = useCouponForm(initialCoupon);
  const { control } = editor.form;
  return (
    <EditorLayout
      title={t(initialCoupon ? 'coupons.edit' : 'coupons.add')}
      editor={editor}
    >
      {editor.record?.state === 'expired' && (
        <Banner
          icon="clock-alert-outline"
          title={t('catalog:expired')}
          message={t('coupons.expiredMessage')}
        />
      )}
      <StoreField control={control} name="store_id" />
      <FormTextField
        control={control}
        name="description"
        label={t('fields.description')}
        hint={t('coupons.descriptionHint')}
        maxLength={300}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('fields.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={40}
      />
      <UrlField
        control={control}
        name="printable_url"
        label={t('fields.printable_url')}
        hint={t('coupons.printableHint')}
      />
      <ExpiryField control={control} name="expires_at" />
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
        />
      </View>
    </EditorLayout>
  );
}
