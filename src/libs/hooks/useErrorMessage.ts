import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../services/http.service';
import { namespaces } from '../i18n';

/** Returns a function that finds `errors.<code>` in any namespace for a failed request. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error =>
      t(`errors.${getErrorCode(error)}`, {
        ns: namespaces,
        defaultValue: t('errors.unknown'),
      }),
    [t],
  );
}
