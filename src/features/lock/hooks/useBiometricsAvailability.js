import { useEffect, useState } from 'react';

import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useContainer';

/** Returns whether a fingerprint or face is enrolled, or null until that is known. */
export function useBiometricsAvailability() {
  const { biometrics } = useServices();
  // Enrollment changes in the system settings, so it is read again on each return.
  const appState = useAppState();
  const [isAvailable, setIsAvailable] = useState(null);

  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [appState, biometrics]);

  return isAvailable;
}
