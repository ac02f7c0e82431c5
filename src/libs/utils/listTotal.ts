import type { ListItemRecord, ProductSummary } from '../../api';

export interface ListTotal {
  totalCents: number;
  /** Unchecked items that the total includes. */
  pricedCount: number;
  /** Unchecked items that are out of stock or whose product is unknown. */
  unpricedCount: number;
}

/** Sums quantity times lowest total over the unchecked items. */
export function calculateListTotal(
  items: readonly ListItemRecord[],
  products: ReadonlyMap<string, ProductSummary>,
): ListTotal {
  const total = { totalCents: 0, pricedCount: 0, unpricedCount: 0 };
  for (const item of items.filter(({ checked }) => !checked)) {
    const cents = products.get(item.product_id)?.lowest_price_cents ?? null;
    if (cents === null) {
      total.unpricedCount += 1;
    } else {
      total.pricedCount += 1;
      total.totalCents += cents * item.qty;
    }
  }
  return total;
}
