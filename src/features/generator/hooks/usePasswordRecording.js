import { useCallback, useEffect, useRef, useState } from 'react';

import { useFeatureStore } from '@/hooks/useContainer';

import { createPasswordHistoryStore } from '../passwordHistory.store';

const SETTLE_DELAY_MS = 2000;

/**
 * Adds `password` to the history once it has stayed unchanged for SETTLE_DELAY_MS with `isPaused`
 * false. `recordCurrentPassword` is for a password that is used sooner.
 */
export function usePasswordRecording(password, isPaused) {
  const recordPassword = useFeatureStore(
    createPasswordHistoryStore,
    (state) => state.recordPassword,
  );
  const [hasFailed, setHasFailed] = useState(false);
  const timerIdRef = useRef(null);

  const recordCurrentPassword = useCallback(() => {
    clearTimeout(timerIdRef.current);
    recordPassword(password).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [password, recordPassword]);

  useEffect(() => {
    if (isPaused) return undefined;
    timerIdRef.current = setTimeout(recordCurrentPassword, SETTLE_DELAY_MS);
    return () => clearTimeout(timerIdRef.current);
  }, [isPaused, recordCurrentPassword]);

  return { hasFailed, recordCurrentPassword };
}
