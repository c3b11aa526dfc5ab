import { formatISO } from 'date-fns/formatISO';
import { createStore } from 'zustand';

import { createPlanStore, DAILY_LIMITS } from '@/features/plan/plan.store';
import { STORAGE_KEYS } from '@/lib/storage/keys';
import { readRecord, writeRecord } from '@/lib/storage/records';

function getLocalDate() {
  return formatISO(new Date(), { representation: 'date' });
}

export function createUsageStore({ services: { storage }, resolve }) {
  const planStore = resolve(createPlanStore);

  return createStore((set, get) => {
    function saveCount(count) {
      set({ count });
      // A full disk must not block a safety check; the in-memory count still enforces the limit.
      writeRecord(storage, STORAGE_KEYS.usage, { date: get().date, count }).catch(() => {});
    }

    return {
      date: getLocalDate(),
      count: 0,

      async load() {
        const counter = await readRecord(storage, STORAGE_KEYS.usage);
        if (counter?.date === getLocalDate()) set(counter);
      },

      resetCountIfNewDay() {
        const date = getLocalDate();
        if (date !== get().date) set({ date, count: 0 });
      },

      /** Counts one check and returns true, or returns false at the daily limit. */
      consumeCheck() {
        get().resetCountIfNewDay();
        const limit = DAILY_LIMITS[planStore.getState().refreshTier()];
        if (get().count >= limit) return false;
        saveCount(get().count + 1);
        return true;
      },

      /** Reverses a `consumeCheck` made on `countedDate`, unless the count has since been reset. */
      refundCheck(countedDate) {
        if (countedDate === get().date) saveCount(Math.max(0, get().count - 1));
      },
    };
  });
}
