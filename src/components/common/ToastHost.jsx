import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

// Clears the tab bar and any screen footer.
const BOTTOM_OFFSET = 92;

function ToastCard({ icon, message, isVisible }) {
  const { colors } = useTheme();
  useAnnouncement(isVisible && message);
  // The library only moves a dismissed toast off screen, where a screen reader still finds it.
  if (!isVisible) return null;

  return (
    <Card role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
      <Icon color="page" name={icon} size={18} />
      <AppText color="page" variant="smallStrong">
        {message}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) => (
    <ToastCard icon="check" isVisible={isVisible} message={text1} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastCard icon="alert-circle" isVisible={isVisible} message={text1} />
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast bottomOffset={insets.bottom + BOTTOM_OFFSET} config={TOAST_CONFIG} position="bottom" />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    maxWidth: '90%',
    // A toast must not take a tap meant for the control beneath it.
    pointerEvents: 'none',
  },
});
