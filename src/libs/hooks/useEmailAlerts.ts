import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useStores } from './useDependencies';
import { useErrorMessage } from './useErrorMessage';
import { usePreference } from './usePreference';
import { useRequireAccount } from './useRequireAccount';
import { useSavePreference } from './useSavePreference';
import { useToast } from './useToast';

export interface EmailConfirmation {
  isVisible: boolean;
  onConfirmed: () => void;
  onClose: () => void;
}

export interface EmailAlerts {
  isEnabled: boolean;
  isSendingCode: boolean;
  /** Signs a guest in and confirms the address first, where needed. */
  enableEmailAlerts: () => void;
  disableEmailAlerts: () => void;
  /** The props of the `EmailConfirmationSheet` that the caller renders. */
  confirmation: EmailConfirmation;
}

/** The consent to alert emails. `onEnabled` runs once the consent is stored. */
export function useEmailAlerts(onEnabled?: () => void): EmailAlerts {
  const { session } = useStores();
  const requireAccount = useRequireAccount();
  const savePreference = useSavePreference();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const codeRequest = useMutation({
    mutationFn: () => session.getState().requestEmailConfirmationCode(),
    onSuccess: () => setIsConfirming(true),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });

  const storeConsent = async () => {
    setIsConfirming(false);
    await savePreference('email_alerts', true);
    onEnabled?.();
  };

  return {
    isEnabled: usePreference('email_alerts'),
    isSendingCode: codeRequest.isPending,
    enableEmailAlerts: () =>
      requireAccount(() => {
        if (session.getState().user?.email_confirmed) {
          storeConsent();
        } else {
          codeRequest.mutate();
        }
      }, 'alert'),
    disableEmailAlerts: () => savePreference('email_alerts', false),
    confirmation: {
      isVisible: isConfirming,
      onConfirmed: storeConsent,
      onClose: () => setIsConfirming(false),
    },
  };
}
