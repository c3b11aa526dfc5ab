import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';

import { PasswordText } from './PasswordText';

const MAX_LARGE_TEXT_LENGTH = 32;

/** The lead card of a password screen. A null `password` is shown as a mask. */
export function PasswordCard({ password, children }) {
  const variant = password?.length > MAX_LARGE_TEXT_LENGTH ? 'mono' : 'monoLarge';

  return (
    <Card hasBrandStrip>
      <View style={styles.password}>
        <PasswordText align="center" password={password} variant={variant} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Fits three small lines, so that the length slider stays put while it is dragged.
  password: { justifyContent: 'center', minHeight: 66 },
});
