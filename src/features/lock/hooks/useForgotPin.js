import { useState } from 'react';

import { useWipe } from '@/features/privacy/hooks/useWipe';
import { useFeatureStore } from '@/hooks/useContainer';

import { createLockStore } from '../lock.store';
import { useBiometricsAvailability } from './useBiometricsAvailability';

/** `startPinReset()` opens the biometric prompt and resolves to whether it succeeded. */
export function useForgotPin(startPinReset) {
  const { biometricEnabled } = useFeatureStore(createLockStore, (state) => state.settings);
  const isBiometricsAvailable = useBiometricsAvailability();
  const wipe = useWipe();
  const [status, setStatus] = useState('closed');

  async function resetWithBiometrics() {
    setStatus('prompting');
    setStatus((await startPinReset()) ? 'closed' : 'failed');
  }

  return {
    canUseBiometrics: biometricEnabled && isBiometricsAvailable === true,
    hasFailed: status === 'failed',
    isScreenOpen: status !== 'closed',
    isPrompting: status === 'prompting',
    wipe,
    closeScreen: () => setStatus('closed'),
    openScreen: () => setStatus('open'),
    resetWithBiometrics,
  };
}
