import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormSubmit } from '../../libs/hooks/useFormSubmit';
import { useSavePreference } from '../../libs/hooks/useSavePreference';
import { useSession } from '../../libs/hooks/useSession';
import { useSyncState } from '../../libs/hooks/useSync';
import { useToast } from '../../libs/hooks/useToast';
import { createAccountFieldSchemas } from '../../libs/utils/accountFields';
import { selectRecords } from '../../services/sync/partitions';
import {
  selectPreference,
  type Preferences,
} from '../../stores/preferences.actions';

// Fields have the API's names, so that a server error finds its field. No form navigates after
// a sign-in: the navigator removes the guest's screens.

function useFieldSchemas() {
  return createAccountFieldSchemas(useTranslation('authentication').t);
}

export function useLoginForm(initialEmail = '') {
  const { email, password } = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(z.object({ email, password })),
    defaultValues: { email: initialEmail, password: '' },
  });
  return { ...form, ...useFormSubmit(form, useSession().signIn) };
}

export function useRegistrationForm(initialEmail = '') {
  const { email, newPassword } = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(z.object({ email, password: newPassword })),
    defaultValues: { email: initialEmail, password: '' },
  });
  const { signUp } = useSession();
  const savePreference = useSavePreference();
  const partitions = useSyncState(state => state.partitions);
  const submission = useFormSubmit(form, async values => {
    const guestPreferences = selectRecords(partitions, 'preferences');
    await signUp(values);
    // A new account starts with the preferences that the guest chose.
    for (const record of guestPreferences) {
      const key = record.key as keyof Preferences;
      await savePreference(key, selectPreference(partitions, key));
    }
  });
  return { ...form, ...submission };
}

export function useResetCodeForm(
  initialEmail: string,
  onCodeSent: (email: string) => void,
) {
  const { requestPasswordResetCode } = useSession();
  const form = useForm({
    resolver: zodResolver(z.object({ email: useFieldSchemas().email })),
    defaultValues: { email: initialEmail },
  });
  const submission = useFormSubmit(form, async ({ email }) => {
    await requestPasswordResetCode(email);
    onCodeSent(email);
  });
  return { ...form, ...submission };
}

export function usePasswordResetForm(email: string) {
  const { t } = useTranslation('authentication');
  const { requestPasswordResetCode, resetPassword } = useSession();
  const showToast = useToast();
  const { code, newPassword } = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(z.object({ code, new_password: newPassword })),
    defaultValues: { code: '', new_password: '' },
  });
  const submission = useFormSubmit(form, async values => {
    await resetPassword({ email, ...values });
    showToast({ message: t('change.done') });
  });
  return {
    ...form,
    ...submission,
    sendCode: () => requestPasswordResetCode(email),
  };
}

export function usePasswordChangeForm() {
  const { t } = useTranslation('authentication');
  const navigation = useNavigation();
  const { changePassword } = useSession();
  const showToast = useToast();
  const { password, newPassword } = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(
      z.object({ current_password: password, new_password: newPassword }),
    ),
    defaultValues: { current_password: '', new_password: '' },
  });
  const submission = useFormSubmit(form, async values => {
    await changePassword(values);
    showToast({ message: t('change.done') });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return { ...form, ...submission };
}
