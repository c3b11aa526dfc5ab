import { createHash, getRandomValues, randomUUID } from 'node:crypto';

import { createUnavailableBilling } from '@/services/billing';

/** An in-memory AsyncStorage or keystore. `items` exposes its contents. */
function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

function createMemoryFiles() {
  const { items, getItem, setItem, removeItem } = createMemoryStorage();
  const cachedImages = new Set();
  return {
    items,
    cachedImages,
    readText: getItem,
    writeText: setItem,
    removeFile: removeItem,
    hasFile: async (fileName) => items.has(fileName),
    clearImageCache: async () => cachedImages.clear(),
  };
}

function createControlledAppState() {
  const listeners = new Set();
  let currentState = 'active';
  return {
    getState: () => currentState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(state) {
      currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
}

/** Services for Node. Reusing them in a second container simulates an app restart. */
export function createTestServices(overrides = {}) {
  return {
    appState: createControlledAppState(),
    createBilling: createUnavailableBilling,
    crypto: {
      createUuid: randomUUID,
      getRandomValues,
      hashSha1: async (text) => createHash('sha1').update(text).digest('hex'),
      hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    endpoints: { apiUrl: null, breachApiUrl: null },
    extraSettingsSections: [],
    files: createMemoryFiles(),
    keystore: createMemoryStorage(),
    network: { isOffline: async () => false, subscribe: () => () => {} },
    storage: createMemoryStorage(),
    ...overrides,
  };
}
