import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { SessionExpiryBanner } from '../../components/SessionExpiryBanner';
import { createStyles } from '../../libs/theme';
import type { StackScreenProps } from '../../types/routes';
import { EmailField, getNextKeyProps, PasswordField } from './CredentialFields';
import { FormLayout, FormLink } from './FormLayout';
import { useLoginForm } from './useAuthenticationForms';

export function LoginScreen({ navigation, route }: StackScreenProps<'Login'>) {
  const styles = useStyles();
  const { t } = useTranslation('authentication');
  const { reason, email } = route.params ?? {};
  const form = useLoginForm(email);
  return (
    <FormLayout
      icon="tag"
      title={t('login.title')}
      message={t(`reasons.${reason ?? 'default'}`)}
      submitLabel={t('login.submit')}
      form={form}
      footer={
        <FormLink
          prompt={t('login.registrationPrompt')}
          label={t('login.register')}
          onPress={() =>
            navigation.replace('Registration', {
              reason,
              email: form.getValues('email'),
            })
          }
        />
      }
    >
      <SessionExpiryBanner />
      <EmailField
        control={form.control}
        name="email"
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      <View>
        <PasswordField
          control={form.control}
          name="password"
          label={t('fields.password')}
          onSubmitEditing={form.submitForm}
        />
        <Button
          variant="text"
          label={t('login.forgotPassword')}
          style={styles.forgotPassword}
          onPress={() =>
            navigation.navigate('PasswordReset', {
              email: form.getValues('email'),
            })
          }
        />
      </View>
    </FormLayout>
  );
}

const useStyles = createStyles(() => ({
  forgotPassword: { alignSelf: 'flex-end' },
}));
