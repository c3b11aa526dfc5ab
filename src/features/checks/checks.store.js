import { createStore } from 'zustand';

import { createHistoryStore } from '@/features/history/history.store';
import { toHistoryRecord } from '@/features/history/historyRecord';
import { createPlanStore } from '@/features/plan/plan.store';
import { createUsageStore } from '@/features/usage/usage.store';
import { i18n } from '@/i18n';
import { loadDetection } from '@/lib/loadDetection';

import { createRemoteCheckService } from './remoteCheck.service';

/** Holds the results that are on screen, by id, so that no checked text enters a route. */
export function createChecksStore({ services, resolve }) {
  return createStore((set, get) => {
    function putResult(result) {
      set({ results: new Map(get().results).set(result.id, result) });
    }

    function updateOpenResult(result) {
      if (get().results.has(result.id)) putResult(result);
    }

    async function finishPremiumCheck(localResult) {
      const result = await resolve(createRemoteCheckService).completeResult(localResult);
      updateOpenResult(result);
      try {
        await resolve(createHistoryStore)
          .getState()
          .addRecord(await toHistoryRecord(result));
      } catch {
        updateOpenResult({ ...result, hasHistoryError: true });
      }
    }

    return {
      results: new Map(),
      putResult,

      /** Resolves to `{ resultId }`, or `{ errorMessage }` for a check that was not counted. */
      async runCheck({ kind, input, isFromFlaggedMessage = false }) {
        const { analyzeInput } = await loadDetection();
        const analysis = analyzeInput({ kind, input }, i18n.t);
        if (analysis.error) return { errorMessage: analysis.error.message };
        if (!resolve(createUsageStore).getState().consumeCheck()) {
          return { errorMessage: i18n.t('limit.title') };
        }

        const isPremium = resolve(createPlanStore).getState().tier === 'premium';
        const result = {
          ...analysis,
          id: services.crypto.createUuid(),
          kind,
          input,
          isFromFlaggedMessage,
          sources: ['rules'],
          createdAt: new Date().toISOString(),
          // Null on the free plan; otherwise it ends as 'done', 'failed', 'offline' or 'limited'.
          remoteStatus: isPremium ? 'pending' : null,
          threatType: null,
        };
        putResult(result);
        if (isPremium) finishPremiumCheck(result);
        return { resultId: result.id };
      },

      discardResult(resultId) {
        const results = new Map(get().results);
        results.delete(resultId);
        set({ results });
      },
    };
  });
}
