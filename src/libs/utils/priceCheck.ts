import type { OfferResponse } from '../../api';

/** The offer that a shelf price competes with: new, in stock, not ended, and lowest in total. */
export function findComparableOffer(
  offers: readonly OfferResponse[],
  now: number,
): OfferResponse | undefined {
  // The server sorts in-stock offers by total.
  return offers.find(
    offer =>
      offer.in_stock &&
      offer.condition === 'new' &&
      (offer.ends_at === null || Date.parse(offer.ends_at) > now),
  );
}
