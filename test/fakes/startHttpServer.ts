import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface FakeServer {
  url: string;
  close(): Promise<void>;
}

/** Serves `listener` on `host`. A `port` of 0 selects a free port. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host = '127.0.0.1',
): Promise<FakeServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
