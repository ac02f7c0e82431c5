import {
  selectPreference,
  type PreferenceActions,
  type Preferences,
} from '../../stores/preferences.actions';
import { useStores } from './useDependencies';
import { useSyncState } from './useSync';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): Preferences[Key] {
  return useSyncState(({ partitions }) => selectPreference(partitions, key));
}

export function usePreferenceActions(): PreferenceActions {
  return useStores().preferenceActions;
}
