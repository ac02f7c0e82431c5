import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useEditErrorToast } from '../../libs/hooks/useEditError';
import { useRemoveSavedSearch } from '../../libs/hooks/useRemoveSavedSearch';
import { useRequireAccount } from '../../libs/hooks/useRequireAccount';
import {
  useSavedSearch,
  useSavedSearchActions,
} from '../../libs/hooks/useSavedSearches';
import { useToast } from '../../libs/hooks/useToast';
import type { SearchCriteria } from '../../libs/utils/searchCriteria';
import type { Search } from '../../stores/savedSearches.actions';

/** The default sort is omitted, so that it equals a search without one. */
function toSearch({ q = '', sort, ...filters }: SearchCriteria): Search {
  return {
    query: q,
    filters: { ...filters, sort: sort === 'best_match' ? undefined : sort },
  };
}

/** Saves the query with its filters, or removes them once they are saved. */
export function SaveSearchButton({ criteria }: { criteria: SearchCriteria }) {
  const { t } = useTranslation('saved');
  const navigation = useNavigation();
  const search = toSearch(criteria);
  const savedSearch = useSavedSearch(search);
  const { saveSearch } = useSavedSearchActions();
  const removeSavedSearch = useRemoveSavedSearch();
  const requireAccount = useRequireAccount();
  const showToast = useToast();
  const showEditError = useEditErrorToast();

  if (savedSearch) {
    return (
      <Button
        variant="text"
        icon="bookmark-check"
        label={t('searches.isSaved')}
        aria-label={t('searches.unsave')}
        onPress={() => removeSavedSearch(savedSearch)}
      />
    );
  }
  const openSavedSearches = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Saved', params: { segment: 'searches' } },
      { pop: true },
    );
  const confirmSaved = () =>
    showToast({
      message: t('searches.saved'),
      action: { label: t('searches.view'), onPress: openSavedSearches },
    });
  return (
    <Button
      variant="text"
      icon="bookmark-plus-outline"
      label={t('searches.save')}
      onPress={() =>
        requireAccount(
          () => saveSearch(search).then(confirmSaved, showEditError),
          'savedSearch',
        )
      }
    />
  );
}
