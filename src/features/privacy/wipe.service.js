import { KEYSTORE_KEYS, STORAGE_KEY_PREFIX, STORAGE_KEYS } from '@/lib/storage/keys';
import { listRecordKeys, removeRecords, writeRecord } from '@/lib/storage/records';
import { removeEncryptedFiles, removeKeystoreItems } from '@/lib/storage/secrets';

const LAST_REMOVED_KEYS = [
  KEYSTORE_KEYS.lockSettings,
  STORAGE_KEYS.lockEnabled,
  STORAGE_KEYS.wipeMarker,
];

function isDataKey(key) {
  return !LAST_REMOVED_KEYS.includes(key);
}

async function removeStorageData(storage) {
  const keys = await listRecordKeys(storage, STORAGE_KEY_PREFIX);
  await removeRecords(storage, keys.filter(isDataKey));
}

export function writeWipeMarker({ storage }) {
  return writeRecord(storage, STORAGE_KEYS.wipeMarker, true);
}

export async function hasWipeMarker({ storage }) {
  return (await storage.getItem(STORAGE_KEYS.wipeMarker)) !== null;
}

/** Removes the data, then the lock that guards it, then the marker. It is safe to repeat. */
export async function removeLocalData({ files, keystore, storage }) {
  await removeKeystoreItems(keystore, Object.values(KEYSTORE_KEYS).filter(isDataKey));
  await removeEncryptedFiles(files);
  await files.clearImageCache();
  await removeStorageData(storage);

  await removeKeystoreItems(keystore, [KEYSTORE_KEYS.lockSettings]);
  await storage.removeItem(STORAGE_KEYS.lockEnabled);
  await storage.removeItem(STORAGE_KEYS.wipeMarker);
}
