import supertest from 'supertest';

import { createTemporaryDatabase, runQuery } from '../../dev/servers/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { startFakeProvider } from './support/fakeProvider.js';
import { createInstall, createPremiumInstall } from './support/install.js';
import { startServerProcess } from './support/serverProcess.js';
import { createTestSettings } from './support/testBackend.js';
import { waitUntil } from './support/waitUntil.js';

let database;
let provider;
let settings;
let startAttempts;

function startProcesses(processCount) {
  const attempts = Array.from({ length: processCount }, () => startServerProcess(settings));
  startAttempts.push(...attempts);
  return Promise.all(attempts);
}

async function isRefusingConnections(serverUrl) {
  try {
    await supertest(serverUrl).get('/health');
    return false;
  } catch (error) {
    return error.code === 'ECONNREFUSED';
  }
}

beforeEach(async () => {
  database = await createTemporaryDatabase();
  provider = await startFakeProvider();
  settings = createTestSettings(database.url, provider.url);
  startAttempts = [];
});

afterEach(async () => {
  const results = await Promise.allSettled(startAttempts);
  await Promise.all(results.map(({ value: server }) => server?.stop()));
  await provider.close();
  await database.drop();
});

test('500 concurrent calls for one install across two processes admit exactly 100', async () => {
  delete settings.RATE_LIMIT_PER_MINUTE;
  const [firstServer, secondServer] = await startProcesses(2);
  const firstClient = await createPremiumInstall(firstServer.url);
  const clients = [firstClient, createInstall(secondServer.url, firstClient)];

  const responses = await Promise.all(
    Array.from({ length: 500 }, (_, index) => clients[index % 2].post('/threat/url')),
  );

  const statuses = responses.map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(100).fill(200), ...Array(400).fill(429)]);
  expect(provider.requests).toHaveLength(100);
});

test('processes that start together on an empty database migrate it once', async () => {
  await startProcesses(4);

  const rows = await runQuery(database.url, 'SELECT name FROM schema_migrations');
  expect(rows).toEqual([{ name: '001-create-tables' }]);
});

test('counts survive a restart', async () => {
  const [firstServer] = await startProcesses(1);
  const install = createInstall(firstServer.url);
  await install.post('/usage');
  await firstServer.stop();

  const [secondServer] = await startProcesses(1);

  await createInstall(secondServer.url, install).post('/usage').expect({ count: 2, limit: 10 });
});

test('the server runs without provider settings or a public key', async () => {
  settings = { DATABASE_URL: database.url, PORT: '0' };

  const [server] = await startProcesses(1);

  await createInstall(server.url).post('/usage').expect(200);
});

test('SIGTERM lets a request in flight complete', async () => {
  const [server] = await startProcesses(1);
  const install = await createPremiumInstall(server.url);
  provider.setHandler(async (request, response) => {
    server.stop();
    await waitUntil(() => isRefusingConnections(server.url));
    response.json({});
  });

  await install.post('/threat/url').expect(200);
});

test('SIGTERM results in exit code 0', async () => {
  const [server] = await startProcesses(1);

  expect(await server.stop()).toBe(0);
});

test('startup fails with the name of a missing setting', async () => {
  settings = { PORT: '0' };

  await expect(startProcesses(1)).rejects.toThrow(/Exit code 1: .*DATABASE_URL is required/);
});

test('startup fails without logging the password when the database is unreachable', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.setMode('reset');
  settings.DATABASE_URL = Object.assign(new URL(proxy.url), { password: 'zq7secret' }).href;

  const { message } = await startProcesses(1).catch((error) => error);
  await proxy.close();

  expect(message).toMatch(/Exit code 1: .*Startup failed/);
  expect(message).not.toContain('zq7secret');
});
