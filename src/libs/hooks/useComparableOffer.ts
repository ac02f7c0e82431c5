import { useStore } from 'zustand';

import type { LocatedOffer, ProductResponse } from '../../api';
import { findComparableOffer } from '../utils/priceCheck';
import { useStores } from './useDependencies';
import { useNow } from './useDevice';
import { useLocatedOffers } from './useLocatedOffers';

/** The offer that the shelf price check and the cashier's view both show. */
export function useComparableOffer(
  product: ProductResponse,
): LocatedOffer | undefined {
  const { offers } = useLocatedOffers(product);
  const radiusMiles = useStore(useStores().area, state => state.radiusMiles);
  return findComparableOffer(offers, radiusMiles, useNow());
}
