import { createHistoryStore } from '@/features/history/history.store';
import { createContainer } from '@/lib/container';

import { createTestServices } from '../../support/testServices';

function createRecord(index, input = 'example.org') {
  return { id: `id-${index}`, input, createdAt: new Date(index * 1000).toISOString() };
}

async function loadHistory(services) {
  const store = createContainer(services).resolve(createHistoryStore);
  await store.getState().load();
  return store.getState();
}

async function addRecords(services, recordCount, input) {
  const { addRecord } = await loadHistory(services);
  await Promise.all(
    Array.from({ length: recordCount }, (_, index) => addRecord(createRecord(index, input))),
  );
}

let services;
beforeEach(() => {
  services = createTestServices();
});

test('only the newest 1,000 records are stored', async () => {
  await addRecords(services, 1002);
  const { records } = await loadHistory(services);

  expect(records).toHaveLength(1000);
  expect([records[0].id, records.at(-1).id]).toEqual(['id-1001', 'id-2']);
});

test('stored records stay within 4 MB of UTF-8', async () => {
  await addRecords(services, 800, '界'.repeat(2000));
  const byteCount = Buffer.byteLength([...services.storage.items.values()].join(''));

  expect(byteCount).toBeLessThanOrEqual(4_000_000);
  expect(byteCount).toBeGreaterThan(3_990_000);
});

test.each([
  ['damaged', '{"version":1,"da'],
  ['newer-version', '{"version":2,"data":{}}'],
])('a %s row is reported and left in storage', async (name, text) => {
  services.storage.items.set('hookless.history.other', text);
  await addRecords(services, 1);

  expect(await loadHistory(services)).toMatchObject({
    records: [{ id: 'id-0' }],
    unreadableCount: 1,
  });
  expect(services.storage.items.get('hookless.history.other')).toBe(text);
});

test('a read error is not reported as an empty history', async () => {
  services.storage.getAllKeys = () => Promise.reject(new Error('EIO'));

  expect((await loadHistory(services)).status).toBe('error');
});

test('clearing removes history rows only', async () => {
  services.storage.items.set('hookless.usage', 'unrelated');
  await addRecords(services, 3);
  await (await loadHistory(services)).clearRecords();

  expect([...services.storage.items.keys()]).toEqual(['hookless.usage']);
});
