import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  expireCoupon,
  featureCoupon,
  listCuratorCoupons,
  type CouponResponse,
  type CouponState,
} from '../../../api';
import { Badge } from '../../../components/Badge';
import { StoreAvatar } from '../../../components/StoreAvatar';
import { useNow } from '../../../libs/hooks/useDevice';
import { joinDetails } from '../../../libs/utils/text';
import { formatExpiry } from '../../../libs/utils/time';
import { useCuratorNavigation } from '../hooks';
import { ListFilter } from '../lists/ListFilter';
import { LiveRecordActions } from '../lists/LiveRecordActions';
import { RecordList } from '../lists/RecordList';
import { RecordRow } from '../lists/RecordRow';
import { useRecordList } from '../lists/useRecordList';

const COUPON_STATES = ['live', 'expired'] as const;

export function CouponsSection() {
  const { t } = useTranslation('curator');
  const navigation = useCuratorNavigation();
  const [state, setState] = useState<CouponState>('live');
  const list = useRecordList(['coupons', state], (options, cursor) =>
    listCuratorCoupons({ ...options, query: { state, cursor } }),
  );
  const addCoupon = {
    label: t('coupons.add'),
    onPress: () => navigation.navigate('CouponForm'),
  };
  return (
    <>
      <ListFilter
        label={t('sections.coupons')}
        value={state}
        onChange={setState}
        options={COUPON_STATES.map(value => ({
          value,
          label: t(`states.${value}`),
        }))}
      />
      <RecordList
        key={state}
        list={list}
        renderRow={coupon => <CouponCard coupon={coupon} />}
        addAction={addCoupon}
        emptyState={{
          icon: 'ticket-percent-outline',
          ...t(`coupons.empty.${state}`, { returnObjects: true }),
        }}
      />
    </>
  );
}

function CouponCard({ coupon }: { coupon: CouponResponse }) {
  const { t } = useTranslation(['common', 'curator']);
  const navigation = useCuratorNavigation();
  const now = useNow();
  const path = { coupon_id: coupon.id };
  return (
    <RecordRow
      leading={<StoreAvatar store={coupon.store} size="lg" />}
      title={coupon.description}
      caption={joinDetails(
        coupon.store.name,
        coupon.expires_at && formatExpiry(t, coupon.expires_at, now),
      )}
      onPress={() => navigation.navigate('CouponForm', { couponId: coupon.id })}
      actions={
        coupon.state === 'live' && (
          <LiveRecordActions
            kind="coupons"
            isFeatured={coupon.featured}
            sendExpiry={client => expireCoupon({ client, path })}
            sendFeatured={(client, featured) =>
              featureCoupon({ client, path, body: { featured } })
            }
          />
        )
      }
    >
      {!!coupon.code && <Badge tone="accent" label={coupon.code} />}
      {coupon.local && <Badge label={t('curator:fields.local')} />}
      {coupon.featured && (
        <Badge
          tone="highlight"
          icon="star"
          label={t('curator:fields.featured')}
        />
      )}
    </RecordRow>
  );
}
