import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AreaChip } from '../../components/Area/AreaChip';
import { Chip, ChipRow } from '../../components/Chip';
import type { Area } from '../../libs/utils/area';
import { formatPriceRange } from '../../libs/utils/priceRange';
import type { SearchFilters } from '../../libs/utils/searchCriteria';
import { FilterSheet } from './FilterSheet';

interface FilterBarProps {
  criteria: SearchFilters;
  /** The area of the "local only" filter. */
  area?: Area | null;
  onChange: (changes: SearchFilters) => void;
}

export function FilterBar({ criteria, area, onChange }: FilterBarProps) {
  const { t } = useTranslation(['search', 'catalog', 'common', 'local']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };
  const filters = [
    {
      name: t('filters.category'),
      value: criteria.category && t(`catalog:categories.${criteria.category}`),
      removal: { category: undefined },
    },
    {
      name: t('filters.price'),
      value: formatPriceRange(t, criteria),
      removal: { min: undefined, max: undefined },
    },
  ];
  return (
    <>
      <ChipRow>
        <Chip
          label={t(`filters.sorts.${criteria.sort ?? 'best_match'}`)}
          trailingIcon="chevron-down"
          onPress={openSheet}
        />
        {/* Set filters come first, so that they are visible without scrolling. */}
        {filters.map(
          ({ name, value, removal }) =>
            value !== undefined && (
              <Chip
                key={name}
                isSelected
                label={value}
                aria-label={t('common:actions.removeFilter', {
                  name: value,
                })}
                trailingIcon="close"
                onPress={() => onChange(removal)}
              />
            ),
        )}
        <Chip
          role="checkbox"
          label={t('local:localOnly')}
          isSelected={!!criteria.local}
          onPress={() => {
            Keyboard.dismiss();
            onChange({ local: criteria.local ? undefined : true });
          }}
        />
        {area && <AreaChip area={area} />}
        {filters
          .filter(({ value }) => value === undefined)
          .map(({ name }) => (
            <Chip
              key={name}
              label={name}
              trailingIcon="chevron-down"
              onPress={openSheet}
            />
          ))}
      </ChipRow>
      {isSheetOpen && (
        <FilterSheet
          filters={criteria}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
