import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { CATEGORIES } from '../../libs/utils/categories';
import type { FeedFilter } from './useFeed';

interface FeedChipsProps {
  filter: FeedFilter;
  hasPreferences: boolean;
  onChange: (filter: FeedFilter) => void;
}

/** "Today only" combines with a category or "For you"; "All" clears them. */
export function FeedChips({
  filter,
  hasPreferences,
  onChange,
}: FeedChipsProps) {
  const { t } = useTranslation(['feed', 'catalog']);
  const { category, isForYou, isTodayOnly } = filter;
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t('all')}
        isSelected={!category && !isForYou && !isTodayOnly}
        onPress={() => onChange({})}
      />
      {hasPreferences && (
        <Chip
          role="checkbox"
          icon="star"
          label={t('forYou')}
          isSelected={isForYou}
          onPress={() => onChange({ isForYou: !isForYou, isTodayOnly })}
        />
      )}
      <Chip
        role="checkbox"
        icon="clock-outline"
        label={t('todayOnly')}
        isSelected={isTodayOnly}
        onPress={() => onChange({ ...filter, isTodayOnly: !isTodayOnly })}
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
