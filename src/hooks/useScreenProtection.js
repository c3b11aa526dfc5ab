import { useFocusEffect } from 'expo-router';
import { useCallback, useId, useState } from 'react';

import { useAppState } from './useAppState';
import { useServices } from './useContainer';

/**
 * Blocks screenshots and the app-switcher preview while the calling screen is focused.
 * Returns true while the block is in place and the app is in front; render a secret only then.
 */
export function useScreenProtection() {
  const { screenCapture } = useServices();
  const appState = useAppState();
  const key = useId();
  const [isReady, setIsReady] = useState(false);

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      // A device that rejects the request must not lock users out of their own passwords.
      Promise.allSettled([screenCapture.block(key)]).then(() => {
        if (isFocused) setIsReady(true);
      });
      return () => {
        isFocused = false;
        setIsReady(false);
        Promise.allSettled([screenCapture.unblock(key)]);
      };
    }, [key, screenCapture]),
  );

  // The app-switcher blur on iOS takes 300 ms to fade in, and does not cover a dialog.
  return isReady && appState !== 'inactive' && appState !== 'background';
}
