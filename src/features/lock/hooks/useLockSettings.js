import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '@/constants/routes';
import { useFeatureStore } from '@/hooks/useContainer';
import { showErrorToast } from '@/utils/toast';

import { createLockStore } from '../lock.store';
import { useBiometricsAvailability } from './useBiometricsAvailability';

function openPinScreen(action) {
  router.navigate({ pathname: ROUTES.pin, params: { action } });
}

export function useLockSettings() {
  const { t } = useTranslation('settings');
  const settings = useFeatureStore(createLockStore, (state) => state.settings);
  const disableBiometrics = useFeatureStore(createLockStore, (state) => state.disableBiometrics);

  function setBiometricEnabled(isEnabled) {
    // Biometrics can replace the PIN, so turning them on requires the PIN.
    if (isEnabled) openPinScreen('enableBiometrics');
    else disableBiometrics().catch(() => showErrorToast(t('saveFailed')));
  }

  return {
    biometricEnabled: settings.biometricEnabled,
    isBiometricsAvailable: useBiometricsAvailability(),
    lockEnabled: settings.lockEnabled,
    editPin: () => openPinScreen('changePin'),
    setBiometricEnabled,
    setLockEnabled: (isEnabled) => openPinScreen(isEnabled ? 'enableLock' : 'disableLock'),
  };
}
