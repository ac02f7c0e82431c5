import type { TFunction } from 'i18next';
import { z } from 'zod';

// A test compares these with the server's OpenAPI file, which is too large to bundle.
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const CODE_PATTERN = /^[0-9]{6}$/;

/** The rules of the account forms' inputs. */
export function createAccountFieldSchemas(t: TFunction<'authentication'>) {
  const password = z
    .string()
    .max(
      MAX_PASSWORD_LENGTH,
      t('validation.passwordTooLong', { limit: MAX_PASSWORD_LENGTH }),
    );
  return {
    // Only the shape: `z.email()` rejects international addresses, which the server accepts.
    email: z
      .string()
      .trim()
      .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('validation.email')),
    password: password.min(1, t('validation.passwordMissing')),
    newPassword: password.min(
      MIN_PASSWORD_LENGTH,
      t('validation.passwordTooShort', { limit: MIN_PASSWORD_LENGTH }),
    ),
    code: z
      .string()
      .overwrite(text => text.replace(/[\s-]/g, ''))
      .regex(CODE_PATTERN, t('validation.code')),
  };
}
