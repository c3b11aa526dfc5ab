import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/layout';

import { Touchable } from './Touchable';

/** A card becomes a button when it has `onPress`. */
export function Card({
  hasBrandStrip = false,
  isPadded = true,
  style,
  children,
  ...containerProps
}) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.hairline },
        style,
      ]}
      {...containerProps}
    >
      {hasBrandStrip && <View style={[styles.strip, { backgroundColor: colors.brandFill }]} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  strip: { height: 3, left: 0, position: 'absolute', right: 0, top: 0 },
  padded: { gap: SPACING.item, padding: SPACING.section },
});
