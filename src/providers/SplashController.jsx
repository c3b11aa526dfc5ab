import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useLifecycle } from '@/features/startup/hooks/useLifecycle';

preventAutoHideAsync();

/** Hides the splash screen once startup has chosen the first screen, whichever that is. */
export function SplashController() {
  const isStarting = useLifecycle((state) => state.status === 'starting');

  useEffect(() => {
    if (!isStarting) hideAsync();
  }, [isStarting]);

  return null;
}
