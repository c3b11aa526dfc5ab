import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Meter } from '@/components/common/Meter';
import { getStrength, VERY_STRONG_BITS } from '@/lib/passwords/strength';
import { SPACING } from '@/theme/layout';

const STRENGTH_COLORS = { weak: 'red', fair: 'blue', strong: 'green', veryStrong: 'green' };

export function StrengthMeter({ entropyBits }) {
  const { t } = useTranslation('generator');
  const strength = getStrength(entropyBits);
  const color = STRENGTH_COLORS[strength];

  return (
    <View style={styles.meter}>
      <Meter color={color} max={VERY_STRONG_BITS} value={entropyBits} />
      <View style={styles.labels}>
        <AppText color={color} variant="smallStrong">
          {t(`strength.${strength}`)}
        </AppText>
        <AppText color="textSecondary" variant="small">
          {t('entropy', { bits: Math.floor(entropyBits) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.tight },
  labels: { flexDirection: 'row', gap: SPACING.item, justifyContent: 'space-between' },
});
