import { createFakeStorage } from '../../dev/fakes/storage.fake';
import type { KeyValueStorage } from '../../src/types/adapters';

/** Returns the entries that `writeState` stores, in the shape of Playwright's `localStorage`. */
export async function captureStorageEntries(
  writeState: (storage: KeyValueStorage) => unknown,
) {
  const storage = createFakeStorage();
  await writeState(storage);
  return Promise.all(
    (await storage.getAllKeys()).map(async name => ({
      name,
      value: (await storage.getItem(name))!,
    })),
  );
}
