import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Accepts a ZIP or ZIP+4 code and returns its five digits. */
export function createZipFieldSchema(t: TFunction<'account'>) {
  return z
    .string()
    .trim()
    .regex(/^\d{5}([- ]?\d{4})?$/, t('errors.invalid_zip'))
    .transform(text => text.slice(0, 5));
}
