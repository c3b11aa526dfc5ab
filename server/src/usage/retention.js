import { DAY_MS, getUtcDay } from './dailyLimit.js';

const RETENTION_DAYS = 30;
const PURGE_INTERVAL_MS = 60 * 60 * 1000;

/** Purges rows older than RETENTION_DAYS now and then hourly. */
export function startRetentionJob(store, logger) {
  async function purgeExpiredRows() {
    try {
      await store.deleteRowsBefore(getUtcDay(new Date(Date.now() - RETENTION_DAYS * DAY_MS)));
    } catch (error) {
      logger.error({ error }, 'Purge failed');
    }
  }

  let latestPurge = purgeExpiredRows();
  const timer = setInterval(() => {
    latestPurge = purgeExpiredRows();
  }, PURGE_INTERVAL_MS);

  async function stop() {
    clearInterval(timer);
    await latestPurge;
  }

  return { stop };
}
