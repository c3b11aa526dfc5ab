import { KEYSTORE_KEYS, STORAGE_KEYS } from '@/lib/storage/keys';
import { readRecord, writeRecord } from '@/lib/storage/records';
import { hasEncryptedFiles, removeKeystoreItems } from '@/lib/storage/secrets';
import { createTaskQueue } from '@/utils/taskQueue';

export function createInstallService({ services: { crypto, files, keystore, storage } }) {
  const enqueue = createTaskQueue();

  async function readOrCreateInstallId() {
    const storedId = await readRecord(storage, STORAGE_KEYS.installId);
    if (storedId !== null) return storedId;

    const installId = crypto.createUuid();
    await writeRecord(storage, STORAGE_KEYS.installId, installId);
    return installId;
  }

  // The iOS keychain outlives an uninstall. An iOS restore also lacks the installId, but it brings
  // back the encrypted files, which still need their key and their lock.
  async function removePreviousInstallItems() {
    if (await hasEncryptedFiles(files)) return;
    await removeKeystoreItems(keystore, Object.values(KEYSTORE_KEYS));
  }

  async function initializeInstall() {
    if ((await storage.getItem(STORAGE_KEYS.installId)) !== null) return;
    // Never retried, because a later attempt would remove a PIN set by this install.
    await removePreviousInstallItems().finally(readOrCreateInstallId);
  }

  // Queued, so that concurrent first calls agree on one id.
  return {
    getInstallId: () => enqueue(readOrCreateInstallId),
    initializeInstall: () => enqueue(initializeInstall),
  };
}
