import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** For the launch path, where Reanimated's own hook would load that whole library. */
export function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}
