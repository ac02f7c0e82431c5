import { startHarnessServer } from '../../scripts/support/harness-server';

/** Starts one server for each Jest worker, so that parallel tests never share a database. */
export default async function startServers(config: { maxWorkers: number }) {
  const servers = await Promise.all(
    Array.from({ length: config.maxWorkers }, startHarnessServer),
  );
  globalThis.harnessServers = servers;
  process.env.HARNESS_URLS = servers.map(server => server.url).join(' ');
}
