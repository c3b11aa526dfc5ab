import { useEffect, useRef, useState } from 'react';

import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useContainer';

/** Returns 'pending', 'granted' or 'denied'. It prompts at most once per mount. */
export function useCameraPermission() {
  const { scanner } = useServices();
  const isAppActive = useAppState() === 'active';
  const [status, setStatus] = useState('pending');
  const promptRef = useRef(null);

  // Runs again on each return to the app, because the user may have changed the system setting.
  useEffect(() => {
    if (!isAppActive) return;

    async function readPermission() {
      if (promptRef.current === null) {
        promptRef.current = scanner.requestPermission();
        return promptRef.current;
      }
      await promptRef.current;
      return scanner.getPermission();
    }

    readPermission().then(
      ({ granted }) => setStatus(granted ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, [isAppActive, scanner]);

  return status;
}
