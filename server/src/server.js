import { once } from 'node:events';
import { createServer } from 'node:http';

import { runMigrations } from './database/migrate.js';
import { createStore } from './database/store.js';
import { createEntitlementVerifier } from './entitlement/verifier.js';
import { createApp } from './http/app.js';
import { createChatCompletionsClient } from './providers/chatCompletions.js';
import { createWebRiskClient } from './providers/webRisk.js';
import { startRetentionJob } from './usage/retention.js';

// Exceeds the usual 60 s idle timeout of a load balancer, so it never reuses a closing socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 8_000;
const DRAIN_POLL_INTERVAL_MS = 50;

/** Stops accepting connections and waits for the requests in flight. */
async function drainConnections(httpServer) {
  // close() does not end a keep-alive connection that becomes idle after the call.
  const pollTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(pollTimer);
  clearTimeout(timeoutTimer);
}

/**
 * Migrates the database and serves the API. `host` defaults to every interface, and `middleware`
 * runs before the API's own.
 */
export async function startServer({ config, logger, host, middleware = [] }) {
  if ((config.webRisk || config.ai) && !config.entitlementPublicKey) {
    logger.warn('Lookups are disabled, because ENTITLEMENT_PUBLIC_KEY is not set');
  }
  await runMigrations(config.databaseUrl);

  const store = createStore(config.databaseUrl);
  const app = createApp({
    config,
    logger,
    middleware,
    store,
    verifier: config.entitlementPublicKey && createEntitlementVerifier(config.entitlementPublicKey),
    webRisk: config.webRisk && createWebRiskClient(config.webRisk),
    ai: config.ai && createChatCompletionsClient(config.ai),
  });

  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(httpServer.listen(config.port, host), 'listening');
  const retentionJob = startRetentionJob(store, logger);

  async function close() {
    await Promise.all([drainConnections(httpServer), retentionJob.stop()]);
    await store.close();
  }

  return { port: httpServer.address().port, close };
}
