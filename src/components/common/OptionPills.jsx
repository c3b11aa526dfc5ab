import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice among `options`, each `{ value, label }`. */
export function OptionPills({ label, options, value, onChange }) {
  const { colors } = useTheme();

  return (
    <View aria-label={label} role="radiogroup" style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.text : colors.raised;
        return (
          <Touchable
            aria-checked={isSelected}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
            style={styles.target}
          >
            <View style={[styles.pill, { backgroundColor, borderColor: colors.hairline }]}>
              <AppText
                align="center"
                color={isSelected ? 'page' : 'textSecondary'}
                variant="smallStrong"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, justifyContent: 'center', paddingVertical: 3 },
  pill: { borderRadius: RADIUS.pill, borderWidth: 1, paddingHorizontal: 14, paddingVertical: 8 },
});
