import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listCoupons, type CouponResponse } from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useNow } from '../../libs/hooks/useDevice';
import { buildAreaRequest, type Area } from '../../libs/utils/area';
import { isDealExpired } from '../../libs/utils/deals';
import {
  cursorPaging,
  flattenPages,
  getListState,
  type ListState,
} from '../../libs/utils/listState';

export interface CouponFilter {
  searchText?: string;
  area?: Area;
}

interface CouponListData {
  list: ListState<CouponResponse>;
  refresh: () => Promise<unknown>;
  hasRefreshFailed: boolean;
}

export function useCouponList({
  searchText,
  area,
}: CouponFilter): CouponListData {
  const client = useApiClient();
  const now = useNow();
  const areaRequest = area && buildAreaRequest(area);
  const pages = useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['coupons', 'list', searchText, areaRequest],
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...areaRequest?.query, q: searchText, cursor: pageParam };
      const headers = areaRequest?.headers;
      return (await listCoupons({ client, signal, query, headers })).data;
    },
    placeholderData: keepPreviousData,
  });
  const coupons = flattenPages(pages.data).filter(
    coupon => !isDealExpired(coupon, now),
  );
  return {
    list: getListState(pages, coupons),
    refresh: pages.refetch,
    hasRefreshFailed: pages.isRefetchError,
  };
}
