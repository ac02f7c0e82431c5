import type { KeyValueStorage } from '../types/adapters';

export const SHOWN_IDS_KEY = 'notifications.shownIds';
const MAX_SHOWN_ID_COUNT = 500;

/**
 * Calls `displayNotification` unless an earlier call with `id` succeeded. Calls must not overlap,
 * because each reads and rewrites the stored ids.
 */
export async function displayOnce(
  storage: KeyValueStorage,
  id: string,
  displayNotification: () => Promise<void>,
): Promise<void> {
  const shownIds: string[] = JSON.parse(
    (await storage.getItem(SHOWN_IDS_KEY)) ?? '[]',
  );
  if (!shownIds.includes(id)) {
    await displayNotification();
    const ids = [...shownIds, id].slice(-MAX_SHOWN_ID_COUNT);
    await storage.setItem(SHOWN_IDS_KEY, JSON.stringify(ids));
  }
}
