import type { CuratorDeal } from '../../../api';

// The server decides these rules. The preview and the list need them before any request.

export const HOT_PERCENT_OFF = 40;

/** Rounds half up, in integers. Null unless the list price is the higher one. */
export function calculatePercentOff(
  listCents: number | null,
  dealCents: number | null,
): number | null {
  if (!listCents || !dealCents || listCents <= dealCents) {
    return null;
  }
  return Math.floor(
    (200 * (listCents - dealCents) + listCents) / (2 * listCents),
  );
}

export function findPublishingObstacle(
  deal: CuratorDeal,
  now: number,
): 'title' | 'store' | 'price' | 'expiry' | null {
  if (deal.title === '') {
    return 'title';
  }
  if (deal.store_id === null) {
    return 'store';
  }
  if (deal.deal_price_cents === null) {
    return 'price';
  }
  return deal.expires_at !== null && Date.parse(deal.expires_at) <= now
    ? 'expiry'
    : null;
}
