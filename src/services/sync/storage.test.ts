import { createFakeIdGenerator } from '../../../dev/fakes/device.fake';
import { createFakeStorage } from '../../../dev/fakes/storage.fake';
import type { Change } from './kinds';
import { applyChanges, NO_PARTITIONS } from './partitions';
import { createServerStateCache, EMPTY_SERVER_STATE } from './serverState';
import { createVersionedStorage } from './versionedStorage';

test('a value of an earlier version is migrated', async () => {
  const storage = createFakeStorage();
  await createVersionedStorage(storage, 'a', { version: 1 }).writeValue('b', 5);
  const format = { version: 2, migrations: { 1: (qty: unknown) => ({ qty }) } };

  const value = await createVersionedStorage(storage, 'a', format).readValue(
    'b',
  );

  expect(value).toEqual({ qty: 5 });
});

test('a value of a later version is not read', async () => {
  const storage = createFakeStorage();
  await createVersionedStorage(storage, 'a', { version: 2 }).writeValue('b', 5);

  const values = createVersionedStorage(storage, 'a', { version: 1 });

  expect(await values.readAllValues()).toEqual([]);
});

test('50 lists of 500 items need no value over 200 KB', async () => {
  const { generateId } = createFakeIdGenerator();
  const time = '2027-03-01T12:00:00.123000Z';
  const common = { id: generateId(), updated_at: time, deleted_at: null };
  const productIds = Array.from({ length: 500 }, generateId);
  const changes = Array.from({ length: 50 }, generateId).flatMap(
    (id): Change[] => [
      { kind: 'lists', record: { ...common, id, name: 'A', created_at: time } },
      ...productIds.map(product_id => ({
        kind: 'list_items' as const,
        record: {
          ...common,
          list_id: id,
          product_id,
          qty: 99,
          checked: false,
          added_at: time,
        },
      })),
    ],
  );
  const storage = createFakeStorage();
  const setItem = jest.spyOn(storage, 'setItem');

  await createServerStateCache(storage, 'user').saveState({
    ...EMPTY_SERVER_STATE,
    partitions: applyChanges(NO_PARTITIONS, changes),
  });

  const sizes = setItem.mock.calls.map(([, value]) => value.length);
  expect(sizes).toHaveLength(52);
  expect(Math.max(...sizes)).toBeLessThan(200_000);
});
