import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanResponse } from '../../api';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { useList, useMergedListId } from '../../libs/hooks/useLists';
import { useToast } from '../../libs/hooks/useToast';
import { NO_FILTERS } from '../../libs/utils/searchCriteria';
import type { StackScreenProps } from '../../types/routes';
import type { ScanMode } from './ModeSwitch';
import { useScannedItems } from './useScannedItems';

export function useScanner({ navigation, route }: StackScreenProps<'Scanner'>) {
  const { t } = useTranslation('lists');
  const { haptics } = useAdapters();
  const showToast = useToast();
  const { items, addProduct } = useScannedItems();
  const [listId, setListId] = useState(route.params?.listId);
  const [isAdding, setIsAdding] = useState(listId !== undefined);
  const [isPickingList, setIsPickingList] = useState(false);
  const chosenList = useList(useMergedListId(listId ?? ''));
  const list = isAdding ? chosenList : undefined;

  function handleMatch({ product, deal_id: dealId }: ScanResponse) {
    if (list && product) {
      void addProduct(list, product);
    } else if (list) {
      showToast({ message: t('add.noProduct') });
    } else if (dealId) {
      haptics.playFeedback('success');
      navigation.navigate('Deal', { dealId });
    } else if (product) {
      haptics.playFeedback('success');
      navigation.navigate('Product', { productId: product.id, from: 'scan' });
    }
  }

  function openSearch(query: string) {
    if (list) {
      navigation.navigate('FindItem', { listId: list.id, query });
    } else {
      navigation.popTo('Tabs', {
        screen: 'Search',
        params: { ...NO_FILTERS, q: query },
      });
    }
  }

  function changeMode(mode: ScanMode) {
    setIsAdding(mode === 'add');
    setIsPickingList(mode === 'add' && !chosenList);
  }

  function selectList({ id }: { id: string }) {
    setListId(id);
    setIsPickingList(false);
  }

  return {
    /** The list that scans go into; undefined in Compare mode. */
    list,
    items,
    isPickingList,
    setIsPickingList,
    handleMatch,
    openSearch,
    changeMode,
    selectList,
  };
}
