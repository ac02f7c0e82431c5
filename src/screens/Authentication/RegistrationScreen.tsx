import { useTranslation } from 'react-i18next';

import { PrivacyLink } from '../../components/PrivacyLink';
import type { StackScreenProps } from '../../types/routes';
import { EmailField, getNextKeyProps, PasswordField } from './CredentialFields';
import { FormLayout, FormLink } from './FormLayout';
import { useRegistrationForm } from './useAuthenticationForms';

export function RegistrationScreen({
  navigation,
  route,
}: StackScreenProps<'Registration'>) {
  const { t } = useTranslation('authentication');
  const { reason, email } = route.params ?? {};
  const form = useRegistrationForm(email);
  return (
    <FormLayout
      icon="tag"
      title={t('registration.title')}
      message={t(`reasons.${reason ?? 'default'}`)}
      submitLabel={t('registration.submit')}
      form={form}
      footer={
        <>
          <FormLink
            prompt={t('registration.loginPrompt')}
            label={t('login.submit')}
            onPress={() =>
              navigation.replace('Login', {
                reason,
                email: form.getValues('email'),
              })
            }
          />
          <PrivacyLink />
        </>
      }
    >
      <EmailField
        control={form.control}
        name="email"
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={form.submitForm}
      />
    </FormLayout>
  );
}
