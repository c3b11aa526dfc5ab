import { useEffect } from 'react';

import { useFeatureStore, useServices } from '@/hooks/useContainer';

import { createLockStore } from '../lock.store';

const SCREEN_CAPTURE_KEY = 'appLock';

/**
 * While the lock is on, blocks the system's snapshot of the app, which it shows in the app switcher
 * and during a return. Returns whether the screens must be covered.
 */
export function useLockProtection() {
  const { screenCapture } = useServices();
  const lockEnabled = useFeatureStore(createLockStore, (state) => state.settings.lockEnabled);
  const isInBackground = useFeatureStore(createLockStore, (state) => state.isInBackground);

  useEffect(() => {
    if (!lockEnabled) return undefined;
    // The cover still applies on a device that rejects the request.
    Promise.allSettled([screenCapture.block(SCREEN_CAPTURE_KEY)]);
    return () => {
      Promise.allSettled([screenCapture.unblock(SCREEN_CAPTURE_KEY)]);
    };
  }, [lockEnabled, screenCapture]);

  return lockEnabled && isInBackground;
}
