import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/layout';

export function PinDots({ digitCount, minLength }) {
  const { t } = useTranslation('lock');
  const { colors } = useTheme();
  const label = t('keypad.digitsEntered', { count: digitCount });
  const filledStyle = { backgroundColor: colors.text, borderColor: colors.text };
  const emptyStyle = { borderColor: colors.inputBorder };
  useAnnouncement(digitCount > 0 && label);

  return (
    <View accessible aria-label={label} role="img" style={styles.dots}>
      {Array.from({ length: Math.max(digitCount, minLength) }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount ? filledStyle : emptyStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { alignSelf: 'center', flexDirection: 'row', gap: SPACING.section, paddingTop: 4 },
  dot: { borderRadius: RADIUS.pill, borderWidth: 1.5, height: 14, width: 14 },
});
