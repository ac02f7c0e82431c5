import { useQuery } from '@tanstack/react-query';

import {
  listLocatedOffers,
  type LocatedOffer,
  type ProductResponse,
} from '../../api';
import { buildAreaRequest } from '../utils/area';
import { useArea } from './useArea';
import { useApiClient } from './useDependencies';

interface LocatedOffers {
  offers: LocatedOffer[];
  /** Whether the product has local offers whose distances await the shopper's area. */
  needsArea: boolean;
}

/** The product's offers, with each chain's nearest location once the area is known. */
export function useLocatedOffers(product: ProductResponse): LocatedOffers {
  const client = useApiClient();
  const hasLocalOffers = product.offers.some(offer => offer.local);
  const { area, positionStatus } = useArea(hasLocalOffers);
  const request = hasLocalOffers && area ? buildAreaRequest(area) : null;
  const { data } = useQuery({
    // Not under `products`, which is stored: distances reveal the position.
    // With the product's offers in the key, the two never disagree after a refresh.
    queryKey: ['locatedOffers', product.id, product.offers, request],
    queryFn: async ({ signal }) => {
      const path = { product_id: product.id };
      const response = await listLocatedOffers({
        client,
        signal,
        path,
        ...request,
      });
      return response.data.items;
    },
    enabled: request !== null,
  });
  return {
    offers: data ?? product.offers.map(offer => ({ ...offer, location: null })),
    needsArea: hasLocalOffers && !area && positionStatus !== 'locating',
  };
}
