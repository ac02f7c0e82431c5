import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import { createFakeAdapters, type FakeAdapters } from '../../dev/fakes';
import type { ProductSummary, SessionResponse } from '../../src/api';
import { createSessionStorage } from '../../src/services/session.service';
import { selectRecords } from '../../src/services/sync/partitions';
import {
  createDependencies,
  hydrateStores,
} from '../../src/stores/dependencies';
import { createProduct } from '../support/catalog';
import { apiUrl, server } from '../support/server';

type RequestConfig = Parameters<AxiosAdapter>[0];

/** Stands between the app and the real server, which `send` reaches. */
export type Network = (
  config: RequestConfig,
  send: AxiosAdapter,
) => ReturnType<AxiosAdapter>;

export const workingNetwork: Network = (config, send) => send(config);

export const timingOutNetwork: Network = async config => {
  throw new AxiosError('Timed out', AxiosError.ETIMEDOUT, config);
};

/** Answers each PUT with `status` without delivering it. */
export function createRefusingNetwork(status: number): Network {
  return async (config, send) => {
    if (config.method !== 'put') {
      return send(config);
    }
    const data = { code: 'refused' };
    const response = { status, statusText: '', data, headers: {}, config };
    throw new AxiosError('Refused', undefined, config, null, response);
  };
}

/** Launches the app's stores without screens or timers. Reuse `adapters` for a restart. */
export async function launchDevice(
  adapters: FakeAdapters = createFakeAdapters({ apiUrl }),
  network: Network = workingNetwork,
) {
  const dependencies = createDependencies(adapters);
  const { stores, apiClient } = dependencies;
  const getPartitions = () => stores.sync.getState().partitions;
  const device = {
    ...stores.listActions,
    ...stores.savedSearchActions,
    ...stores.preferenceActions,
    adapters,
    dependencies,
    network,
    getPartitions,
    getSession: stores.session.getState,
    getStatus: stores.sync.getState,
    getLists: () => selectRecords(getPartitions(), 'lists'),
    getItems: (listId: string) =>
      selectRecords(getPartitions(), 'list_items', listId),
    synchronize: stores.syncService.synchronize,
    /** Also lets a cycle that is running on the previous network finish. */
    async setNetwork(nextNetwork: Network) {
      await device.synchronize();
      device.network = nextNetwork;
    },
  };
  const send = getAdapter(apiClient.instance.defaults.adapter);
  apiClient.instance.interceptors.request.use(config => {
    config.adapter = request => device.network(request, send);
    return config;
  });
  await hydrateStores(stores);
  return device;
}

export type Device = Awaited<ReturnType<typeof launchDevice>>;

export function getListNames(device: Device): string[] {
  return device.getLists().map(list => list.name);
}

export async function launchSignedInDevice(
  session: SessionResponse,
  adapters = createFakeAdapters({ apiUrl }),
): Promise<Device> {
  await createSessionStorage(adapters).saveSession(session);
  const device = await launchDevice(adapters);
  await device.synchronize();
  return device;
}

export async function createProductSummaries(
  count: number,
): Promise<ProductSummary[]> {
  const product_ids = [];
  for (let index = 0; index < count; index += 1) {
    product_ids.push(
      (await createProduct({ title: `Cable ${index}`, offers: [] })).id,
    );
  }
  return (await server.post('/products/summaries', { product_ids })).data.items;
}
