import cors from 'cors';

import { loadConfig } from '../../server/src/config.js';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { ENTITLEMENT_PUBLIC_PEM } from '../keys/entitlementKey.js';
import { startChatCompletionsStub } from './chatCompletionsStub.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './database.js';
import { LOOPBACK_HOST } from './startHttpServer.js';
import { startWebRiskStub } from './webRiskStub.js';

// The test key is public, so any other website could spend a developer's real provider quota.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const PROVIDERS = [
  {
    name: 'webRisk',
    realServiceSetting: 'WEB_RISK_API_KEY',
    startStub: startWebRiskStub,
    getStubSettings: (url) => ({ WEB_RISK_BASE_URL: url, WEB_RISK_API_KEY: 'stand-in' }),
  },
  {
    name: 'ai',
    realServiceSetting: 'AI_BASE_URL',
    startStub: startChatCompletionsStub,
    getStubSettings: (url) => ({ AI_BASE_URL: `${url}/v1`, AI_MODEL: 'stand-in' }),
  },
];

/** Returns the providers that `environment` does not point at a real service. */
export function getStandInProviders(environment) {
  return PROVIDERS.filter(({ realServiceSetting }) => !environment[realServiceSetting]);
}

/**
 * Starts the real server with CORS, the test public key and provider stand-ins. `environment`
 * holds server settings; a provider that it configures gets no stand-in.
 */
export async function startDevServer({
  port = 0,
  host = LOOPBACK_HOST,
  databaseUrl = DEFAULT_DATABASE_URL,
  environment = {},
  logLevel = 'warn',
} = {}) {
  await createDatabaseIfMissing(databaseUrl);

  const settings = {
    ...environment,
    DATABASE_URL: databaseUrl,
    PORT: port,
    ENTITLEMENT_PUBLIC_KEY: ENTITLEMENT_PUBLIC_PEM,
  };
  const services = [];

  async function close() {
    for (const service of services.toReversed()) await service.close();
  }

  try {
    for (const provider of getStandInProviders(environment)) {
      const stub = await provider.startStub();
      services.push(stub);
      Object.assign(settings, provider.getStubSettings(stub.url));
    }
    const server = await startServer({
      config: loadConfig(settings),
      logger: createLogger({ level: logLevel }),
      host,
      middleware: [cors({ origin: LOOPBACK_ORIGIN })],
    });
    services.push(server);
    return { url: `http://${host}:${server.port}`, close };
  } catch (error) {
    await close();
    throw error;
  }
}
