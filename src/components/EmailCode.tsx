import { useMutation } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../libs/hooks/useErrorMessage';
import { useToast } from '../libs/hooks/useToast';
import { Button } from './Button';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function CodeField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation('authentication');
  return (
    <FormTextField
      label={t('fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function ResendCodeButton({
  sendCode,
}: {
  sendCode: () => Promise<void>;
}) {
  const { t } = useTranslation('authentication');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const resending = useMutation({
    mutationFn: () => sendCode(),
    onSuccess: () => showToast({ message: t('code.resent') }),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
  return (
    <Button
      variant="text"
      label={t('code.resend')}
      isLoading={resending.isPending}
      onPress={() => resending.mutate()}
    />
  );
}
