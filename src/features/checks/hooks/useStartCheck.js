import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';

import { ROUTES } from '@/constants/routes';
import { useInstance } from '@/hooks/useContainer';

import { createChecksStore } from '../checks.store';

/**
 * Returns `startCheck({ kind, input })`, which runs a check and opens its result. It resolves to
 * the outcome of `runCheck`, or to `{}` if this screen already has a check under way.
 */
export function useStartCheck() {
  const checksStore = useInstance(createChecksStore);
  const navigation = useNavigation();
  // Stays set until the screen regains focus, so a double tap or a repeated scan counts once.
  const isCheckingRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isCheckingRef.current = false;
    }, []),
  );

  return async function startCheck(request) {
    if (isCheckingRef.current || !navigation.isFocused()) return {};
    isCheckingRef.current = true;

    const outcome = await checksStore.getState().runCheck(request);
    if (outcome.resultId)
      router.push({ pathname: ROUTES.result, params: { id: outcome.resultId } });
    else isCheckingRef.current = false;
    return outcome;
  };
}
