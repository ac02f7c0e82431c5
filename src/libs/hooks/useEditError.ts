import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ValidationError } from '../../services/http.service';
import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

/** An edit sends no request, so it fails only on a rule or on the device's storage. */
export function useEditErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('lists');
  const getErrorMessage = useErrorMessage();
  return useCallback(
    error =>
      error instanceof ValidationError
        ? getErrorMessage(error)
        : t('saveFailed'),
    [getErrorMessage, t],
  );
}

/** Returns a rejection handler that shows why an edit was not saved. */
export function useEditErrorToast(): (error: unknown) => void {
  const getMessage = useEditErrorMessage();
  const showToast = useToast();
  return useCallback(
    error => showToast({ message: getMessage(error) }),
    [getMessage, showToast],
  );
}
