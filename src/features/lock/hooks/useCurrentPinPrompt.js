import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatureStore } from '@/hooks/useContainer';

import { createLockStore } from '../lock.store';
import { countAttemptsBeforeLockout } from '../lockout';
import { PIN_LENGTH } from '../pin';

// Under a second, so that timer drift never skips a number in the countdown.
const COUNTDOWN_INTERVAL_MS = 250;

/** Returns the props of a PinPrompt. `verifyPin(pin)` resolves to whether `pin` is correct. */
export function useCurrentPinPrompt(verifyPin) {
  const { t } = useTranslation('lock');
  const settings = useFeatureStore(createLockStore, (state) => state.settings);
  const lockoutSeconds = useFeatureStore(createLockStore, (state) => state.lockoutSeconds);
  const refreshLockout = useFeatureStore(createLockStore, (state) => state.refreshLockout);
  const [errorMessage, setErrorMessage] = useState(null);
  const isLockedOut = lockoutSeconds > 0;

  useEffect(() => {
    if (!isLockedOut) return undefined;
    const timerId = setInterval(refreshLockout, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isLockedOut, refreshLockout]);

  async function submitPin(pin) {
    const remainingCount = countAttemptsBeforeLockout(settings) - 1;
    setErrorMessage(null);
    try {
      const isCorrect = await verifyPin(pin);
      if (!isCorrect && remainingCount > 0) {
        setErrorMessage(t('errors.wrongPin', { count: remainingCount }));
      }
    } catch {
      setErrorMessage(t('errors.checkFailed'));
    }
  }

  return {
    errorMessage: isLockedOut ? t('errors.lockedOut') : errorMessage,
    lockoutSeconds,
    pinLength: PIN_LENGTH,
    onSubmit: submitPin,
  };
}
