import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { CATEGORIES } from '../../libs/utils/categories';
import type { FeedFilter } from './useFeed';

interface FeedChipsProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

/** "Today only" combines with a category; "All" clears both. */
export function FeedChips({ filter, onChange }: FeedChipsProps) {
  const { t } = useTranslation(['feed', 'catalog']);
  const { category, isTodayOnly } = filter;
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t('all')}
        isSelected={!category && !isTodayOnly}
        onPress={() => onChange({})}
      />
      <Chip
        role="checkbox"
        icon="clock-outline"
        label={t('todayOnly')}
        isSelected={isTodayOnly}
        onPress={() => onChange({ category, isTodayOnly: !isTodayOnly })}
      />
      {CATEGORIES.map(value => (
        <Chip
          key={value}
          role="checkbox"
          label={t(`catalog:categories.${value}`)}
          isSelected={value === category}
          onPress={() =>
            onChange({
              category: value === category ? undefined : value,
              isTodayOnly,
            })
          }
        />
      ))}
    </ChipRow>
  );
}
