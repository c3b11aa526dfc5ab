import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Meter } from '@/components/common/Meter';
import { useTheme } from '@/hooks/useTheme';
import { DANGEROUS_MIN_SCORE, MAX_SCORE, SUSPICIOUS_MIN_SCORE } from '@/lib/detection/verdict';

const BANDS = [
  [0, SUSPICIOUS_MIN_SCORE],
  [SUSPICIOUS_MIN_SCORE, DANGEROUS_MIN_SCORE],
  [DANGEROUS_MIN_SCORE, MAX_SCORE],
];

export function ScoreCard({ score }) {
  const { t } = useTranslation('result');
  const { colors } = useTheme();

  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <AppText color="textTertiary" variant="overline">
          {t('score.title')}
        </AppText>
        <AppText variant="subheading">{t('score.value', { score, maxScore: MAX_SCORE })}</AppText>
      </View>
      <Meter color="text" max={MAX_SCORE} value={score} />
      <View aria-hidden style={styles.scale}>
        {BANDS.map(([minScore, maxScore]) => (
          <View
            key={minScore}
            style={[
              styles.band,
              { borderColor: colors.inputBorder, width: `${maxScore - minScore}%` },
            ]}
          >
            <AppText color="textTertiary" variant="caption">
              {minScore}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: 4,
  },
  scale: { flexDirection: 'row' },
  band: { borderLeftWidth: 1, paddingLeft: 4 },
});
