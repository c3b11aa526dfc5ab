import { createStore } from 'zustand';

import { i18n } from '@/i18n';
import { createTaskQueue } from '@/utils/taskQueue';

import { addFailedAttempt, capLockout, getLockoutSeconds, NO_FAILURES } from './lockout';
import { createLockSettingsService, DEFAULT_LOCK_SETTINGS } from './lockSettings.service';
import { createPinFields, matchesPin } from './pin';

export function createLockStore({ services: { biometrics, crypto }, resolve }) {
  const { loadSettings, saveSettings } = resolve(createLockSettingsService);
  const enqueue = createTaskQueue();

  return createStore((set, get) => {
    function applySettings(storedSettings) {
      const settings = capLockout(storedSettings);
      set({ settings, lockoutSeconds: getLockoutSeconds(settings) });
    }

    async function updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      await saveSettings(settings, get().settings);
      applySettings(settings);
    }

    async function clearFailures() {
      // The user is verified by now, so a failed write must not refuse them.
      await Promise.allSettled([updateSettings(NO_FAILURES)]);
    }

    async function verifyPin(pin) {
      get().refreshLockout();
      const { lockoutSeconds, settings } = get();
      if (lockoutSeconds > 0) return false;

      // Stored before the comparison, so that killing the app cannot take back a guess.
      const failedSettings = addFailedAttempt(settings);
      await saveSettings(failedSettings, settings);

      const isCorrect = await matchesPin(crypto, pin, settings);
      if (isCorrect) await clearFailures();
      else applySettings(failedSettings);
      return isCorrect;
    }

    async function promptBiometrics(purpose) {
      if (get().isPromptOpen) return false;
      set({ isPromptOpen: true });
      try {
        return await biometrics.authenticate({
          promptMessage: i18n.t(`lock:biometrics.${purpose}.prompt`),
          cancelLabel: i18n.t(`lock:biometrics.${purpose}.cancel`),
        });
      } catch {
        return false;
      } finally {
        set({ isPromptOpen: false });
      }
    }

    async function verifyBiometrics(purpose) {
      const isMatch = get().settings.biometricEnabled && (await promptBiometrics(purpose));
      if (isMatch && get().settings.failedPinCount > 0) await enqueue(clearFailures);
      return isMatch;
    }

    /** A verification that was suspended until after the next lock grants nothing. */
    async function setStatusIfVerified(status, verifyUser) {
      const { lockCount } = get();
      const isVerified = await verifyUser();
      if (isVerified && get().lockCount === lockCount) set({ status });
      return isVerified;
    }

    async function savePin(pin) {
      const pinFields = await createPinFields(crypto, pin);
      await updateSettings({ ...pinFields, ...NO_FAILURES, lockEnabled: true });
      if (get().status === 'resettingPin') set({ status: 'unlocked' });
    }

    return {
      /** One of 'loading', 'unreadable', 'locked', 'resettingPin' and 'unlocked'. */
      status: 'loading',
      settings: DEFAULT_LOCK_SETTINGS,
      lockCount: 0,
      lockoutSeconds: 0,
      isInBackground: false,
      isPromptOpen: false,
      isPromptPending: false,

      async load() {
        set({ status: 'loading' });
        try {
          applySettings(await loadSettings());
        } catch {
          set({ status: 'unreadable' });
          return;
        }
        if (get().settings.lockEnabled) get().lockApp({ shouldPrompt: true });
        else set({ status: 'unlocked' });
      },

      lockApp: ({ shouldPrompt }) =>
        set({ status: 'locked', lockCount: get().lockCount + 1, isPromptPending: shouldPrompt }),
      refreshLockout: () => applySettings(get().settings),

      /** Resolves to false for a wrong PIN or during a lockout; rejects if it cannot count. */
      verifyPin: (pin) => enqueue(() => verifyPin(pin)),
      verifyBiometrics,
      unlockWithPin: (pin) => setStatusIfVerified('unlocked', () => get().verifyPin(pin)),
      unlockWithBiometrics() {
        set({ isPromptPending: false });
        return setStatusIfVerified('unlocked', () => verifyBiometrics('unlock'));
      },
      startPinReset: () => setStatusIfVerified('resettingPin', () => verifyBiometrics('resetPin')),

      /** Sets or replaces the PIN, and turns the lock on. */
      savePin: (pin) => enqueue(() => savePin(pin)),
      disableLock: () => enqueue(() => updateSettings(DEFAULT_LOCK_SETTINGS)),
      disableBiometrics: () => enqueue(() => updateSettings({ biometricEnabled: false })),

      /** Resolves to false, and changes nothing, unless the biometric prompt succeeds. */
      async enableBiometrics() {
        const isMatch = await promptBiometrics('enable');
        if (isMatch) await enqueue(() => updateSettings({ biometricEnabled: true }));
        return isMatch;
      },
    };
  });
}
