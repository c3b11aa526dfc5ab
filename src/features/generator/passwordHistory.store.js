import { createPlanStore } from '@/features/plan/plan.store';
import { createEncryptedStore } from '@/features/vault/encryptedStore';

export const MAX_PASSWORD_HISTORY_COUNT = 200;

export function createPasswordHistoryStore(container) {
  const planStore = container.resolve(createPlanStore);

  return createEncryptedStore(container, 'passwordHistory', ({ createEntry, updateEntries }) => ({
    /** Does nothing on the free plan, or if `password` is already recorded. */
    async recordPassword(password) {
      if (planStore.getState().refreshTier() !== 'premium') return;

      await updateEntries(async (entries, keyRecord) => {
        const newEntry = { ...(await createEntry(keyRecord, password)), length: password.length };
        if (entries.some((entry) => entry.fingerprint === newEntry.fingerprint)) return entries;
        return [newEntry, ...entries].slice(0, MAX_PASSWORD_HISTORY_COUNT);
      });
    },

    clearEntries: () => updateEntries(() => []),
  }));
}
