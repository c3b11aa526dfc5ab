import { setImmediate as waitForImmediate } from 'node:timers/promises';

/**
 * Combines the increments of one event loop iteration, so that they share a statement and a commit.
 * `incrementCounts(installIds, day, limit)` resolves to a Map of the counts that it incremented.
 */
export function createIncrementBatcher(incrementCounts) {
  let openBatch = null;

  async function executeBatch(installIds, day, limit) {
    await waitForImmediate();
    openBatch = null;
    return incrementCounts([...installIds], day, limit);
  }

  function createBatch(day, limit) {
    const installIds = new Set();
    return { installIds, day, limit, result: executeBatch(installIds, day, limit) };
  }

  function canJoinOpenBatch(installId, day, limit) {
    // PostgreSQL rejects an upsert that affects one row twice.
    return (
      openBatch?.day === day && openBatch.limit === limit && !openBatch.installIds.has(installId)
    );
  }

  /** Returns the new count, or null if the count already is `limit` or more. */
  return async function incrementUsage(installId, day, limit) {
    if (!canJoinOpenBatch(installId, day, limit)) openBatch = createBatch(day, limit);
    openBatch.installIds.add(installId);
    const countByInstallId = await openBatch.result;
    return countByInstallId.get(installId) ?? null;
  };
}
