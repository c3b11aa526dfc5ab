import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { ROUTES } from '@/constants/routes';
import { useInstance } from '@/hooks/useContainer';

import { createChecksStore } from '../checks.store';

/**
 * Returns `startCheck({ kind, input })`, which runs a check and opens its result. It resolves to
 * the outcome of `runCheck`, or to `{}` if a check is under way or the screen is not in front.
 */
export function useStartCheck() {
  const checksStore = useInstance(createChecksStore);
  // False from a check until focus returns, so a double tap or a repeated scan counts once.
  const canStartRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      canStartRef.current = true;
      return () => {
        canStartRef.current = false;
      };
    }, []),
  );

  return async function startCheck(request) {
    if (!canStartRef.current) return {};
    canStartRef.current = false;

    const outcome = await checksStore.getState().runCheck(request);
    if (outcome.resultId) {
      router.push({ pathname: ROUTES.result, params: { id: outcome.resultId } });
    } else {
      canStartRef.current = true;
    }
    return outcome;
  };
}
