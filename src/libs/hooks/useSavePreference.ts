import type { PreferenceActions } from '../../stores/preferences.actions';
import { useEditErrorToast } from './useEditError';
import { usePreferenceActions } from './usePreference';

/** Returns a `setPreference` that reports a failed write in a toast instead of rejecting. */
export function useSavePreference(): PreferenceActions['setPreference'] {
  const { setPreference } = usePreferenceActions();
  const showEditError = useEditErrorToast();
  return (key, value) => setPreference(key, value).catch(showEditError);
}
