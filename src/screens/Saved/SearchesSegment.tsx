import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { SyncPlaceholder } from '../../components/SyncPlaceholder';
import { useSavedSearches } from '../../libs/hooks/useSavedSearches';
import { useUser } from '../../libs/hooks/useSession';
import { useSyncState } from '../../libs/hooks/useSync';
import { MAX_SAVED_SEARCH_COUNT } from '../../stores/savedSearches.actions';
import { SavedSearchRow } from './SavedSearchRow';
import { SegmentContent } from './SegmentContent';
import { SegmentHeader } from './SegmentHeader';

export function SearchesSegment() {
  const { t } = useTranslation('saved');
  const navigation = useNavigation();
  const searches = useSavedSearches();
  const hasLoaded = useSyncState(state => state.hasLoaded);
  const isGuest = useUser() === null;

  if (isGuest) {
    const openLogin = () => navigation.navigate('Login');
    return (
      <EmptyState
        icon="bookmark-plus-outline"
        title={t('searches.guestTitle')}
        message={t('searches.guestMessage')}
        action={{ label: t('searches.signIn'), onPress: openLogin }}
      />
    );
  }
  if (searches.length > 0) {
    return (
      <SegmentContent>
        <SegmentHeader
          countLabel={t('searches.count', { count: searches.length })}
          limitMessage={
            searches.length >= MAX_SAVED_SEARCH_COUNT &&
            t('errors.saved_search_limit_reached')
          }
        />
        {[...searches].reverse().map(search => (
          <SavedSearchRow key={search.id} search={search} />
        ))}
      </SegmentContent>
    );
  }
  if (!hasLoaded) {
    return <SyncPlaceholder />;
  }
  const openSearch = () =>
    navigation.navigate('Tabs', {
      screen: 'Search',
      params: { shouldFocus: true },
    });
  return (
    <EmptyState
      icon="bookmark-plus-outline"
      title={t('searches.emptyTitle')}
      message={t('searches.emptyMessage')}
      action={{ label: t('searches.search'), onPress: openSearch }}
    />
  );
}
