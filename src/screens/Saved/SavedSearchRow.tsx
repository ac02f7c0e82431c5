import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SavedSearchRecord } from '../../api';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useRemoveSavedSearch } from '../../libs/hooks/useRemoveSavedSearch';
import { formatPriceRange } from '../../libs/utils/priceRange';
import { parseSearchCriteria } from '../../libs/utils/searchCriteria';
import { joinDetails } from '../../libs/utils/text';
import { SearchNotifySwitch } from './SearchNotifySwitch';

export function SavedSearchRow({ search }: { search: SavedSearchRecord }) {
  const { t } = useTranslation(['saved', 'catalog']);
  const { t: translateSearch } = useTranslation('search');
  const navigation = useNavigation();
  const removeSavedSearch = useRemoveSavedSearch();
  const { t: translateLocal } = useTranslation('local');
  const criteria = parseSearchCriteria({
    ...search.filters,
    q: search.query || undefined,
  });
  const category =
    criteria.category && t(`catalog:categories.${criteria.category}`);
  const title = criteria.q ?? category ?? '';
  const filters = joinDetails(
    criteria.q && category,
    formatPriceRange(translateSearch, criteria),
    criteria.local && translateLocal('localOnly'),
    criteria.sort && translateSearch(`filters.sorts.${criteria.sort}`),
  );
  return (
    <ListRow
      icon={criteria.category ? CATEGORY_ICONS[criteria.category] : 'magnify'}
      title={title}
      subtitle={filters}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Search', params: criteria })
      }
      trailing={
        <>
          <SearchNotifySwitch search={search} title={title} />
          <IconButton
            icon="trash-can-outline"
            color="textMuted"
            label={t('searches.remove', { title })}
            onPress={() => removeSavedSearch(search)}
          />
        </>
      }
    />
  );
}
