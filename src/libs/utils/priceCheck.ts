import type { LocatedOffer } from '../../api';

/** A local offer at an unknown distance may be anywhere, so it does not count. */
function isWithinReach(offer: LocatedOffer, radiusMiles: number): boolean {
  const distanceMiles = offer.location?.distance_miles ?? Infinity;
  return !offer.local || distanceMiles <= radiusMiles;
}

/**
 * The offer that a shelf price competes with: new, in stock, not ended, online or within
 * `radiusMiles`, and lowest in total.
 */
export function findComparableOffer(
  offers: readonly LocatedOffer[],
  radiusMiles: number,
  now: number,
): LocatedOffer | undefined {
  // The server sorts in-stock offers by total.
  return offers.find(
    offer =>
      offer.in_stock &&
      offer.condition === 'new' &&
      (offer.ends_at === null || Date.parse(offer.ends_at) > now) &&
      isWithinReach(offer, radiusMiles),
  );
}
