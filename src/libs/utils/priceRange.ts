import type { TFunction } from 'i18next';

import { formatCompactPrice } from './money';
import type { SearchFilters } from './searchCriteria';

/** Returns undefined when neither bound is set. */
export function formatPriceRange(
  t: TFunction<'search'>,
  { min, max }: SearchFilters,
): string | undefined {
  if (min !== undefined && max !== undefined) {
    return t('filters.between', {
      minimum: formatCompactPrice(min),
      maximum: formatCompactPrice(max),
    });
  }
  if (max !== undefined) {
    return t('filters.under', { maximum: formatCompactPrice(max) });
  }
  return min === undefined
    ? undefined
    : t('filters.over', { minimum: formatCompactPrice(min) });
}
