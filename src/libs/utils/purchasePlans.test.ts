import {
  calculateExtraCents,
  planCheapestSplit,
  planSingleStore,
} from './purchasePlans';

const SEEDS = Array.from({ length: 300 }, (_, index) => index + 1);
const STORE_IDS = ['a', 'b', 'c', 'd'];

function createOffer(productId, storeId, totalCents) {
  return {
    product_id: productId,
    store: { id: storeId },
    total_cents: totalCents,
  };
}

function generateList(seed) {
  let state = seed * 7919;
  function drawInteger(limit) {
    state = (state * 48271) % 2147483647;
    return state % limit;
  }
  const productIds = ['p', 'q', 'r', 's', 't'];
  const items = productIds
    .slice(drawInteger(5))
    .map(id => ({ product_id: id, qty: 1 + drawInteger(4) }));
  const offers = productIds.flatMap(productId =>
    STORE_IDS.filter(() => drawInteger(5) < 3).map(storeId =>
      createOffer(productId, storeId, 100 * (1 + drawInteger(6))),
    ),
  );
  return { items, offers };
}

/** Every way to buy or skip each item. */
function listPurchases([item, ...otherItems], offers) {
  if (!item) {
    return [{ itemCount: 0, totalCents: 0, storeIds: [] }];
  }
  return listPurchases(otherItems, offers).flatMap(purchase => [
    purchase,
    ...offers
      .filter(offer => offer.product_id === item.product_id)
      .map(offer => ({
        itemCount: purchase.itemCount + 1,
        totalCents: purchase.totalCents + offer.total_cents * item.qty,
        storeIds: [...purchase.storeIds, offer.store.id],
      })),
  ]);
}

function findBestPurchase(purchases) {
  const itemCount = Math.max(...purchases.map(each => each.itemCount));
  const totals = purchases
    .filter(each => each.itemCount === itemCount)
    .map(each => each.totalCents);
  return { itemCount, totalCents: Math.min(...totals) };
}

function summarizePlan(plan) {
  return { itemCount: plan.lines.length, totalCents: plan.totalCents };
}

const lists = SEEDS.map(generateList);

test('the split is the best of all purchases', () => {
  for (const { items, offers } of lists) {
    expect(summarizePlan(planCheapestSplit(items, offers))).toEqual(
      findBestPurchase(listPurchases(items, offers)),
    );
  }
});

test('the single store is the best of all purchases from one store', () => {
  for (const { items, offers } of lists) {
    const purchases = listPurchases(items, offers).filter(
      ({ storeIds }) => new Set(storeIds).size <= 1,
    );
    expect(summarizePlan(planSingleStore(items, offers))).toEqual(
      findBestPurchase(purchases),
    );
  }
});

test('the extra cost compares only the items that the store has', () => {
  for (const { items, offers } of lists) {
    const plan = planSingleStore(items, offers);
    const stockedItems = items.filter(
      item => !plan.missingProductIds.includes(item.product_id),
    );
    const best = findBestPurchase(listPurchases(stockedItems, offers));
    expect(calculateExtraCents(plan, planCheapestSplit(items, offers))).toBe(
      plan.totalCents - best.totalCents,
    );
  }
});

test('a tie does not add a second store', () => {
  const items = ['p', 'q'].map(id => ({ product_id: id, qty: 1 }));
  const offers = [
    createOffer('p', 'a', 100),
    createOffer('p', 'b', 100),
    createOffer('q', 'b', 200),
  ];

  const { orders } = planCheapestSplit(items, offers);

  expect(orders.map(order => order.store.id)).toEqual(['b']);
});
