import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatureStore } from '@/hooks/useContainer';
import { showErrorToast } from '@/utils/toast';

import { isResettable } from '../encryptedStore';

/** Subscribes to an encrypted store and loads it. `recovery` holds the actions for a failed load. */
export function useEncryptedStore(storeFactory) {
  const { t } = useTranslation('vault');
  const store = useFeatureStore(storeFactory);
  const { load, resetStore, status } = store;
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  useFocusEffect(
    useCallback(() => {
      load();
    }, [load]),
  );

  async function retryLoad() {
    if ((await load()) === status) showErrorToast(t('retryFailed'));
  }

  function confirmReset() {
    setIsConfirmingReset(false);
    resetStore().catch(() => showErrorToast(t('resetFailed')));
  }

  return {
    ...store,
    recovery: {
      canReset: isResettable(status),
      isConfirmingReset,
      status,
      cancelReset: () => setIsConfirmingReset(false),
      confirmReset,
      requestReset: () => setIsConfirmingReset(true),
      retryLoad,
    },
  };
}
