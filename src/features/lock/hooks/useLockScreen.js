import { useFeatureStore } from '@/hooks/useContainer';

import { createLockStore } from '../lock.store';
import { useCurrentPinPrompt } from './useCurrentPinPrompt';
import { useForgotPin } from './useForgotPin';
import { useNewPinPrompt } from './useNewPinPrompt';

export function useLockScreen() {
  const lock = useFeatureStore(createLockStore);

  return {
    currentPinPrompt: useCurrentPinPrompt(lock.unlockWithPin),
    forgotPin: useForgotPin(lock.startPinReset),
    newPinPrompt: useNewPinPrompt(),
    status: lock.status,
    cancelPinReset: () => lock.lockApp({ shouldPrompt: false }),
    retryLoad: lock.load,
    unlockWithBiometrics: lock.unlockWithBiometrics,
  };
}
