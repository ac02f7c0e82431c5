import { useState } from 'react';

import type { ProductSummary } from '../../api';
import { useAlerts } from '../../libs/hooks/useAlerts';
import { useNow } from '../../libs/hooks/useDevice';
import { useListItems, useListProducts } from '../../libs/hooks/useLists';
import { useRequireAccount } from '../../libs/hooks/useRequireAccount';
import { getAlertState } from '../../libs/utils/alerts';

export interface WatchOfferState {
  /** The products checked off during this visit that have no watch. */
  products: ProductSummary[];
  isPicking: boolean;
  /** The product whose sheet is open. */
  selectedProduct: ProductSummary | undefined;
  selectProduct: (product: ProductSummary | undefined) => void;
  acceptOffer: () => void;
  /** Ends the offers for this visit. */
  dismissOffer: () => void;
  closePicker: () => void;
}

/** Call it in the screen, which stays mounted while a guest signs in and the list is merged. */
export function useWatchOffer(listId: string): WatchOfferState {
  const items = useListItems(listId);
  const summaries = useListProducts();
  const alerts = useAlerts();
  const now = useNow();
  const requireAccount = useRequireAccount();
  const [isDismissed, setIsDismissed] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [selectedProduct, selectProduct] = useState<ProductSummary>();

  const [seenUncheckedIds, setSeenUncheckedIds] = useState(new Set<string>());
  const uncheckedIds = items
    .filter(item => !item.checked)
    .map(item => item.product_id);
  if (uncheckedIds.some(id => !seenUncheckedIds.has(id))) {
    setSeenUncheckedIds(new Set([...seenUncheckedIds, ...uncheckedIds]));
  }

  const watchedIds = new Set(
    alerts
      .filter(alert => alert.paid_price_cents !== null)
      .filter(alert => getAlertState(alert, now) !== 'ended')
      .map(alert => alert.product_id),
  );
  const products = items
    .filter(item => item.checked && seenUncheckedIds.has(item.product_id))
    .filter(item => !watchedIds.has(item.product_id))
    .flatMap(item => summaries.get(item.product_id) ?? []);
  if (isPicking && products.length === 0 && !selectedProduct) {
    setIsPicking(false);
  }

  return {
    products: isDismissed ? [] : products,
    isPicking,
    selectedProduct,
    selectProduct,
    acceptOffer: () =>
      requireAccount(
        () =>
          products.length > 1 ? setIsPicking(true) : selectProduct(products[0]),
        'alert',
      ),
    dismissOffer: () => setIsDismissed(true),
    closePicker: () => setIsPicking(false),
  };
}
