import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../components/Chip';
import { usePreference } from '../../libs/hooks/usePreference';
import { useSavePreference } from '../../libs/hooks/useSavePreference';
import { CATEGORIES } from '../../libs/utils/categories';
import { SelectionRow } from './SelectionRow';
import { useSelection } from './useSelection';

export function CategoriesRow() {
  const { t } = useTranslation('account');
  return (
    <SelectionRow
      icon="shape-outline"
      title={t('categories.title')}
      message={t('categories.message')}
      selectedCount={usePreference('preferred_categories').length}
    >
      <CategoryOptions />
    </SelectionRow>
  );
}

function CategoryOptions() {
  const { t } = useTranslation('catalog');
  const savePreference = useSavePreference();
  const { isSelected, toggleValue } = useSelection(
    usePreference('preferred_categories'),
    categories => savePreference('preferred_categories', categories),
  );
  return (
    <ChipGroup>
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          role="checkbox"
          label={t(`categories.${category}`)}
          isSelected={isSelected(category)}
          onPress={() => toggleValue(category)}
        />
      ))}
    </ChipGroup>
  );
}
