import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { CouponResponse } from '../../api';
import { sizes } from '../../libs/theme';
import { GroupedList } from '../GroupedList';
import { OutdatedBanner } from '../OutdatedBanner';
import { SkeletonBlock } from '../Skeleton';
import { StoreHeader } from '../StoreHeader';
import { CouponCard } from './CouponCard';
import { CouponSheet } from './CouponSheet';
import { useCouponList, type CouponFilter } from './useCouponList';

interface CouponListProps extends CouponFilter {
  emptyState: ReactElement;
  endMessage: string;
}

/** Live coupons, grouped by store. */
export function CouponList({ searchText, area, ...props }: CouponListProps) {
  const { list, refresh, hasRefreshFailed } = useCouponList({
    searchText,
    area,
  });
  const [openCoupon, setOpenCoupon] = useState<CouponResponse | null>(null);
  const showCoupon = (coupon: CouponResponse) => {
    Keyboard.dismiss();
    setOpenCoupon(coupon);
  };
  return (
    <>
      {list.status === 'ready' && (
        <OutdatedBanner hasRefreshFailed={hasRefreshFailed} />
      )}
      {/* The key starts each search at the top of its list. */}
      <GroupedList
        key={searchText}
        {...props}
        list={list}
        getGroupKey={coupon => coupon.store_id}
        renderHeader={({ store, location }) => (
          <StoreHeader store={store} location={location} />
        )}
        renderItem={coupon => (
          <CouponCard coupon={coupon} onOpen={showCoupon} />
        )}
        itemSkeleton={<SkeletonBlock height={sizes.thumbnailLarge} />}
        onRefresh={refresh}
      />
      {openCoupon && (
        <CouponSheet coupon={openCoupon} onClose={() => setOpenCoupon(null)} />
      )}
    </>
  );
}
