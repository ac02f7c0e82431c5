import { z } from 'zod';

import { CATEGORIES } from './categories';
import { MAX_PRICE_CENTS } from './money';

export const SEARCH_SORTS = ['best_match', 'lowest_price'] as const;

const centsSchema = z.coerce
  .number()
  .int()
  .nonnegative()
  .max(MAX_PRICE_CENTS)
  .optional()
  .catch(undefined);

// A link supplies arbitrary strings, so an invalid value is dropped instead of sent.
const searchCriteriaSchema = z.object({
  q: z.string().optional().catch(undefined),
  category: z.enum(CATEGORIES).optional().catch(undefined),
  min: centsSchema,
  max: centsSchema,
  local: z
    .literal([true, 'true'])
    .transform(() => true)
    .optional()
    .catch(undefined),
  sort: z.enum(SEARCH_SORTS).optional().catch(undefined),
});

/** Both the Search route's parameters and the search request's query. Prices are cents. */
export type SearchCriteria = z.output<typeof searchCriteriaSchema>;
export type SearchFilters = Omit<SearchCriteria, 'q'>;

/** Names each filter, because route parameters are merged and not replaced. */
export const NO_FILTERS = {
  category: undefined,
  min: undefined,
  max: undefined,
  local: undefined,
} satisfies SearchFilters;

export function parseSearchCriteria(
  routeParameters: object | undefined,
): SearchCriteria {
  return searchCriteriaSchema.parse(routeParameters ?? {});
}

export function hasFilters(criteria: SearchCriteria): boolean {
  return [criteria.category, criteria.min, criteria.max, criteria.local].some(
    value => value !== undefined,
  );
}
