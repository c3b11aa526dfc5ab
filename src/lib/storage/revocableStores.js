/**
 * Wraps the persistent services in handles with the same methods. After `revoke()` every call
 * rejects, and `revoke()` resolves once the calls already under way have settled.
 */
export function createRevocableStores({ files, keystore, storage }) {
  const pendingCalls = new Set();
  let isRevoked = false;

  async function callMethod(store, methodName, args) {
    if (isRevoked) throw new Error(`${methodName} was called on a revoked storage handle`);
    const call = store[methodName](...args);
    pendingCalls.add(call);
    try {
      return await call;
    } finally {
      pendingCalls.delete(call);
    }
  }

  function createHandle(store) {
    return Object.fromEntries(
      Object.keys(store).map((name) => [name, (...args) => callMethod(store, name, args)]),
    );
  }

  return {
    handles: {
      files: createHandle(files),
      keystore: createHandle(keystore),
      storage: createHandle(storage),
    },

    async revoke() {
      isRevoked = true;
      await Promise.allSettled([...pendingCalls]);
    },
  };
}
