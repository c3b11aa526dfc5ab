import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/layout';

import { Touchable } from './Touchable';

/** A card becomes a button when it has `onPress`. */
export function Card({ isPadded = true, style, ...containerProps }) {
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
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { gap: SPACING.item, padding: SPACING.section },
});
