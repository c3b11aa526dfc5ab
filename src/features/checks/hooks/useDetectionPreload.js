import { useEffect } from 'react';

import { i18n } from '@/i18n';
import { loadDetection } from '@/lib/loadDetection';

// Running a check builds the indexes and compiles the patterns that the first real one needs.
const WARM_UP_REQUEST = { kind: 'sms', input: 'Track your order at https://warm-up.shop/order' };

/** Prepares detection while the user is still typing or aiming the camera. */
export function useDetectionPreload() {
  useEffect(() => {
    loadDetection().then(({ analyzeInput }) => analyzeInput(WARM_UP_REQUEST, i18n.t));
  }, []);
}
