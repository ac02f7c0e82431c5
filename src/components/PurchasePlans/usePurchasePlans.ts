import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import {
  listPurchaseOffers,
  type ProductSummary,
  type PurchaseOffer,
} from '../../api';
import { useArea } from '../../libs/hooks/useArea';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useNow } from '../../libs/hooks/useDevice';
import { useListItems, useListProducts } from '../../libs/hooks/useLists';
import { buildAreaRequest, type AreaRequest } from '../../libs/utils/area';
import {
  planCheapestSplit,
  planSingleStore,
  type PurchasePlan,
} from '../../libs/utils/purchasePlans';

export type PlanKind = 'split' | 'singleStore' | 'pickup';

/** A plan is null while the offers of one of its items are unknown. */
export interface PurchasePlans {
  split: PurchasePlan;
  singleStore: PurchasePlan | null;
  pickup: PurchasePlan | null;
  hasArea: boolean;
  isFetching: boolean;
  refetch: () => void;
}

interface FetchedOffers {
  productIds: string[];
  offers: PurchaseOffer[];
}

/** Substitutes for the offers of an item that was added since they were fetched. */
function toLowestOffers(product: ProductSummary | undefined): PurchaseOffer[] {
  if (!product?.lowest_store || product.lowest_price_cents === null) {
    return [];
  }
  return [
    {
      product_id: product.id,
      store: product.lowest_store,
      total_cents: product.lowest_price_cents,
      condition: product.lowest_condition ?? 'new',
      local: product.lowest_local ?? false,
      url: product.lowest_store.website_url,
      deal_id: null,
      ends_at: null,
      location: null,
    },
  ];
}

/** Fetches the offers of checked items too, so that unchecking one needs no connection. */
function useListOffers(listId: string) {
  const client = useApiClient();
  const items = useListItems(listId);
  const products = useListProducts();
  const { area } = useArea();
  const areaRequest = area && buildAreaRequest(area);

  async function fetchOffers(
    signal: AbortSignal,
    request?: AreaRequest,
  ): Promise<FetchedOffers> {
    const productIds = items.map(item => item.product_id);
    const { data } = await listPurchaseOffers({
      client,
      body: { product_ids: productIds },
      signal,
      ...request,
    });
    return { productIds, offers: data.items };
  }
  // The catalog cache stores this key for offline use, and must not store the next one's position.
  const allOffers = useQuery({
    queryKey: ['products', 'listOffers', listId],
    queryFn: ({ signal }) => fetchOffers(signal),
  });
  const pickupOffers = useQuery({
    queryKey: ['pickupOffers', listId, areaRequest],
    queryFn: areaRequest
      ? ({ signal }) => fetchOffers(signal, areaRequest)
      : skipToken,
  });
  const priceSignature = items
    .map(({ product_id: id }) => [id, products.get(id)?.lowest_price_cents])
    .join();
  const queryClient = useQueryClient();
  const refetch = useCallback(() => {
    for (const prefix of [['products', 'listOffers'], ['pickupOffers']]) {
      const filters = { queryKey: [...prefix, listId] };
      // Invalidating alone would keep a first request that lacks the new item.
      void queryClient
        .cancelQueries(filters)
        .then(() => queryClient.invalidateQueries(filters));
    }
  }, [listId, queryClient]);
  useEffect(refetch, [refetch, priceSignature]);

  return { allOffers, pickupOffers, hasArea: area !== null, refetch };
}

/** Plans are computed on the device, so they include edits that have not been synchronized. */
export function usePurchasePlans(listId: string): PurchasePlans {
  const items = useListItems(listId);
  const products = useListProducts();
  const now = useNow();
  const { allOffers, pickupOffers, hasArea, refetch } = useListOffers(listId);

  const plans = useMemo(() => {
    const uncheckedItems = items.filter(item => !item.checked);
    function readOffers(data: FetchedOffers | undefined) {
      const fetchedIds = new Set(data?.productIds);
      return {
        offers: (data?.offers ?? []).filter(
          offer => offer.ends_at === null || Date.parse(offer.ends_at) > now,
        ),
        unknownIds: uncheckedItems
          .map(item => item.product_id)
          .filter(id => !fetchedIds.has(id)),
      };
    }
    const all = readOffers(allOffers.data);
    const nearby = readOffers(pickupOffers.data);
    return {
      split: planCheapestSplit(uncheckedItems, [
        ...all.offers,
        ...all.unknownIds.flatMap(id => toLowestOffers(products.get(id))),
      ]),
      singleStore:
        all.unknownIds.length === 0
          ? planSingleStore(uncheckedItems, all.offers)
          : null,
      pickup:
        nearby.unknownIds.length === 0
          ? planCheapestSplit(uncheckedItems, nearby.offers)
          : null,
    };
  }, [allOffers.data, items, now, pickupOffers.data, products]);

  const isFetching = allOffers.isFetching || pickupOffers.isFetching;
  return { ...plans, hasArea, isFetching, refetch };
}
