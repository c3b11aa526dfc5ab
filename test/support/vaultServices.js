import { Buffer } from 'node:buffer';
import { getRandomValues, webcrypto } from 'node:crypto';

import { createVaultStore } from '@/features/vault/vault.store';
import { createContainer } from '@/lib/container';
import { createAesGcmCipher } from '@/lib/vault/aesGcm';

import { createTestServices } from './testServices';

export const SAMPLE_ENTRIES = [
  { label: 'Bank', password: 'bank-password' },
  { label: 'Mail', password: 'mail-password' },
];

export function createVaultServices(overrides) {
  const cipher = createAesGcmCipher({
    subtle: webcrypto.subtle,
    getRandomValues,
    toBytes: (text, encoding) => Buffer.from(text, encoding),
    toText: (buffer, encoding) => Buffer.from(buffer).toString(encoding),
  });
  return createTestServices({ cipher, ...overrides });
}

/** Opens the vault in a new container, as a launch does. */
export async function openVault(services) {
  const store = createContainer(services).resolve(createVaultStore);
  await store.getState().load();
  return store;
}

/** Returns services whose vault lists `entries` in the given order. */
export async function createServicesWithVault(entries = SAMPLE_ENTRIES) {
  const services = createVaultServices();
  const store = await openVault(services);
  for (const entry of entries.toReversed()) await store.getState().addEntry(entry);
  return services;
}

export function decryptEntries(store) {
  const { decryptPassword, entries } = store.getState();
  return Promise.all(
    entries.map(async (entry) => ({ label: entry.label, password: await decryptPassword(entry) })),
  );
}

export async function readEntriesAfterRestart(services) {
  return decryptEntries(await openVault(services));
}

export function getStoredData({ files, keystore, storage }) {
  return Object.fromEntries([...files.items, ...keystore.items, ...storage.items]);
}
