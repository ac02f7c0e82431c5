import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncPlaceholder } from '../../components/SyncPlaceholder';
import { useSyncState } from '../../libs/hooks/useSync';

export function MissingList() {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const hasLoaded = useSyncState(
    state => state.hasLoaded && !state.isMergePending,
  );
  const showLists = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Saved', params: { segment: 'lists' } },
      { pop: true },
    );
  return (
    <Screen>
      <ScreenHeader title={t('list.title')} left={<BackButton />} />
      {!hasLoaded && <SyncPlaceholder />}
      {hasLoaded && (
        <EmptyState
          icon="playlist-remove"
          title={t('list.missingTitle')}
          message={t('list.missingMessage')}
          action={{ label: t('list.showLists'), onPress: showLists }}
        />
      )}
    </Screen>
  );
}
