import { createPasswordHistoryStore } from '@/features/generator/passwordHistory.store';
import { createContainer } from '@/lib/container';

import { resolvePremiumHistory } from '../../support/passwordHistory';
import {
  createServicesWithVault,
  createVaultServices,
  decryptEntries,
  getStoredData,
  readEntriesAfterRestart,
  SAMPLE_ENTRIES,
} from '../../support/vaultServices';

async function recordPasswords(services, passwords, expiresAt) {
  const store = resolvePremiumHistory(createContainer(services), expiresAt);
  await Promise.all(passwords.map(store.getState().recordPassword));
  return store.getState();
}

async function readPasswordsOnFreePlan(services) {
  const store = createContainer(services).resolve(createPasswordHistoryStore);
  await store.getState().load();
  return (await decryptEntries(store)).map((entry) => entry.password);
}

test('the free plan stores nothing', async () => {
  const container = createContainer(createVaultServices());
  await container.resolve(createPasswordHistoryStore).getState().recordPassword('first');
  expect(getStoredData(container.services)).toEqual({});
});

test('a password is recorded once, newest first', async () => {
  const services = createVaultServices();
  await recordPasswords(services, ['first', 'second', 'second', 'first']);
  expect(await readPasswordsOnFreePlan(services)).toEqual(['second', 'first']);
});

test('only the newest 200 are kept', async () => {
  const services = createVaultServices();
  const passwords = Array.from({ length: 203 }, (_, index) => `password-${index}`);
  await recordPasswords(services, passwords);
  expect(await readPasswordsOnFreePlan(services)).toEqual(passwords.slice(3).reverse());
});

test('an expired plan keeps its history and stops recording', async () => {
  const services = createVaultServices();
  await recordPasswords(services, ['before']);
  await recordPasswords(services, ['after'], '2020-01-01T00:00:00Z');
  expect(await readPasswordsOnFreePlan(services)).toEqual(['before']);
});

test('one entry can be removed', async () => {
  const services = createVaultServices();
  const { entries, removeEntry } = await recordPasswords(services, ['first', 'second']);
  await removeEntry(entries[0].id);
  expect(await readPasswordsOnFreePlan(services)).toEqual(['first']);
});

test('clearing empties the history and not the vault', async () => {
  const services = await createServicesWithVault();
  await (await recordPasswords(services, ['first'])).clearEntries();
  expect(await readPasswordsOnFreePlan(services)).toEqual([]);
  expect(await readEntriesAfterRestart(services)).toEqual(SAMPLE_ENTRIES);
});
