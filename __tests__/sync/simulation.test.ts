import type { AxiosResponse } from 'axios';

import { createFakeAdapters } from '../../dev/fakes';
import type { ProductSummary, SessionResponse } from '../../src/api';
import type { Change, KindName } from '../../src/services/sync/kinds';
import {
  getRecordPath,
  selectRecords,
} from '../../src/services/sync/partitions';
import { createAccount } from '../support/accounts';
import { apiUrl, server } from '../support/server';
import {
  createProductSummaries,
  createRefusingNetwork,
  launchDevice,
  launchSignedInDevice,
  timingOutNetwork,
  workingNetwork,
  type Device,
  type Network,
} from './device';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
const STEP_COUNT = 24;
const CLOCK_SKEWS_MS = [-86_400_000, -5000, 0, 5000, 86_400_000];
const KINDS_BY_PATH: Record<string, KindName> = {
  '/lists': 'lists',
  '/lists/items': 'list_items',
  '/saved-searches': 'saved_searches',
};

type Choose = <Item>(items: readonly Item[]) => Item;

/** The Lehmer generator. The first multiplication separates neighboring seeds. */
function createChooser(seed: number): Choose {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_103_515_245) % modulus;
  return items => {
    state = (state * 48_271) % modulus;
    return items[Math.floor((state / modulus) * items.length)]!;
  };
}

function parseChange({ config }: AxiosResponse): Change {
  const { items, updated_at, ...values } = JSON.parse(config.data);
  const kind = KINDS_BY_PATH[new URL(config.url!, apiUrl).pathname];
  if (kind) {
    return { kind, record: items[0] };
  }
  const [key, value] = Object.entries<string[]>(values)[0]!;
  const record = { key, value, updated_at, deleted_at: null };
  return { kind: 'preferences', record };
}

/** Omits the times, which the device may correct and the server reformats. */
function describeChange(change: Change): string {
  const values = Object.entries(change.record)
    .filter(([name]) => !name.endsWith('_at'))
    .sort();
  const isDeleted = change.record.deleted_at !== null;
  return JSON.stringify([getRecordPath(change), isDeleted, values]);
}

function describeView(device: Device): string[] {
  return [...device.getPartitions().values()]
    .flatMap(({ kind, records }) => records.map(record => ({ kind, record })))
    .map(describeChange)
    .sort();
}

/** The specification: each record's latest accepted edit, without deleted lists' items. */
function describeExpectedView(acceptedChanges: Change[]): string[] {
  const latestByPath = new Map<string, Change>();
  for (const change of acceptedChanges) {
    const latest = latestByPath.get(getRecordPath(change));
    if (!latest || change.record.updated_at > latest.record.updated_at) {
      latestByPath.set(getRecordPath(change), change);
    }
  }
  const isLive = (path: string) => !latestByPath.get(path)!.record.deleted_at;
  return [...latestByPath.values()]
    .filter(change => isLive(getRecordPath(change)))
    .filter(
      ({ record }) =>
        !('list_id' in record) || isLive(`lists/${record.list_id}`),
    )
    .map(describeChange)
    .sort();
}

function makeRandomEdit(
  device: Device,
  products: ProductSummary[],
  step: number,
  choose: Choose,
): Promise<unknown> {
  const list = choose(device.getLists());
  const item = list && choose(device.getItems(list.id));
  const search = choose(
    selectRecords(device.getPartitions(), 'saved_searches'),
  );
  const edits: (() => Promise<unknown>)[] = [
    () => device.createList(`List ${step}`),
    () =>
      search
        ? device.deleteSavedSearch(search.id)
        : device.saveSearch({ query: `Query ${step}`, filters: {} }),
    () => device.setPreference('home_zip', choose(['10001', '94103', '60601'])),
  ];
  if (list) {
    const addItem = () => device.addItem(list.id, choose(products));
    edits.push(addItem, addItem, addItem);
    edits.push(() => device.renameList(list.id, `Name ${step}`));
    edits.push(() => device.deleteList(list.id));
  }
  if (item) {
    const toggleItem = () => device.setItemChecked(item, !item.checked);
    const setQuantity = () => device.setItemQuantity(item, step + 2);
    edits.push(toggleItem, toggleItem, setQuantity, setQuantity);
    edits.push(() => device.removeItem(item));
  }
  return choose(edits)();
}

