import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../libs/hooks/useErrorMessage';
import { getErrorCode } from '../services/http.service';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  /** Replaces the general message while the device is offline. */
  offlineMessage?: string;
  onRetry: () => void;
}

/** The error and offline states of a failed request. */
export function ErrorState({
  error,
  offlineMessage,
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = { label: t('actions.retry'), onPress: () => onRetry() };
  if (getErrorCode(error) === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('states.offlineTitle')}
        message={offlineMessage ?? getErrorMessage(error)}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
