import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { listProductSummaries, type ProductSummary } from '../api';
import type { Client } from '../api/client';
import { createVersionedStorage } from '../services/sync/versionedStorage';
import type { KeyValueStorage } from '../types/adapters';

const IDS_PER_REQUEST = 500;

export interface ListProductsState {
  /** The last known summary of each product on a list, by id. */
  products: ReadonlyMap<string, ProductSummary>;
  hasLoaded: boolean;
  /** Reads the stored summaries of `productIds` and removes all others. */
  loadProducts: (productIds: ReadonlySet<string>) => Promise<void>;
  saveProducts: (summaries: readonly ProductSummary[]) => Promise<void>;
  fetchProducts: (productIds: readonly string[]) => Promise<void>;
}

/** Ids are random, so their first two digits spread the summaries over 256 small values. */
function getShardName(productId: string): string {
  return productId.slice(0, 2);
}

/** Apart from the catalog cache, so that browsing never evicts what a list shows offline. */
export function createListProductsStore(
  client: Client,
  storage: KeyValueStorage,
): StoreApi<ListProductsState> {
  const shards = createVersionedStorage<ProductSummary[]>(
    storage,
    'listProducts',
    { version: 1 },
  );

  return createStore<ListProductsState>()((set, get) => {
    async function writeShards(changedProducts: readonly ProductSummary[]) {
      const contents = new Map<string, ProductSummary[]>(
        changedProducts.map(({ id }) => [getShardName(id), []]),
      );
      for (const product of get().products.values()) {
        contents.get(getShardName(product.id))?.push(product);
      }
      await Promise.all(
        [...contents].map(([name, shard]) => shards.writeValue(name, shard)),
      );
    }

    return {
      products: new Map(),
      hasLoaded: false,
      async loadProducts(productIds) {
        const stored = (await shards.readAllValues()).flat();
        const used = stored.filter(({ id }) => productIds.has(id));
        set({
          products: new Map(used.map(product => [product.id, product])),
          hasLoaded: true,
        });
        await writeShards(stored.filter(({ id }) => !productIds.has(id)));
      },
      async saveProducts(summaries) {
        const { products } = get();
        const changed = summaries.filter(summary => {
          const known = products.get(summary.id);
          return replaceEqualDeep(known, summary) !== known;
        });
        if (changed.length > 0) {
          const updated = new Map(products);
          changed.forEach(summary => updated.set(summary.id, summary));
          set({ products: updated });
          await writeShards(changed);
        }
      },
      async fetchProducts(productIds) {
        for (let i = 0; i < productIds.length; i += IDS_PER_REQUEST) {
          const { data } = await listProductSummaries({
            client,
            body: { product_ids: productIds.slice(i, i + IDS_PER_REQUEST) },
          });
          await get().saveProducts(data.items);
        }
      },
    };
  });
}
