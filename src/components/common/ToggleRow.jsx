import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/layout';

import { ListRow } from './ListRow';

/** The whole row is the switch, which gives it one large target and one accessibility node. */
export function ToggleRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  const trackStyle = value
    ? { alignItems: 'flex-end', backgroundColor: colors.brandFill, borderColor: colors.brandFill }
    : { backgroundColor: colors.chip, borderColor: colors.inputBorder };

  return (
    <ListRow
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      role="switch"
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View
            style={[styles.thumb, { backgroundColor: value ? colors.card : colors.textTertiary }]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, borderWidth: 1, padding: 3, width: 48 },
  thumb: { borderRadius: RADIUS.pill, height: 20, width: 20 },
});
