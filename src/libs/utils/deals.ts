import type { DealResponse } from '../../api';

/** Also true for a cached deal or coupon whose `expires_at` has passed since it was fetched. */
export function isDealExpired(
  deal: Pick<DealResponse, 'state' | 'expires_at'>,
  now: number,
): boolean {
  return (
    deal.state === 'expired' ||
    (deal.expires_at !== null && Date.parse(deal.expires_at) <= now)
  );
}

/** The list price, only when the deal is below it. */
export function getDiscountedListPrice(
  deal: Pick<DealResponse, 'percent_off' | 'list_price_cents'>,
): number | null {
  return deal.percent_off === null ? null : deal.list_price_cents;
}
