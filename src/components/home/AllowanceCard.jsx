import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Meter } from '@/components/common/Meter';
import { useTheme } from '@/hooks/useTheme';

export function AllowanceCard({ allowance: { count, limit, isExhausted } }) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <View style={[styles.strip, { backgroundColor: colors.brandFill }]} />
      <AppText color="textTertiary" variant="overline">
        {t('allowance.title')}
      </AppText>
      <View accessible style={styles.usage}>
        <AppText style={styles.count} variant="display">
          {count}{' '}
        </AppText>
        <AppText color="textSecondary">{t('allowance.used', { limit })}</AppText>
      </View>
      <Meter max={limit} value={count} />
      <AppText color="textSecondary" variant="small">
        {t(isExhausted ? 'allowance.exhausted' : 'allowance.remaining', {
          remaining: limit - count,
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 18 },
  strip: { height: 3, left: 0, position: 'absolute', right: 0, top: 0 },
  count: { flexShrink: 0 },
  usage: { alignItems: 'baseline', flexDirection: 'row' },
});
