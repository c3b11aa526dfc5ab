import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../servers/startHttpServer.js';

async function canListen(port, host) {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

// On macOS and Windows, a listener on one of these addresses does not block the other.
async function isPortFree(port) {
  return (await canListen(port, LOOPBACK_HOST)) && (await canListen(port));
}

/** Returns the port in the environment variable `name`, or the first free one from `defaultPort`. */
export async function selectPort(name, defaultPort) {
  if (process.env[name]) {
    const port = Number(process.env[name]);
    if (!Number.isInteger(port) || port < 1) throw new Error(`${name} must be a port number.`);
    if (!(await isPortFree(port))) throw new Error(`${name}=${port} is already in use.`);
    return port;
  }
  let port = defaultPort;
  while (!(await isPortFree(port))) port += 1;
  return port;
}
