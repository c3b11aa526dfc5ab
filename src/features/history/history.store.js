import { createStore } from 'zustand';

import { STORAGE_KEYS } from '@/lib/storage/keys';
import { listRecordKeys, parseRecord, removeRecords, serializeRecord } from '@/lib/storage/records';
import { createTaskQueue } from '@/utils/taskQueue';

export const MAX_HISTORY_COUNT = 1000;
// Android caps all of AsyncStorage at 6 MB.
export const MAX_HISTORY_BYTES = 4_000_000;

const textEncoder = new TextEncoder();

const getStorageKey = (recordId) => STORAGE_KEYS.historyPrefix + recordId;

function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}

function parseRecordOrNull(text) {
  try {
    return parseRecord(text);
  } catch {
    return null;
  }
}

export function createHistoryStore({ services: { storage } }) {
  const enqueue = createTaskQueue();
  const byteCounts = new WeakMap();

  function getByteCount(record) {
    if (!byteCounts.has(record)) {
      byteCounts.set(record, textEncoder.encode(serializeRecord(record)).length);
    }
    return byteCounts.get(record);
  }

  /** Returns how many of `records` fit within both limits beside `newRecord`. */
  function countRetained(records, newRecord) {
    let totalBytes = getByteCount(newRecord);
    const overflowIndex = records.findIndex((record, index) => {
      totalBytes += getByteCount(record);
      return index + 1 >= MAX_HISTORY_COUNT || totalBytes > MAX_HISTORY_BYTES;
    });
    return overflowIndex === -1 ? records.length : overflowIndex;
  }

  return createStore((set, get) => {
    async function ensureLoaded() {
      if (get().status === 'ready') return;
      const keys = await listRecordKeys(storage, STORAGE_KEYS.historyPrefix);
      const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
      // A damaged row, or one from a newer release, stays in storage and is reported as a count.
      const records = rows.map(([, text]) => parseRecordOrNull(text)).filter(Boolean);
      records.sort(compareNewestFirst);
      set({ status: 'ready', records, unreadableCount: rows.length - records.length });
    }

    async function addRecord(newRecord) {
      await ensureLoaded();
      const { records } = get();
      const retainedCount = countRetained(records, newRecord);
      await storage.setItem(getStorageKey(newRecord.id), serializeRecord(newRecord));
      set({ records: [newRecord, ...records.slice(0, retainedCount)].sort(compareNewestFirst) });
      await removeRecords(
        storage,
        records.slice(retainedCount).map((record) => getStorageKey(record.id)),
      );
    }

    async function removeRecord(recordId) {
      await storage.removeItem(getStorageKey(recordId));
      set({ records: get().records.filter((record) => record.id !== recordId) });
    }

    async function clearRecords() {
      await removeRecords(storage, await listRecordKeys(storage, STORAGE_KEYS.historyPrefix));
      set({ records: [], unreadableCount: 0 });
    }

    return {
      status: 'loading',
      records: [],
      unreadableCount: 0,
      load: () => enqueue(ensureLoaded).catch(() => set({ status: 'error' })),
      addRecord: (record) => enqueue(() => addRecord(record)),
      removeRecord: (recordId) => enqueue(() => removeRecord(recordId)),
      clearRecords: () => enqueue(clearRecords),
    };
  });
}
