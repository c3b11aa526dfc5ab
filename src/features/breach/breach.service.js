import { createUsageStore } from '@/features/usage/usage.store';
import { createBreachClient } from '@/lib/api/breachClient';

export function createBreachService({ services, resolve }) {
  const { breachClientHeaders, crypto, endpoints, network } = services;
  const { consumeCheck, refundCheck } = resolve(createUsageStore).getState();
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

      try {
        const count = await client.fetchBreachCount(await crypto.hashSha1(password));
        return { status: 'answered', count, checkedAt: new Date().toISOString() };
      } catch {
        refundCheck();
        return { status: 'unavailable' };
      }
    },
  };
}
