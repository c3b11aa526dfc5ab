import { Stack } from 'expo-router';

import { ToastHost } from '@/components/common/ToastHost';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useTheme } from '@/hooks/useTheme';

export default function RootLayout() {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();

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
      <Stack screenOptions={getScreenOptions} />
      <ToastHost />
    </>
  );
}
