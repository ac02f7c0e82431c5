import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { ContentColumn } from '../../components/ContentColumn';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useList, useMergedListId } from '../../libs/hooks/useLists';
import type { StackScreenProps } from '../../types/routes';
import { FoundItems } from './FoundItems';
import { MissingList } from './MissingList';
import { useItemSearch } from './useItemSearch';

/** A search whose results are added to one list, without leaving the screen. */
export function FindItemScreen({ route }: StackScreenProps<'FindItem'>) {
  const { t } = useTranslation(['lists', 'catalog']);
  const list = useList(useMergedListId(route.params.listId));
  const { text, setText, query, results } = useItemSearch(route.params.query);

  if (!list) {
    return <MissingList />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('find.title')} left={<BackButton />} />
      <ContentColumn>
        <SearchField
          autoFocus
          placeholder={t('catalog:searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
        {query === '' ? (
          <EmptyState
            icon="magnify"
            title={t('find.idleTitle')}
            message={t('find.idleMessage', { name: list.name })}
          />
        ) : (
          <FoundItems list={list} query={query} results={results} />
        )}
      </ContentColumn>
    </Screen>
  );
}
