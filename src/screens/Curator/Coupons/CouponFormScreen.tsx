import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCoupon, type CouponResponse } from '../../../api';
import { Banner } from '../../../components/Banner';
import { FormTextField } from '../../../components/FormTextField';
import type { CuratorScreenProps } from '../../../types/curatorRoutes';
import { ConflictSheet } from '../forms/ConflictSheet';
import { ExpiryField } from '../forms/DateField';
import { EditorLayout } from '../forms/EditorLayout';
import { StoreField, SwitchField, UrlField } from '../forms/fields';
import { useCuratorQuery } from '../hooks';
import { RecordLoader } from '../RecordLoader';
import { useCouponForm } from './useCouponForm';

export function CouponFormScreen({ route }: CuratorScreenProps<'CouponForm'>) {
  const couponId = route.params?.couponId;
  return couponId ? (
    <SavedCouponEditor key={couponId} couponId={couponId} />
  ) : (
    <CouponEditor />
  );
}

function SavedCouponEditor({ couponId }: { couponId: string }) {
  const { t } = useTranslation('curator');
  const query = useCuratorQuery(['coupons', couponId], options =>
    getCoupon({ ...options, path: { coupon_id: couponId } }),
  );
  return (
    <RecordLoader title={t('coupons.edit')} query={query}>
      {coupon => <CouponEditor initialCoupon={coupon} />}
    </RecordLoader>
  );
}

function CouponEditor({ initialCoupon }: { initialCoupon?: CouponResponse }) {
  const { t } = useTranslation(['curator', 'catalog']);
  const { form, editor, versions } = useCouponForm(initialCoupon);
  const { control } = form;
  return (
    <EditorLayout
      title={t(initialCoupon ? 'coupons.edit' : 'coupons.add')}
      editor={editor}
    >
      {versions.record?.state === 'expired' && (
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
      <ConflictSheet
        form={form}
        conflict={versions.conflict}
        onClose={versions.closeConflict}
      />
    </EditorLayout>
  );
}
