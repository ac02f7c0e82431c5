import { useCallback } from 'react';

import type { ProductSummary } from '../../api';
import { useAdapters, useStores } from './useDependencies';

/** Returns a function that adds a product and resolves to false if the list already had it. */
export function useAddToList(): (
  listId: string,
  product: ProductSummary,
) => Promise<boolean> {
  const { listActions, listProducts } = useStores();
  const { haptics } = useAdapters();
  return useCallback(
    async (listId, product) => {
      const { products, fetchProducts } = listProducts.getState();
      // `product` may be derived from a deal, so a stored summary takes precedence.
      const isNew = await listActions.addItem(
        listId,
        products.get(product.id) ?? product,
      );
      haptics.playFeedback('success');
      // The list requests its summaries again when it opens, and reports a failure there.
      fetchProducts([product.id]).catch(() => undefined);
      return isNew;
    },
    [haptics, listActions, listProducts],
  );
}
