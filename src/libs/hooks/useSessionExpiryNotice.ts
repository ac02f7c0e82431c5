import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from './useDependencies';
import { useHasInterruptedForms } from './useInterruptedForms';
import { useToast } from './useToast';

/** Shows a toast when the server ends the session. Call it once, inside the navigator. */
export function useSessionExpiryNotice(): void {
  const { t } = useTranslation('authentication');
  const hasExpired = useStore(useStores().session, state => state.hasExpired);
  const hasInterruptedForms = useHasInterruptedForms();
  const navigation = useNavigation();
  const showToast = useToast();
  useEffect(() => {
    if (hasExpired) {
      showToast({
        message: t(hasInterruptedForms ? 'expiry.formToast' : 'expiry.title'),
        action: {
          label: t('login.submit'),
          onPress: () => navigation.navigate('Login'),
        },
      });
    }
  }, [hasExpired, hasInterruptedForms, navigation, showToast, t]);
}
