import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/layout';

/** A decorative bar; the adjacent text must state the value. `color` is a theme color key. */
export function Meter({ value, max, color = 'brandFill' }) {
  const { colors } = useTheme();
  const width = `${Math.min(100, (value / max) * 100)}%`;

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.chip }]}>
      <View style={[styles.track, { backgroundColor: colors[color], width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, height: 8 },
});
