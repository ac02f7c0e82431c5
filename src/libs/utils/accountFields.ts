import type { TFunction } from 'i18next';
import { z } from 'zod';

import { PasswordResetRequestSchema } from '../../api/schemas.gen';

const { code, new_password: newPassword } =
  PasswordResetRequestSchema.properties;

export const MIN_PASSWORD_LENGTH = newPassword.minLength;

/** The rules of the account forms' inputs. The limits are those of the server's OpenAPI file. */
export function createAccountFieldSchemas(t: TFunction<'authentication'>) {
  const password = z
    .string()
    .max(
      newPassword.maxLength,
      t('validation.passwordTooLong', { limit: newPassword.maxLength }),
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
      .regex(new RegExp(code.pattern), t('validation.code')),
  };
}
