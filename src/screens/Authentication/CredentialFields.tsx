import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import {
  FormTextField,
  type FormTextFieldProps,
} from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { MIN_PASSWORD_LENGTH } from '../../libs/utils/accountFields';

/** Makes the return key call `focusNextField` and leave the keyboard open. */
export function getNextKeyProps(focusNextField: () => void) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies TextInputProps;
}

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation('authentication');
  return (
    <FormTextField
      label={t('fields.email')}
      inputMode="email"
      // Password managers pair a password with the `username` field, not with `email`.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** `isNew` makes password managers suggest a password instead of filling the stored one. */
export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: FormTextFieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation(['common', 'authentication']);
  const [isRevealed, setIsRevealed] = useState(false);
  const hint = t('authentication:fields.passwordHint', {
    limit: MIN_PASSWORD_LENGTH,
  });
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      hint={isNew ? hint : undefined}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          label={t(
            isRevealed ? 'actions.hidePassword' : 'actions.showPassword',
          )}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
