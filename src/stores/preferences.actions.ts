import type { Preferences as PreferencesResponse } from '../api';
import { selectRecords, type Partitions } from '../services/sync/partitions';
import type { SyncService } from '../services/sync/sync.service';

export type Preferences = Omit<PreferencesResponse, 'updated_at'>;

const DEFAULT_PREFERENCES: Preferences = {
  home_zip: null,
  preferred_categories: [],
  preferred_stores: [],
  email_alerts: false,
};

export interface PreferenceActions {
  /** A guest's preferences stay on the device. `email_alerts` needs `user.email_confirmed`. */
  setPreference<Key extends keyof Preferences>(
    key: Key,
    value: Preferences[Key],
  ): Promise<void>;
}

export function selectPreference<Key extends keyof Preferences>(
  partitions: Partitions,
  key: Key,
): Preferences[Key] {
  const record = selectRecords(partitions, 'preferences').find(
    preference => preference.key === key,
  );
  return record ? (record.value as Preferences[Key]) : DEFAULT_PREFERENCES[key];
}

export function createPreferenceActions(sync: SyncService): PreferenceActions {
  return {
    setPreference: (key, value) =>
      sync.addEdit((_, time) => ({
        kind: 'preferences',
        record: { key, value, updated_at: time, deleted_at: null },
        label: key,
      })),
  };
}
