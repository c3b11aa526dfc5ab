import { createStore } from 'zustand';

import { FILE_NAMES } from '@/lib/storage/keys';
import { getVaultErrorCode } from '@/lib/vault/vaultError';
import { createVaultFile } from '@/lib/vault/vaultFile';
import { createVaultCodec } from '@/lib/vault/vaultFormat';
import { createTaskQueue } from '@/utils/taskQueue';

import { createVaultKeyService } from './vaultKey.service';

export function isResettable(status) {
  return status === 'keyLost' || status === 'damaged';
}

/**
 * Creates a store of entries, newest first, whose passwords stay encrypted in memory too.
 * `name` is a key of FILE_NAMES. `createActions` returns the actions particular to that store.
 * `status` is 'loading', 'ready' or the code of a VaultError.
 */
export function createEncryptedStore({ services, resolve }, name, createActions) {
  const { cipher, crypto, files } = services;
  const { ensureKeyRecord, readKey } = resolve(createVaultKeyService);
  const codec = createVaultCodec({ cipher, name });
  const vaultFile = createVaultFile({ codec, fileNames: FILE_NAMES[name], files });
  const enqueue = createTaskQueue();

  return createStore((set, get) => {
    async function ensureLoaded() {
      if (get().status === 'ready') return;
      try {
        set({ status: 'ready', entries: await vaultFile.readEntries(readKey) });
      } catch (error) {
        set({ status: getVaultErrorCode(error) });
        throw error;
      }
    }

    /** Resolves to the new `status`, which is how it reports a failure. */
    async function refreshStatus() {
      await ensureLoaded().catch(() => {});
      return get().status;
    }

    /** Stores the result of `getNextEntries(entries, keyRecord)`, and then publishes it. */
    function updateEntries(getNextEntries) {
      return enqueue(async () => {
        await ensureLoaded();
        const keyRecord = await ensureKeyRecord();
        const previousEntries = get().entries;
        const entries = await getNextEntries(previousEntries, keyRecord);
        if (entries === previousEntries) return;
        await vaultFile.writeEntries(keyRecord.key, entries, previousEntries);
        set({ entries });
      });
    }

    async function createEntry({ key, fingerprintSalt }, password) {
      const id = crypto.createUuid();
      return {
        id,
        ...(await codec.encryptPassword(key, id, password)),
        // Finds equal passwords without decrypting any.
        fingerprint: await crypto.hashSha256(fingerprintSalt + password),
        createdAt: new Date().toISOString(),
      };
    }

    async function resetStore() {
      // Data that has become readable since the reset was offered is kept.
      if (isResettable(await refreshStatus())) await vaultFile.removeCopies();
      await ensureLoaded();
    }

    return {
      status: 'loading',
      entries: [],
      load: () => enqueue(refreshStatus),
      resetStore: () => enqueue(resetStore),
      decryptPassword: async (entry) => codec.decryptPassword(await readKey(), entry),
      removeEntry: (entryId) =>
        updateEntries((entries) => entries.filter((entry) => entry.id !== entryId)),
      ...createActions({ createEntry, updateEntries }),
    };
  });
}
