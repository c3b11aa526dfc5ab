import { createUsageStore } from '@/features/usage/usage.store';
import { createBreachClient } from '@/lib/api/breachClient';

export function createBreachService({ services, resolve }) {
  const { breachClientHeaders, crypto, endpoints, network } = services;
  const usageStore = resolve(createUsageStore);
  const { consumeCheck, refundCheck } = usageStore.getState();
  const client = createBreachClient({
    baseUrl: endpoints.breachApiUrl,
    headers: breachClientHeaders,
  });

  return {
    /**
     * Resolves to `{ status: 'answered', count, checkedAt }`, which counts toward the daily limit,
     * or to `{ status }` with 'unavailable' or 'limitReached'.
     */
    async checkPassword(password) {
      if (await network.isOffline()) return { status: 'unavailable' };
      if (!consumeCheck()) return { status: 'limitReached' };
      const countedDate = usageStore.getState().date;

      try {
        const count = await client.fetchBreachCount(await crypto.hashSha1(password));
        return { status: 'answered', count, checkedAt: new Date().toISOString() };
      } catch {
        refundCheck(countedDate);
        return { status: 'unavailable' };
      }
    },
  };
}
