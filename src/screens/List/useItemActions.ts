import { useTranslation } from 'react-i18next';

import type { ListItemRecord } from '../../api';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { useEditErrorToast } from '../../libs/hooks/useEditError';
import { useListActions } from '../../libs/hooks/useLists';
import { useToast } from '../../libs/hooks/useToast';

/** Each action reports its own failure and never rejects. */
interface ItemActions {
  toggleChecked: () => Promise<void>;
  adjustQuantity: (step: number) => Promise<void>;
  removeItem: () => Promise<void>;
}

export function useItemActions(item: ListItemRecord): ItemActions {
  const { t } = useTranslation(['lists', 'common']);
  const actions = useListActions();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const showEditError = useEditErrorToast();
  const offerUndo = () =>
    showToast({
      message: t('item.removed'),
      action: {
        label: t('common:actions.undo'),
        onPress: () => actions.restoreItem(item).catch(showEditError),
      },
    });
  return {
    toggleChecked: () => {
      haptics.playFeedback('selection');
      return actions.setItemChecked(item, !item.checked).catch(showEditError);
    },
    adjustQuantity: step =>
      actions.adjustItemQuantity(item, step).catch(showEditError),
    removeItem: () => actions.removeItem(item).then(offerUndo, showEditError),
  };
}
