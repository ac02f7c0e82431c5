import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parsePrice } from './money';

/** The schema of a price field: text in, cents out, and null when left empty. */
export function createPriceFieldSchema(
  t: TFunction,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const price = parsePrice(text);
    if (price.status === 'valid') {
      return price.cents;
    }
    if (price.status === 'empty') {
      return null;
    }
    context.addIssue({
      code: 'custom',
      message: t(`priceInput.${price.status}`),
    });
    return z.NEVER;
  });
}
