import { createBackendApi } from '@/features/backend/backend.api';
import { DAILY_LIMITS } from '@/features/plan/plan.store';
import { loadDetection } from '@/lib/loadDetection';
import { limitResponseSchema } from '@/validation/backend.schema';

import { applyAiAnalysis, applyThreatLookup } from './remoteFindings';

/** Returns 'ai', 'webrisk', or null for a QR code that is not a link. */
export function getRemoteSource({ kind, normalizedUrl }) {
  if (kind === 'sms') return 'ai';
  return normalizedUrl ? 'webrisk' : null;
}

function parseServerLimit(body) {
  if (limitResponseSchema.isValidSync(body)) return { limit: body.limit, resetAt: body.resetAt };
  // The server's day is UTC.
  const nextUtcMidnight = new Date(new Date().setUTCHours(24, 0, 0, 0));
  return { limit: DAILY_LIMITS.premium, resetAt: nextUtcMidnight.toISOString() };
}

export function createRemoteCheckService({ services: { network }, resolve }) {
  const backend = resolve(createBackendApi);

  async function requestFindings(result) {
    const { maskSecrets, removePrivateUrlParts } = await loadDetection();
    switch (getRemoteSource(result)) {
      case 'ai':
        return applyAiAnalysis(result, await backend.analyzeMessage(maskSecrets(result.input)));
      case 'webrisk':
        return applyThreatLookup(
          result,
          await backend.lookUpUrl(removePrivateUrlParts(result.normalizedUrl)),
        );
      default:
        // The two lookups count themselves; only a check with no lookup is counted explicitly.
        await backend.countCheck();
        return result;
    }
  }

  /** Resolves to the final result. It never rejects: on any failure the local findings stand. */
  async function completeResult(result) {
    try {
      if (await network.isOffline()) return { ...result, remoteStatus: 'offline' };
      return { ...(await requestFindings(result)), remoteStatus: 'done' };
    } catch (error) {
      if (error.status !== 429) return { ...result, remoteStatus: 'failed' };
      return { ...result, remoteStatus: 'limited', serverLimit: parseServerLimit(error.body) };
    }
  }

  return { completeResult };
}
