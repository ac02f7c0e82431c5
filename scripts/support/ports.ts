import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Binds loopback `port`, releases it and returns its number. Port 0 selects a free one. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export function isPortFree(port: number): Promise<boolean> {
  return probePort(port).then(
    () => true,
    () => false,
  );
}
