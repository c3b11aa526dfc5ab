import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatureStore } from '@/hooks/useContainer';
import { goBack } from '@/utils/navigation';
import { showErrorToast, showToast } from '@/utils/toast';

import { createLockStore } from '../lock.store';
import { useCurrentPinPrompt } from './useCurrentPinPrompt';
import { useForgotPin } from './useForgotPin';
import { useNewPinPrompt } from './useNewPinPrompt';

// Whether the current PIN is required depends on the lock alone, never on a route parameter.
function selectAction(requestedAction, lockEnabled) {
  if (!lockEnabled) return 'enableLock';
  const isKnownAction = ['disableLock', 'enableBiometrics'].includes(requestedAction);
  return isKnownAction ? requestedAction : 'changePin';
}

export function usePinScreen(requestedAction) {
  const { t } = useTranslation('lock');
  const navigation = useNavigation();
  const lock = useFeatureStore(createLockStore);
  const [action] = useState(() => selectAction(requestedAction, lock.settings.lockEnabled));
  const [isChoosingPin, setIsChoosingPin] = useState(action === 'enableLock');

  function closeScreen() {
    if (navigation.isFocused()) goBack();
  }

  async function applySetting() {
    try {
      if (action === 'disableLock') await lock.disableLock();
      else if (!(await lock.enableBiometrics())) showErrorToast(t('errors.biometricsNotEnabled'));
    } catch {
      showErrorToast(t('settings:saveFailed'));
    }
    closeScreen();
  }

  async function submitCurrentPin(pin) {
    if (!(await lock.verifyPin(pin))) return false;
    if (action === 'changePin') setIsChoosingPin(true);
    else await applySetting();
    return true;
  }

  async function startPinReset() {
    const isVerified = await lock.verifyBiometrics('resetPin');
    setIsChoosingPin(isVerified);
    return isVerified;
  }

  function handlePinSaved() {
    // Every other action is confirmed by its switch in Settings.
    if (action === 'changePin') showToast(t('pinChanged'));
    closeScreen();
  }

  return {
    action,
    currentPinPrompt: useCurrentPinPrompt(submitCurrentPin),
    forgotPin: useForgotPin(startPinReset),
    isChoosingPin,
    newPinPrompt: useNewPinPrompt(handlePinSaved),
  };
}
