import { STORAGE_KEYS } from '@/lib/storage/keys';
import { readRecord, writeRecord } from '@/lib/storage/records';
import { createTaskQueue } from '@/utils/taskQueue';

export function createInstallService({ services: { crypto, storage } }) {
  const enqueue = createTaskQueue();

  async function readOrCreateInstallId() {
    const storedId = await readRecord(storage, STORAGE_KEYS.installId);
    if (storedId !== null) return storedId;

    const installId = crypto.createUuid();
    await writeRecord(storage, STORAGE_KEYS.installId, installId);
    return installId;
  }

  // Queued, so that concurrent first calls agree on one id.
  return { getInstallId: () => enqueue(readOrCreateInstallId) };
}
