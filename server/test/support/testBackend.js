import { ENTITLEMENT_PUBLIC_PEM } from '../../../dev/keys/entitlementKey.js';
import { createTemporaryDatabase, runQuery } from '../../../dev/servers/database.js';
import { LOOPBACK_HOST } from '../../../dev/servers/startHttpServer.js';
import { loadConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { startFakeProvider } from './fakeProvider.js';

export const WEB_RISK_API_KEY = 'web-risk-secret-key';
export const AI_API_KEY = 'ai-secret-key';

const UTC_TODAY_SQL = "(now() AT TIME ZONE 'UTC')::date";

export function createTestSettings(databaseUrl, providerUrl) {
  return {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    ENTITLEMENT_PUBLIC_KEY: ENTITLEMENT_PUBLIC_PEM,
    WEB_RISK_BASE_URL: providerUrl,
    WEB_RISK_API_KEY,
    AI_BASE_URL: `${providerUrl}/v1`,
    AI_MODEL: 'test-model',
    AI_API_KEY,
    RATE_LIMIT_PER_MINUTE: '10000000',
  };
}

/**
 * Registers Jest hooks that run a server on a temporary database and a fake provider. The returned
 * object's `url`, `databaseUrl` and `provider` are set in beforeAll.
 */
export function setUpBackend() {
  const servers = [];
  const logLines = [];
  let database;

  /** Starts a server on the same database, with `settings` overriding the test defaults. */
  async function startInstance(settings) {
    const server = await startServer({
      config: loadConfig({
        ...createTestSettings(database.url, backend.provider.url),
        ...settings,
      }),
      logger: createLogger({ destination: { write: (line) => logLines.push(line) } }),
      host: LOOPBACK_HOST,
    });
    servers.push(server);
    return `http://${LOOPBACK_HOST}:${server.port}`;
  }

  function query(sql, values) {
    return runQuery(database.url, sql, values);
  }

  function insertUsage(installId, count, ageInDays = 0) {
    const sql = `INSERT INTO usage_rows VALUES ($1, ${UTC_TODAY_SQL} - $2::int, $3)`;
    return query(sql, [installId, ageInDays, count]);
  }

  /** Returns the install's total over all days. */
  async function getUsageCount(installId) {
    const rows = await query('SELECT count FROM usage_rows WHERE install_id = $1', [installId]);
    return rows.reduce((total, row) => total + row.count, 0);
  }

  const backend = { logLines, startInstance, query, insertUsage, getUsageCount };

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    backend.databaseUrl = database.url;
    backend.provider = await startFakeProvider();
    backend.url = await startInstance();
  });

  beforeEach(() => {
    backend.provider.reset();
    logLines.length = 0;
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await backend.provider.close();
    await database.drop();
  });

  return backend;
}
