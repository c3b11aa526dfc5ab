import {
  BrokenCircuitError,
  circuitBreaker,
  ConsecutiveBreaker,
  ExponentialBackoff,
  halfJitterGenerator,
  handleWhen,
} from 'cockatiel';

import { ProviderError } from '../errors.js';

const CONSECUTIVE_FAILURE_THRESHOLD = 20;
const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 4_000;

/**
 * Wraps `sendRequest` in a circuit breaker. After consecutive failures it rejects without a
 * request, for a delay that doubles each time the next trial request fails.
 */
export function addBackoff(providerName, sendRequest) {
  // One client's input can cause status 400, which must not suspend lookups for every client.
  const failureFilter = handleWhen((error) => error.providerStatus !== 400);
  const policy = circuitBreaker(failureFilter, {
    breaker: new ConsecutiveBreaker(CONSECUTIVE_FAILURE_THRESHOLD),
    halfOpenAfter: new ExponentialBackoff({
      generator: halfJitterGenerator,
      initialDelay: INITIAL_DELAY_MS,
      maxDelay: MAX_DELAY_MS,
    }),
  });

  return async function sendRequestWithBackoff(options) {
    try {
      return await policy.execute(() => sendRequest(options));
    } catch (error) {
      if (!(error instanceof BrokenCircuitError)) throw error;
      throw new ProviderError(providerName, 'backing off after consecutive failures');
    }
  };
}
