import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { apiUrl } from './server';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

/**
 * Starts a proxy to this worker's server, until the end of the test. `intercept` receives each
 * request's path and query; it can delay the request, or return a status to answer with instead.
 */
export async function startProxy(
  intercept: (url: string) => Promise<number | void> | number | void,
): Promise<string> {
  const proxy = createServer(async (incoming, outgoing) => {
    const status = await intercept(incoming.url!);
    if (status) {
      outgoing.writeHead(status).end();
      return;
    }
    const options = { method: incoming.method, headers: incoming.headers };
    const upstream = request(apiUrl + incoming.url, options, response => {
      outgoing.writeHead(response.statusCode!, response.headers);
      response.pipe(outgoing);
    });
    // A delayed request can be released after its client has disconnected.
    upstream.on('error', () => outgoing.destroy());
    incoming.pipe(upstream);
  });
  stopFunctions.push(() => {
    proxy.close();
    proxy.closeAllConnections();
  });
  await new Promise<void>(resolve => proxy.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}
