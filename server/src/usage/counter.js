import { DailyLimitError } from '../errors.js';
import { DAILY_LIMITS, getResetTime, getUtcDay } from './dailyLimit.js';

export function createUsageCounter(store, logger) {
  /** Returns the new count for `day`, or throws DailyLimitError. */
  async function countCheck(installId, limit, day = getUtcDay(new Date())) {
    const count = await store.incrementUsage(installId, day, limit);
    if (count === null) throw new DailyLimitError(limit, getResetTime(day));
    return count;
  }

  async function refundCheck(installId, day) {
    try {
      await store.decrementUsage(installId, day);
    } catch (error) {
      logger.error({ error }, 'Refund failed');
    }
  }

  /** Counts before `lookup` runs, so the limit bounds provider calls, and refunds if it fails. */
  async function runCountedLookup(installId, lookup) {
    const day = getUtcDay(new Date());
    await countCheck(installId, DAILY_LIMITS.premium, day);
    try {
      return await lookup();
    } catch (error) {
      await refundCheck(installId, day);
      throw error;
    }
  }

  return { countCheck, runCountedLookup };
}
