import { Stack } from 'expo-router';
import { useRef } from 'react';

import { ToastHost } from '@/components/common/ToastHost';
import { blockNextTouch, TouchBlocker } from '@/components/common/TouchBlocker';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useTheme } from '@/hooks/useTheme';

export default function RootLayout() {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const hasLaunchedRef = useRef(false);

  function handleScreenFocus() {
    if (hasLaunchedRef.current) blockNextTouch();
    hasLaunchedRef.current = true;
  }

  function getScreenOptions({ route }) {
    const animation = route.name.startsWith('(modals)') ? 'slide_from_bottom' : 'default';
    return {
      animation: isMotionReduced ? 'none' : animation,
      contentStyle: { backgroundColor: colors.page },
      headerShown: false,
    };
  }

  return (
    <>
      <Stack screenListeners={{ focus: handleScreenFocus }} screenOptions={getScreenOptions} />
      <ToastHost />
      <TouchBlocker />
    </>
  );
}
