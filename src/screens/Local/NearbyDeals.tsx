import type { ReactElement } from 'react';

import { RowSkeleton } from '../../components/Area/RowSkeleton';
import { GroupedList } from '../../components/GroupedList';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { StoreHeader } from '../../components/StoreHeader';
import type { Area } from '../../libs/utils/area';
import { DealRow } from './DealRow';
import { useNearbyDeals } from './useNearbyDeals';

interface NearbyDealsProps {
  area: Area;
  emptyState: ReactElement;
  endMessage: string;
}

/** Live deals, grouped by store location, nearest first. */
export function NearbyDeals({ area, ...props }: NearbyDealsProps) {
  const { list, refresh, hasRefreshFailed } = useNearbyDeals(area);
  return (
    <>
      {list.status === 'ready' && (
        <OutdatedBanner hasRefreshFailed={hasRefreshFailed} />
      )}
      <GroupedList
        {...props}
        list={list}
        getGroupKey={deal => deal.location?.id}
        renderHeader={({ store, location }) => (
          <StoreHeader store={store} location={location} />
        )}
        renderItem={deal => <DealRow deal={deal} />}
        itemSkeleton={<RowSkeleton />}
        onRefresh={refresh}
      />
    </>
  );
}
