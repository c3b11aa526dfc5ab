const RECORD_VERSION = 1;

export function serializeRecord(data) {
  return JSON.stringify({ version: RECORD_VERSION, data });
}

/** Throws if `text` is malformed or has an unsupported version. */
export function parseRecord(text) {
  const { version, data } = JSON.parse(text);
  if (version !== RECORD_VERSION) {
    throw new Error(`Unsupported record version ${version}; expected ${RECORD_VERSION}`);
  }
  return data;
}

/** Reads from `services.storage` or `services.keystore`. Returns null only if `key` is absent. */
export async function readRecord(store, key) {
  const text = await store.getItem(key);
  return text === null ? null : parseRecord(text);
}

export function writeRecord(store, key, data) {
  return store.setItem(key, serializeRecord(data));
}

export async function listRecordKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeRecords(storage, keys) {
  // AsyncStorage rejects an empty list.
  if (keys.length > 0) await storage.multiRemove(keys);
}
