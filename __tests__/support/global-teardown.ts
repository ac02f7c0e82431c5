import type { HarnessServer } from '../../scripts/support/harness-server';

declare global {
  var harnessServers: HarnessServer[];
}

export default async function stopServers() {
  await Promise.all(globalThis.harnessServers.map(server => server.stop()));
}
