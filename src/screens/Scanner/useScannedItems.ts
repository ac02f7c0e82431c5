import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { ListRecord, ProductResponse } from '../../api';
import { useAddToList } from '../../libs/hooks/useAddToList';
import { useStores } from '../../libs/hooks/useDependencies';
import { useEditErrorToast } from '../../libs/hooks/useEditError';
import { summarizeProduct } from '../../libs/utils/productSummary';
import { joinLabel } from '../../libs/utils/text';
import { selectRecords } from '../../services/sync/partitions';

export interface ScannedItem {
  /** The ids of the list and the product. */
  id: string;
  product: ProductResponse;
  /** "Added to …" or "Already on …". */
  outcome: string;
  /** Null when the scan changed nothing. */
  undoScan: (() => void) | null;
}

interface ScannedItems {
  /** Newest first, one for each list and product. */
  items: ScannedItem[];
  addProduct: (list: ListRecord, product: ProductResponse) => Promise<void>;
}

/** The products that "Add to list" mode has added while the scanner was open. */
export function useScannedItems(): ScannedItems {
  const { t } = useTranslation('lists');
  const { sync, listActions } = useStores();
  const addToList = useAddToList();
  const showEditError = useEditErrorToast();
  const [items, setItems] = useState<ScannedItem[]>([]);

  function removeRow(id: string) {
    setItems(rows => rows.filter(row => row.id !== id));
  }

  async function addProduct(list: ListRecord, product: ProductResponse) {
    const id = `${list.id}/${product.id}`;
    const key = { list_id: list.id, product_id: product.id };
    const listedItem = selectRecords(
      sync.getState().partitions,
      'list_items',
      list.id,
    ).find(item => item.product_id === product.id);
    await addToList(list.id, summarizeProduct(product));

    // Adding a checked item unchecks it, so its undo checks it again.
    const isChanged = !listedItem || listedItem.checked;
    const undoScan = () =>
      (listedItem
        ? listActions.setItemChecked(key, true)
        : listActions.removeItem(key)
      ).then(() => removeRow(id), showEditError);
    const outcome = t(isChanged ? 'add.added' : 'add.alreadyListed', {
      name: list.name,
    });
    setItems(rows => {
      const previousRow = rows.find(row => row.id === id);
      const previousUndo = previousRow?.undoScan ?? null;
      return [
        { id, product, outcome, undoScan: isChanged ? undoScan : previousUndo },
        ...rows.filter(row => row !== previousRow),
      ];
    });
    AccessibilityInfo.announceForAccessibility(
      joinLabel(product.title, outcome),
    );
  }

  return {
    items,
    addProduct: (list, product) =>
      addProduct(list, product).catch(showEditError),
  };
}
