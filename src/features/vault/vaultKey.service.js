import { FILE_NAMES, KEYSTORE_KEYS } from '@/lib/storage/keys';
import { readRecord, writeRecord } from '@/lib/storage/records';
import { hasEncryptedFiles } from '@/lib/storage/secrets';
import { VaultError } from '@/lib/vault/vaultError';
import { createTaskQueue } from '@/utils/taskQueue';

/** Owns the `{ key, fingerprintSalt }` record that the vault and password history share. */
export function createVaultKeyService({ services: { cipher, crypto, files, keystore } }) {
  // Queued, so that concurrent first saves agree on one key.
  const enqueue = createTaskQueue();
  let keyRecord = null;

  async function readKeyRecord() {
    keyRecord ??= await readRecord(keystore, KEYSTORE_KEYS.vaultKey);
    return keyRecord;
  }

  async function createKeyRecord() {
    if (await hasEncryptedFiles(files, FILE_NAMES.vault)) throw new VaultError('keyLost');
    await writeRecord(keystore, KEYSTORE_KEYS.vaultKey, {
      key: await cipher.createKey(),
      fingerprintSalt: crypto.createUuid(),
    });
    // Nothing is encrypted with a key until the keystore has returned it.
    if ((await readKeyRecord()) === null) throw new VaultError('unavailable');
    return keyRecord;
  }

  return {
    /** Resolves to null only if the keystore has no key; a keystore error rejects. */
    readKey: async () => (await enqueue(readKeyRecord))?.key ?? null,
    ensureKeyRecord: () => enqueue(async () => (await readKeyRecord()) ?? createKeyRecord()),
  };
}
