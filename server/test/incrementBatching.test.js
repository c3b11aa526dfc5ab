import { randomUUID } from 'node:crypto';

import { createIncrementBatcher } from '../src/database/incrementBatcher.js';
import { createStore } from '../src/database/store.js';
import { setUpBackend } from './support/testBackend.js';

const DAY = '2099-01-01';
const NEXT_DAY = '2099-01-02';

const backend = setUpBackend();
let store;

beforeAll(() => {
  store = createStore(backend.databaseUrl);
});

afterAll(() => store.close());

function createInstallIds(installCount) {
  return Array.from({ length: installCount }, () => randomUUID());
}

function incrementConcurrently(installIds, limit) {
  return Promise.all(installIds.map((installId) => store.incrementUsage(installId, DAY, limit)));
}

test('concurrent increments for different installs share one statement', async () => {
  const batches = [];
  const incrementUsage = createIncrementBatcher(async (installIds) => {
    batches.push(installIds);
    return new Map();
  });

  await Promise.all([incrementUsage('a', DAY, 10), incrementUsage('b', DAY, 10)]);

  expect(batches).toEqual([['a', 'b']]);
});

test('each install in a batch gets its own count or refusal', async () => {
  const [atLimitId, countedId, newId] = createInstallIds(3);
  await incrementConcurrently([atLimitId, atLimitId, countedId], 2);

  expect(await incrementConcurrently([atLimitId, countedId, newId], 2)).toEqual([null, 2, 1]);
});

test('concurrent increments for one install each count, up to the limit', async () => {
  const counts = await incrementConcurrently(Array(5).fill(randomUUID()), 3);

  expect(counts.sort()).toEqual([1, 2, 3, null, null]);
});

test('concurrent increments keep their own limits', async () => {
  const [freeId, premiumId] = createInstallIds(2);
  await incrementConcurrently([freeId, premiumId], 1);

  const counts = await Promise.all([
    store.incrementUsage(freeId, DAY, 1),
    store.incrementUsage(premiumId, DAY, 2),
  ]);

  expect(counts).toEqual([null, 2]);
});

test('concurrent increments keep their own days', async () => {
  const [firstId, secondId] = createInstallIds(2);
  await incrementConcurrently([firstId, secondId], 10);

  const counts = await Promise.all([
    store.incrementUsage(firstId, DAY, 10),
    store.incrementUsage(secondId, NEXT_DAY, 10),
  ]);

  expect(counts).toEqual([2, 1]);
});

test('batches that list the same installs in opposite orders do not deadlock', async () => {
  const installIds = createInstallIds(500);
  const batches = Array(5).fill([installIds, installIds.toReversed()]).flat();

  await incrementConcurrently(batches.flat(), 100);

  expect(await backend.getUsageCount(installIds[0])).toBe(batches.length);
});
