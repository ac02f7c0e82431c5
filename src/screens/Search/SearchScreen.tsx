import { useTranslation } from 'react-i18next';

import { AreaPrompt } from '../../components/Area/AreaPrompt';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { FilterBar } from './FilterBar';
import { QueryField } from './QueryField';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';
import { useSearch, type SearchScreenProps } from './useSearch';

export function SearchScreen(props: SearchScreenProps) {
  const { t } = useTranslation();
  const search = useSearch(props);
  const { criteria, updateCriteria, shopperArea } = search;
  return (
    <Screen>
      <TabHeader title={t('tabs.search')} />
      <QueryField
        query={criteria.q ?? ''}
        shouldFocus={props.route.params?.shouldFocus}
      />
      {search.isIdle ? (
        <SearchSuggestions onSelect={updateCriteria} />
      ) : (
        <>
          <FilterBar
            criteria={criteria}
            area={shopperArea?.area}
            onChange={updateCriteria}
          />
          {shopperArea && !shopperArea.area ? (
            <AreaPrompt status={shopperArea.positionStatus} />
          ) : (
            <SearchResults search={search} />
          )}
        </>
      )}
    </Screen>
  );
}
