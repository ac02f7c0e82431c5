import { ScrollView } from 'react-native';

import { createStyles, spacing } from '../../libs/theme';
import type { SearchCriteria } from '../../libs/utils/searchCriteria';
import { CategoryGrid } from './CategoryGrid';
import { RecentSearches } from './RecentSearches';

export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (criteria: SearchCriteria) => void;
}) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <RecentSearches onSelect={q => onSelect({ q })} />
      <CategoryGrid onSelect={category => onSelect({ category })} />
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  content: { gap: spacing.xxl, padding: spacing.listGutter },
}));
