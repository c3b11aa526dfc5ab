import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';

const DRAWING_SIZE = 120;

/** A full-page empty, error or permission state. `children` are its actions. */
export function EmptyState({ icon, title, message, tone = 'brand', children }) {
  const { colors, tones } = useTheme();
  const { background, border, foreground } = tones[tone];

  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.drawing}>
        <Svg height={DRAWING_SIZE} width={DRAWING_SIZE}>
          <Circle
            cx={60}
            cy={60}
            fill="none"
            r={57}
            stroke={border}
            strokeDasharray="3 7"
            strokeWidth={1.5}
          />
          <Circle cx={60} cy={60} fill={background} r={46} />
          <Rect fill={colors.card} height={58} rx={18} stroke={border} width={58} x={31} y={31} />
          <Circle cx={100} cy={20} fill={foreground} r={4} />
          <Circle cx={10} cy={87} fill={foreground} r={2.5} />
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.glyph]}>
          <Icon name={icon} size={28} tone={tone} />
        </View>
      </View>
      <AppText align="center" role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText align="center" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    gap: SPACING.item,
    justifyContent: 'center',
    paddingVertical: SPACING.gutter,
  },
  message: { marginBottom: SPACING.tight },
  drawing: { alignSelf: 'center' },
  glyph: { alignItems: 'center', justifyContent: 'center' },
});
