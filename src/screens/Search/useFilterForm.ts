import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CATEGORIES } from '../../libs/utils/categories';
import { formatPriceInput } from '../../libs/utils/money';
import { createPriceFieldSchema } from '../../libs/utils/priceField';
import {
  SEARCH_SORTS,
  type SearchFilters,
} from '../../libs/utils/searchCriteria';

function toFormValues(filters: SearchFilters) {
  return {
    sort: filters.sort ?? 'best_match',
    category: filters.category ?? null,
    min: formatPriceInput(filters.min),
    max: formatPriceInput(filters.max),
  };
}

export function useFilterForm(
  filters: SearchFilters,
  onSubmit: (filters: SearchFilters) => void,
) {
  const { t } = useTranslation(['common', 'search']);
  const schema = z
    .object({
      sort: z.enum(SEARCH_SORTS),
      category: z.enum(CATEGORIES).nullable(),
      min: createPriceFieldSchema(t),
      max: createPriceFieldSchema(t),
    })
    .refine(({ min, max }) => min === null || max === null || min <= max, {
      path: ['max'],
      error: t('search:filters.reversedRange'),
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toFormValues(filters),
  });

  return {
    control: form.control,
    resetForm: () => form.reset(toFormValues({})),
    submitForm: form.handleSubmit(({ sort, category, min, max }) =>
      onSubmit({
        sort,
        category: category ?? undefined,
        min: min ?? undefined,
        max: max ?? undefined,
      }),
    ),
  };
}
