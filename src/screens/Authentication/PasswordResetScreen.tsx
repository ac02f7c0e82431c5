import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CodeField, ResendCodeButton } from '../../components/EmailCode';
import type { StackScreenProps } from '../../types/routes';
import { EmailField, PasswordField } from './CredentialFields';
import { FormLayout } from './FormLayout';
import {
  usePasswordResetForm,
  useResetCodeForm,
} from './useAuthenticationForms';

export function PasswordResetScreen({
  route,
}: StackScreenProps<'PasswordReset'>) {
  const [{ email, isCodeSent }, setStep] = useState({
    email: route.params?.email ?? '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeEmail={() => setStep({ email, isCodeSent: false })}
    />
  ) : (
    <EmailStep
      email={email}
      onCodeSent={recipient => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}

interface EmailStepProps {
  email: string;
  onCodeSent: (email: string) => void;
}

function EmailStep({ email, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('authentication');
  const form = useResetCodeForm(email, onCodeSent);
  return (
    <FormLayout
      icon="lock-reset"
      title={t('reset.title')}
      message={t('reset.message')}
      submitLabel={t('reset.sendCode')}
      form={form}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </FormLayout>
  );
}

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation('authentication');
  const form = usePasswordResetForm(email);
  return (
    <FormLayout
      icon="email-outline"
      title={t('reset.codeTitle')}
      message={t('reset.codeMessage', { email })}
      submitLabel={t('reset.submit')}
      form={form}
      footer={
        <View>
          <ResendCodeButton sendCode={form.sendCode} />
          <Button
            variant="text"
            label={t('reset.changeEmail')}
            onPress={onChangeEmail}
          />
        </View>
      }
    >
      <CodeField control={form.control} name="code" />
      <PasswordField
        isNew
        control={form.control}
        name="new_password"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </FormLayout>
  );
}
