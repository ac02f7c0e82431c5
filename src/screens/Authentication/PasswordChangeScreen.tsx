import { useTranslation } from 'react-i18next';

import { getNextKeyProps, PasswordField } from './CredentialFields';
import { FormLayout } from './FormLayout';
import { usePasswordChangeForm } from './useAuthenticationForms';

export function PasswordChangeScreen() {
  const { t } = useTranslation('authentication');
  const form = usePasswordChangeForm();
  return (
    <FormLayout
      icon="lock-outline"
      title={t('change.title')}
      message={t('change.message')}
      submitLabel={t('change.submit')}
      form={form}
    >
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('fields.currentPassword')}
        {...getNextKeyProps(() => form.setFocus('new_password'))}
      />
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
