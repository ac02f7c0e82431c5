import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createPriceFieldSchema } from '../../../libs/utils/priceField';

export type FieldSchemas = ReturnType<typeof useFieldSchemas>;

/**
 * The field rules that the curator's forms share. A required field may stay empty while
 * `isRequired` returns false, as in a draft.
 */
export function useFieldSchemas(isRequired: () => boolean = () => true) {
  const { t } = useTranslation('curator');
  const price = createPriceFieldSchema(useTranslation().t);
  const isPresent = (value: unknown) => Boolean(value) || !isRequired();
  const optionalPrice = price.refine(cents => cents !== 0, t('form.zeroPrice'));
  return {
    // A field that wraps accepts pasted line breaks.
    requiredText: z
      .string()
      .overwrite(text => text.replace(/\s+/g, ' '))
      .trim()
      .refine(isPresent, t('form.required')),
    optionalText: z
      .string()
      .trim()
      .transform(text => text || null),
    requiredChoice: z
      .string()
      .nullable()
      .refine(isPresent, t('form.requiredChoice')),
    optionalChoice: z.string().nullable(),
    priceOrZero: price,
    optionalPrice,
    requiredPrice: optionalPrice.refine(
      cents => cents !== null || !isRequired(),
      t('form.required'),
    ),
  };
}
