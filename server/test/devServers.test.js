import supertest from 'supertest';

import { startBackendStub } from '../../dev/servers/backendStub.js';
import { createTemporaryDatabase } from '../../dev/servers/database.js';
import { startDevServer } from '../../dev/servers/devServer.js';
import { SAFE_ANALYSIS, startFakeProvider } from './support/fakeProvider.js';
import { createInstall, createPremiumInstall } from './support/install.js';

const servers = {};
let database;

beforeAll(async () => {
  // Dropped first, so that startDevServer has to create it.
  database = await createTemporaryDatabase();
  await database.drop();
  servers.devServer = await startDevServer({ databaseUrl: database.url });
  servers.backendStub = await startBackendStub();
});

afterAll(async () => {
  await Promise.all(Object.values(servers).map((server) => server.close()));
  await database.drop();
});

// The same tests run against both, which keeps the stub faithful to the real server.
describe.each(['devServer', 'backendStub'])('%s', (serverName) => {
  let install;

  beforeEach(async () => {
    install = await createPremiumInstall(servers[serverName].url);
  });

  test.each([
    ['malware', ['MALWARE']],
    ['phishing', ['SOCIAL_ENGINEERING']],
    ['unwanted', ['UNWANTED_SOFTWARE']],
    ['social_engineering_extended_coverage', []],
  ])("reports Google's %s test URL as %j", async (page, threatTypes) => {
    await install
      .post('/threat/url', { url: `http://testsafebrowsing.appspot.com/s/${page}.html` })
      .expect(200, { match: threatTypes.length > 0, threatTypes });
  });

  test('names the stand-in in AI reasons', async () => {
    await install.post('/ai/sms', { text: 'You won a prize' }).expect(200, {
      verdict: 'suspicious',
      score: 35,
      reasons: ['Stand-in AI: the message promises a reward.'],
    });
  });

  test('finds keywords after a bracket or a line break', async () => {
    const response = await install.post('/ai/sms', { text: '[Urgent]\nPay here' });

    expect(response.body.reasons).toHaveLength(2);
  });

  test('rejects a lookup without a token', async () => {
    const response = await install.post('/threat/url').unset('Authorization').expect(401);

    expect(response.body.error.code).toBe('invalid_entitlement');
  });

  test('restarts the count after a deletion', async () => {
    await install.post('/usage');

    await install.post('/deletion').expect(200, { status: 'done' });

    await install.post('/usage').expect(200, { count: 1, limit: 100 });
  });

  test("allows the app's headers from a browser", async () => {
    await supertest(servers[serverName].url)
      .options('/threat/url')
      .set('Origin', 'http://localhost:8081')
      .set('Access-Control-Request-Headers', 'authorization,x-install-id')
      .expect('Access-Control-Allow-Origin', 'http://localhost:8081')
      .expect('Access-Control-Allow-Headers', 'authorization,x-install-id');
  });
});

test('provider settings replace the stand-in of the dev server', async () => {
  servers.provider = await startFakeProvider();
  servers.configuredServer = await startDevServer({
    databaseUrl: database.url,
    environment: { AI_BASE_URL: `${servers.provider.url}/v1`, AI_MODEL: 'test-model' },
  });
  const install = await createPremiumInstall(servers.configuredServer.url);

  await install.post('/ai/sms').expect(200, SAFE_ANALYSIS);
});

describe('backendStub switches', () => {
  async function createInstallWithSwitches(switches) {
    const install = createInstall(servers.backendStub.url);
    await supertest(servers.backendStub.url).put(`/switches/${install.id}`).send(switches);
    return install;
  }

  test('status 429 has the daily limit body', async () => {
    const install = await createInstallWithSwitches({ status: 429 });

    const response = await install.post('/usage').expect(429);

    expect(response.body).toMatchObject({ error: { code: 'daily_limit' }, limit: 10 });
  });

  test('delayMs delays the response', async () => {
    const install = await createInstallWithSwitches({ delayMs: 5_000 });

    await expect(install.post('/usage').timeout(200)).rejects.toThrow('Timeout');
  });

  test('paths limits the routes that fail', async () => {
    const install = await createInstallWithSwitches({ status: 500, paths: ['/deletion'] });

    await install.post('/deletion').expect(500);
    await install.post('/usage').expect(200);
  });

  test('do not affect another install', async () => {
    await createInstallWithSwitches({ status: 500 });

    await createInstall(servers.backendStub.url).post('/usage').expect(200);
  });
});