async function simulateSeed(
  seed: number,
  session: SessionResponse,
  products: ProductSummary[],
) {
  const choose = createChooser(seed);
  const headers = { Authorization: `Bearer ${session.token}` };
  const acceptedWrites: AxiosResponse[] = [];
  const queuedEdits = new Set<string>();
  const pollResponses = new Map<string | undefined, AxiosResponse>();

  const recordingNetwork: Network = async (config, send) => {
    const response = await workingNetwork(config, send);
    if (config.method === 'put') {
      acceptedWrites.push(response);
    } else {
      pollResponses.set(config.url, { ...response });
    }
    return response;
  };
  const losingNetwork: Network = async (config, send) => {
    await recordingNetwork(config, send);
    return timingOutNetwork(config, send);
  };
  const repeatingNetwork: Network = async (config, send) => {
    const earlierResponse = pollResponses.get(config.url);
    return earlierResponse
      ? { ...earlierResponse }
      : recordingNetwork(config, send);
  };
  const faults = [losingNetwork, repeatingNetwork, createRefusingNetwork(503)];
  const unreliableNetwork: Network = (config, send) =>
    choose([...faults, ...Array<Network>(6).fill(recordingNetwork)])(
      config,
      send,
    );
  const networks = [unreliableNetwork, timingOutNetwork];

  const devices: Device[] = [];
  for (let index = 0; index < 3; index += 1) {
    const adapters = createFakeAdapters({ apiUrl });
    adapters.clock.offsetMs = choose(CLOCK_SKEWS_MS);
    const { setItem } = adapters.storage;
    adapters.storage.setItem = (key, value) => {
      if (key.includes('.edit.')) {
        queuedEdits.add(describeChange(JSON.parse(value).data));
      }
      return setItem(key, value);
    };
    const device = await launchSignedInDevice(session, adapters);
    device.network = recordingNetwork;
    if (index === 0) {
      // Records that all devices start with, so that their edits conflict.
      await device.setPreference('home_zip', null);
      await device.addItem(await device.createList('Shared'), products[0]!);
      await device.synchronize();
    }
    devices.push(device);
  }

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const index = choose([0, 1, 2]);
    const device = devices[index]!;
    device.network = choose(networks);
    const event = choose(['restart', 'skew', 'duplicate', 'none', 'none']);
    if (event === 'skew') {
      device.adapters.clock.offsetMs = choose(CLOCK_SKEWS_MS);
    } else if (event === 'duplicate') {
      const { url, data } = choose(acceptedWrites).config;
      await server.put(url!, JSON.parse(data), { headers });
    }
    await makeRandomEdit(device, products, step, choose);
    await device.synchronize();
    if (event === 'restart') {
      devices[index] = await launchDevice(device.adapters, device.network);
    }
  }

  for (const device of [...devices, ...devices]) {
    device.network = recordingNetwork;
    await device.synchronize();
  }

  const acceptedChanges = acceptedWrites.map(parseChange);
  const deliveredEdits = new Set(acceptedChanges.map(describeChange));
  const expectedView = describeExpectedView(acceptedChanges);
  const deletedPaths = acceptedChanges
    .filter(({ kind, record }) => kind === 'lists' && record.deleted_at)
    .map(getRecordPath);
  expect({
    seed,
    // Only a deleted list, whose items another device edited, is a reason for a notice.
    unexpectedNotices: devices
      .flatMap(device => device.getStatus().notices)
      .filter(notice => !deletedPaths.includes(notice.id)),
    lostEdits: [...queuedEdits].filter(edit => !deliveredEdits.has(edit)),
    pendingEditCounts: devices.map(each => each.getStatus().pendingEditCount),
    views: devices.map(describeView),
  }).toEqual({
    seed,
    unexpectedNotices: [],
    lostEdits: [],
    pendingEditCounts: [0, 0, 0],
    views: [expectedView, expectedView, expectedView],
  });
}

test(
  'three devices converge on the latest accepted edit of each record',
  async () => {
    const products = await createProductSummaries(3);
    // Seeds share an account, because hashing a password takes as long as a seed.
    const session = await createAccount();

    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
      await simulateSeed(seed, session, products);
      await deleteRecords(session);
    }
  },
  SEED_COUNT * 20_000,
);

async function deleteRecords({ token }: SessionResponse) {
  const options = { headers: { Authorization: `Bearer ${token}` } };
  const time = '2999-01-01T00:00:00Z';
  for (const path of ['/lists', '/saved-searches']) {
    const { data } = await server.get<{ items: object[] }>(path, options);
    const items = data.items.map(record => ({
      ...record,
      updated_at: time,
      deleted_at: time,
    }));
    await server.put(path, { items }, options);
  }
}
