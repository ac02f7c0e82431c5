import { server } from './server';

const DEFAULT_STORE_NAME = 'Voltmart';

interface OfferFields {
  /** The store's name. A store that does not exist is created. */
  store?: string;
  price_cents: number;
  shipping_cents?: number | null;
  in_stock?: boolean;
  condition?: string;
  url?: string;
  seen_at?: Date | string;
}

interface ProductFields {
  title?: string;
  brand?: string;
  part_number?: string;
  upc?: string;
  category?: string;
  image_url?: string;
  offers?: OfferFields[];
}

/** The fields of the server's `DealFields`, with the store's name in place of its id. */
type DealFields = { store?: string } & Record<string, unknown>;

export async function createStore(fields: {
  name: string;
  website_url?: string;
  kind?: 'online' | 'local' | 'both';
  alerts_supported?: boolean;
}): Promise<{ id: string }> {
  return { id: (await server.post('/harness/stores', fields)).data };
}

async function getOrCreateStoreId(name = DEFAULT_STORE_NAME): Promise<string> {
  const { data } = await server.get<{ items: { id: string; name: string }[] }>(
    '/stores',
  );
  const existingStore = data.items.find(store => store.name === name);
  return (existingStore ?? (await createStore({ name }))).id;
}

/** Creates the store's offer for a product, or changes the one that it has. */
export async function writeOffer(
  productId: string,
  { store, ...fields }: OfferFields,
) {
  await server.post('/harness/offers', {
    product_id: productId,
    store_id: await getOrCreateStoreId(store),
    ...fields,
  });
}

export async function createProduct({
  title = 'Slate 11 Tablet',
  upc,
  offers = [{ price_cents: 10_000 }],
  ...fields
}: ProductFields = {}): Promise<{ id: string }> {
  // A row without a price records the product and no offer.
  const { data } = await server.post('/harness/offers', {
    store_id: await getOrCreateStoreId(offers[0]?.store),
    title,
    gtin: upc,
    ...fields,
  });
  for (const offer of offers) {
    await writeOffer(data.product_id, offer);
  }
  return { id: data.product_id };
}

/** Creates and publishes a deal. */
export async function createDeal({
  store,
  ...fields
}: DealFields = {}): Promise<{ id: string }> {
  const { data } = await server.post('/harness/deals', {
    store_id: await getOrCreateStoreId(store),
    title: 'Slate 11 Tablet',
    deal_price_cents: 11_900,
    ...fields,
  });
  return { id: data };
}

export async function expireDeal(dealId: string) {
  await server.post(`/harness/deals/${dealId}/expire`);
}
