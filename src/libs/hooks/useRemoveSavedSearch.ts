import { useTranslation } from 'react-i18next';

import type { SavedSearchRecord } from '../../api';
import { useEditErrorToast } from './useEditError';
import { useSavedSearchActions } from './useSavedSearches';
import { useToast } from './useToast';

/** Returns a function that removes a saved search and offers Undo. */
export function useRemoveSavedSearch(): (search: SavedSearchRecord) => void {
  const { t } = useTranslation(['saved', 'common']);
  const { deleteSavedSearch, restoreSavedSearch } = useSavedSearchActions();
  const showToast = useToast();
  const showEditError = useEditErrorToast();
  return search => {
    const action = {
      label: t('common:actions.undo'),
      onPress: () => restoreSavedSearch(search).catch(showEditError),
    };
    deleteSavedSearch(search.id).then(
      () => showToast({ message: t('searches.removed'), action }),
      showEditError,
    );
  };
}
