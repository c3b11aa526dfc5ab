import { KEYSTORE_KEYS } from '@/lib/storage/keys';
import { readRecord, writeRecord } from '@/lib/storage/records';
import { createTaskQueue } from '@/utils/taskQueue';

export const CLEAR_DELAY_MS = 60_000;

// A later timer means the process was suspended, and is probably resuming because the user is
// returning with something else to paste.
const MAX_TIMER_LATENCY_MS = 2000;

// The clipboard is unreadable until the window has focus, which a biometric prompt can delay.
const READ_RETRY_DELAY_MS = 1000;
const MAX_READ_RETRY_COUNT = 30;

/** Copies secrets and removes them from the clipboard after CLEAR_DELAY_MS. */
export function createClipboardService({ services }) {
  const { appState, backgroundTimer, clipboard, crypto, keystore } = services;
  const enqueue = createTaskQueue();
  let pendingCopy = null;
  let cancelTimer = null;

  async function loadPendingCopy() {
    pendingCopy ??= await readRecord(keystore, KEYSTORE_KEYS.clipboardClear);
  }

  async function removePendingCopy() {
    cancelTimer?.();
    pendingCopy = null;
    await keystore.removeItem(KEYSTORE_KEYS.clipboardClear);
  }

  /** Resolves to null if the clipboard cannot be read yet. */
  async function readClipboard() {
    const text = await clipboard.readText().catch(() => null);
    return text === '' && clipboard.readsEmptyWithoutFocus ? null : text;
  }

  async function clearClipboard() {
    await clipboard.writeText('');
    await removePendingCopy();
  }

  async function clearClipboardIfUnchanged(clipboardText) {
    const { salt, digest } = pendingCopy;
    if ((await crypto.hashSha256(salt + clipboardText)) === digest) await clearClipboard();
    else await removePendingCopy();
  }

  async function checkDeadline(retryCount) {
    await loadPendingCopy();
    if (!pendingCopy) return;

    const remainingMs = pendingCopy.deadlineMs - Date.now();
    // More than CLEAR_DELAY_MS remains only if the clock was set back, which counts as due.
    if (remainingMs > 0 && remainingMs <= CLEAR_DELAY_MS) {
      scheduleCheck(remainingMs);
    } else if (appState.getState() === 'active') {
      const clipboardText = await readClipboard();
      if (clipboardText !== null) await clearClipboardIfUnchanged(clipboardText);
      else scheduleReadRetry(retryCount);
    } else if (clipboard.canWriteInBackground && remainingMs >= -MAX_TIMER_LATENCY_MS) {
      await clearClipboard();
    }
  }

  function runCheck(retryCount = 0) {
    // After a failure the copy is still pending, so the next return to the app checks it again.
    enqueue(() => checkDeadline(retryCount)).catch(() => {});
  }

  function scheduleCheck(delayMs, retryCount) {
    cancelTimer?.();
    cancelTimer = backgroundTimer.schedule(() => runCheck(retryCount), delayMs);
  }

  // After the last retry the copy stays pending until the next return to the app.
  function scheduleReadRetry(retryCount) {
    if (retryCount < MAX_READ_RETRY_COUNT) scheduleCheck(READ_RETRY_DELAY_MS, retryCount + 1);
  }

  async function copySecret(secret) {
    const salt = crypto.createUuid();
    const digest = await crypto.hashSha256(salt + secret);
    await clipboard.writeText(secret);
    pendingCopy = { deadlineMs: Date.now() + CLEAR_DELAY_MS, salt, digest };
    scheduleCheck(CLEAR_DELAY_MS);
    // Only a restart needs the stored record; the timer clears the copy without it.
    await writeRecord(keystore, KEYSTORE_KEYS.clipboardClear, pendingCopy).catch(() => {});
  }

  async function clearPendingCopy() {
    await loadPendingCopy();
    if (!pendingCopy) return;

    const clipboardText = await readClipboard();
    // No later check follows, so an unreadable clipboard is assumed to hold the copy.
    if (clipboardText === null) await clearClipboard();
    else await clearClipboardIfUnchanged(clipboardText);
  }

  return {
    copySecret: (secret) => enqueue(() => copySecret(secret)),

    /** Clears the app's own pending copy before its deadline. Never rejects. */
    clearPendingCopy: () => enqueue(clearPendingCopy).catch(() => {}),

    /** Finishes a pending clear and watches the app state. Returns a function that stops both. */
    start() {
      runCheck();
      const unsubscribe = appState.subscribe((state) => {
        if (state === 'active') runCheck();
      });
      return () => {
        unsubscribe();
        cancelTimer?.();
      };
    },
  };
}
