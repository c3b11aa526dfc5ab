import { createLockStore } from './lock.store';

const BACKGROUND_TIMEOUT_MS = 60_000;

// The monotonic clock can stop while the phone sleeps, and the user can set the wall clock.
function hasTimedOut({ wallTimeMs, monotonicTimeMs }) {
  const wallElapsedMs = Date.now() - wallTimeMs;
  const monotonicElapsedMs = performance.now() - monotonicTimeMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS;
}

/** Locks the app on return from the background, and opens the biometric prompt once per lock. */
export function createAutoLockService({ services: { appState }, resolve }) {
  const lockStore = resolve(createLockStore);
  let backgroundStart = null;

  function openPendingPrompt() {
    const { isPromptPending, unlockWithBiometrics } = lockStore.getState();
    if (isPromptPending && appState.getState() === 'active') unlockWithBiometrics();
  }

  function handleBackground() {
    // iOS reports 'background' a second time on its way back to the foreground.
    backgroundStart ??= {
      wallTimeMs: Date.now(),
      monotonicTimeMs: performance.now(),
      wasPromptOpen: lockStore.getState().isPromptOpen,
    };
    lockStore.setState({ isInBackground: true });
  }

  function handleForeground() {
    const { lockApp, settings } = lockStore.getState();
    if (settings.lockEnabled && backgroundStart && hasTimedOut(backgroundStart)) {
      // On Android the prompt can itself send the app to the background, which would loop.
      lockApp({ shouldPrompt: !backgroundStart.wasPromptOpen });
    }
    backgroundStart = null;
    // Cleared after the lock decision, because it removes the privacy cover.
    lockStore.setState({ isInBackground: false });
  }

  // 'inactive' is ignored: Face ID and system sheets cause it while the app is still on screen.
  function handleAppStateChange(state) {
    if (state === 'background') handleBackground();
    if (state === 'active') handleForeground();
    openPendingPrompt();
  }

  return {
    /** Returns a function that stops the service. */
    start() {
      const unsubscribeFromAppState = appState.subscribe(handleAppStateChange);
      const unsubscribeFromStore = lockStore.subscribe(openPendingPrompt);
      return () => {
        unsubscribeFromAppState();
        unsubscribeFromStore();
      };
    },
  };
}
