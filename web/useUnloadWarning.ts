import { usePreventRemoveContext } from '@react-navigation/native';
import { useEffect } from 'react';

/** Makes the browser ask before a reload or a close while a screen has unsaved changes. */
export function useUnloadWarning(): void {
  const { preventedRoutes } = usePreventRemoveContext();
  const hasUnsavedChanges = Object.values(preventedRoutes).some(
    ({ preventRemove }) => preventRemove,
  );
  useEffect(() => {
    if (!hasUnsavedChanges) {
      return undefined;
    }
    const requestConfirmation = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () =>
      window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedChanges]);
}
