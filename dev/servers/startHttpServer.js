import { once } from 'node:events';
import { createServer } from 'node:http';

export const LOOPBACK_HOST = '127.0.0.1';

/** Serves `requestListener`. Port 0 selects a free port. `close` drops open connections. */
export async function startHttpServer(requestListener, { port = 0, host = LOOPBACK_HOST } = {}) {
  const server = createServer(requestListener).listen(port, host);
  await once(server, 'listening');

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { url: `http://${host}:${server.address().port}`, close };
}
