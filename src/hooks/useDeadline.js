import { useEffect } from 'react';

import { useAppState } from './useAppState';

// Timers do not follow changes to the system clock, so long waits are split into intervals.
const MAX_INTERVAL_MS = 60_000;

/** Calls `onDeadline` once the clock reaches `deadlineMs`. A null deadline disables it. */
export function useDeadline(deadlineMs, onDeadline) {
  // Timers are suspended in the background, so each app state change restarts the effect.
  const appState = useAppState();

  useEffect(() => {
    if (deadlineMs === null) return undefined;
    let timerId;

    function checkDeadline() {
      const remainingMs = deadlineMs - Date.now();
      if (remainingMs <= 0) onDeadline();
      else timerId = setTimeout(checkDeadline, Math.min(remainingMs, MAX_INTERVAL_MS));
    }

    checkDeadline();
    return () => clearTimeout(timerId);
  }, [appState, deadlineMs, onDeadline]);
}
