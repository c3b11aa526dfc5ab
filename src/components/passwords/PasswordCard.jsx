import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { useTheme } from '@/hooks/useTheme';

import { PasswordText } from './PasswordText';

const MAX_LARGE_TEXT_LENGTH = 32;

/** The lead card of a password screen. A null `password` is shown as a mask. */
export function PasswordCard({ password, children }) {
  const { colors } = useTheme();
  const variant = password?.length > MAX_LARGE_TEXT_LENGTH ? 'mono' : 'monoLarge';

  return (
    <Card>
      <View style={[styles.strip, { backgroundColor: colors.brandFill }]} />
      <View style={styles.password}>
        <PasswordText align="center" password={password} variant={variant} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { height: 3, left: 0, position: 'absolute', right: 0, top: 0 },
  // Fits three small lines, so that the length slider stays put while it is dragged.
  password: { justifyContent: 'center', minHeight: 66 },
});
