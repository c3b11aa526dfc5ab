import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { LOOPBACK_HOST } from '../../../dev/servers/startHttpServer.js';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Starts a TCP proxy to PostgreSQL. Its mode is "forward", "reset" (connections are closed at
 * once) or "discard" (connections stay open and no data passes).
 */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let mode = 'forward';

  function relayData(source, destination) {
    sockets.add(source);
    source.on('data', (data) => {
      if (mode === 'forward') destination.write(data);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function setMode(newMode) {
    mode = newMode;
    if (mode === 'reset') sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((clientSocket) => {
    if (mode === 'reset') {
      clientSocket.resetAndDestroy();
      return;
    }
    const databaseSocket = connect(port || DEFAULT_POSTGRES_PORT, hostname);
    relayData(clientSocket, databaseSocket);
    relayData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  async function close() {
    setMode('reset');
    await once(server.close(), 'close');
  }

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${server.address().port}`;
  return { url: proxyUrl.href, setMode, close };
}
