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
  const { t } = useTranslation('search');
  const { t: translateCatalog } = useTranslation('catalog');
  const { t: translateLocal } = useTranslation('local');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };
  return (
    <>
      <ChipRow>
        <Chip
          label={t(`filters.sorts.${criteria.sort ?? 'best_match'}`)}
          trailingIcon="chevron-down"
          onPress={openSheet}
        />
        <Chip
          role="checkbox"
          label={translateLocal('localOnly')}
          isSelected={!!criteria.local}
          onPress={() => {
            Keyboard.dismiss();
            onChange({ local: criteria.local ? undefined : true });
          }}
        />
        {area && <AreaChip area={area} />}
        <FilterChip
          name={t('filters.category')}
          value={
            criteria.category &&
            translateCatalog(`categories.${criteria.category}`)
          }
          onOpen={openSheet}
          onRemove={() => onChange({ category: undefined })}
        />
        <FilterChip
          name={t('filters.price')}
          value={formatPriceRange(t, criteria)}
          onOpen={openSheet}
          onRemove={() => onChange({ min: undefined, max: undefined })}
        />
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

interface FilterChipProps {
  name: string;
  value: string | undefined;
  onOpen: () => void;
  onRemove: () => void;
}

/** Opens the sheet while its filter is unset, and removes the filter once it is set. */
function FilterChip({ name, value, onOpen, onRemove }: FilterChipProps) {
  const { t } = useTranslation();
  if (value === undefined) {
    return <Chip label={name} trailingIcon="chevron-down" onPress={onOpen} />;
  }
  return (
    <Chip
      isSelected
      label={value}
      aria-label={t('actions.removeFilter', { name: value })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
