import type {
  DealResponse,
  ProductResponse,
  ProductSummary,
  SearchResult,
} from '../../api';

// A list shows these summaries until the server's own has arrived, which offline can take long.

/** Returns null for a deal without a product. */
export function summarizeDeal(deal: DealResponse): ProductSummary | null {
  if (deal.product_id === null) {
    return null;
  }
  const isLive = deal.state === 'live';
  return {
    id: deal.product_id,
    title: deal.title,
    brand: null,
    category: deal.category,
    image_url: deal.image_url,
    lowest_price_cents: isLive ? deal.deal_price_cents : null,
    lowest_shipping_cents: null,
    lowest_condition: isLive ? deal.condition : null,
    lowest_local: isLive ? deal.local : null,
    lowest_store: isLive ? deal.store : null,
    // A deal's rating includes shipping, which its price does not.
    price_rating: null,
  };
}

export function summarizeProduct(
  product: ProductResponse | SearchResult,
): ProductSummary {
  const { id, title, brand, category, image_url, lowest_price_cents } = product;
  const offers = 'offers' in product ? product.offers : [];
  const lowestOffer = offers.find(offer => offer.in_stock);
  return {
    id,
    title,
    brand,
    category,
    image_url,
    lowest_price_cents,
    lowest_shipping_cents: lowestOffer?.shipping_cents ?? null,
    lowest_condition: lowestOffer?.condition ?? null,
    lowest_local: lowestOffer?.local ?? null,
    lowest_store: lowestOffer?.store ?? null,
    price_rating:
      product.price_rating?.total_cents === lowest_price_cents
        ? product.price_rating
        : null,
  };
}

/** The lowest total without its shipping, which is the amount that a target or a watch compares. */
export function getPriceBeforeShipping({
  lowest_price_cents: totalCents,
  lowest_shipping_cents: shippingCents,
}: ProductSummary): number | null {
  return totalCents && totalCents - (shippingCents ?? 0);
}
