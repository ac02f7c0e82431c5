import type { ListItemRecord, PurchaseOffer } from '../../api';

export type PlanItem = Pick<ListItemRecord, 'product_id' | 'qty'>;

export interface PlanLine {
  offer: PurchaseOffer;
  quantity: number;
}

export interface StoreOrder {
  store: PurchaseOffer['store'];
  lines: PlanLine[];
  totalCents: number;
}

export interface PurchasePlan {
  /** The largest total first. */
  orders: StoreOrder[];
  lines: PlanLine[];
  totalCents: number;
  missingProductIds: string[];
}

function groupBy<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Map<string, [Value, ...Value[]]> {
  const groups = new Map<string, [Value, ...Value[]]>();
  for (const value of values) {
    const group = groups.get(getKey(value));
    if (group) {
      group.push(value);
    } else {
      groups.set(getKey(value), [value]);
    }
  }
  return groups;
}

export function sumLines(lines: readonly PlanLine[]): number {
  return lines.reduce(
    (sum, line) => sum + line.offer.total_cents * line.quantity,
    0,
  );
}

/** Buys each item at its cheapest offer; of equal offers, the first. */
function buildPlan(
  items: readonly PlanItem[],
  offers: readonly PurchaseOffer[],
): PurchasePlan {
  const offersByProduct = groupBy(offers, offer => offer.product_id);
  const lines = items.flatMap(item => {
    const offer = offersByProduct
      .get(item.product_id)
      ?.reduce((best, next) =>
        next.total_cents < best.total_cents ? next : best,
      );
    return offer ? [{ offer, quantity: item.qty }] : [];
  });
  const orders = [...groupBy(lines, line => line.offer.store.id).values()]
    .map(group => ({
      store: group[0].offer.store,
      lines: group,
      totalCents: sumLines(group),
    }))
    .sort((a, b) => b.totalCents - a.totalCents);
  return {
    orders,
    lines,
    totalCents: sumLines(lines),
    missingProductIds: items
      .map(item => item.product_id)
      .filter(productId => !offersByProduct.has(productId)),
  };
}

/** One plan for each store: the most items first, then the lowest total. */
function rankStores(
  items: readonly PlanItem[],
  offers: readonly PurchaseOffer[],
): PurchasePlan[] {
  return [...groupBy(offers, offer => offer.store.id).values()]
    .map(storeOffers => buildPlan(items, storeOffers))
    .sort(
      (a, b) => b.lines.length - a.lines.length || a.totalCents - b.totalCents,
    );
}

export function planSingleStore(
  items: readonly PlanItem[],
  offers: readonly PurchaseOffer[],
): PurchasePlan {
  return rankStores(items, offers)[0] ?? buildPlan(items, []);
}

/** Equal totals go to the better-ranked store, so that a tie adds no needless order. */
export function planCheapestSplit(
  items: readonly PlanItem[],
  offers: readonly PurchaseOffer[],
): PurchasePlan {
  const rankedLines = rankStores(items, offers).flatMap(plan => plan.lines);
  return buildPlan(
    items,
    rankedLines.map(line => line.offer),
  );
}

/** How much more `plan` costs than `split`, for only the items that `plan` has. */
export function calculateExtraCents(
  plan: PurchasePlan,
  split: PurchasePlan,
): number {
  const missingIds = new Set(plan.missingProductIds);
  const sameLines = split.lines.filter(
    line => !missingIds.has(line.offer.product_id),
  );
  return plan.totalCents - sumLines(sameLines);
}
