import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { EmailConfirmation } from '../libs/hooks/useEmailAlerts';
import { useFormSubmit } from '../libs/hooks/useFormSubmit';
import { useSession, useUser } from '../libs/hooks/useSession';
import { createStyles } from '../libs/theme';
import { createAccountFieldSchemas } from '../libs/utils/accountFields';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { CodeField, ResendCodeButton } from './EmailCode';
import { FormError } from './FormError';
import { Text } from './Text';

/** Takes `confirmation` of `useEmailAlerts`. To open it from a sheet, render it inside that sheet. */
export function EmailConfirmationSheet({
  isVisible,
  ...props
}: EmailConfirmation) {
  const user = useUser();
  return isVisible && user ? <CodeSheet email={user.email} {...props} /> : null;
}

function CodeSheet({
  email,
  onConfirmed,
  onClose,
}: Omit<EmailConfirmation, 'isVisible'> & { email: string }) {
  const styles = useStyles();
  const { t } = useTranslation('authentication');
  const { confirmEmail, requestEmailConfirmationCode } = useSession();
  const form = useForm({
    resolver: zodResolver(
      z.object({ code: createAccountFieldSchemas(t).code }),
    ),
    defaultValues: { code: '' },
  });
  const { submitForm, isSubmitting, formError } = useFormSubmit(
    form,
    async ({ code }) => {
      await confirmEmail(code);
      onConfirmed();
    },
  );
  return (
    <BottomSheet
      isVisible
      title={t('confirmation.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('confirmation.submit')}
          isLoading={isSubmitting}
          style={styles.button}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{t('confirmation.message', { email })}</Text>
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
      <ResendCodeButton sendCode={requestEmailConfirmationCode} />
    </BottomSheet>
  );
}

const useStyles = createStyles(() => ({ button: { flex: 1 } }));
