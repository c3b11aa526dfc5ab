import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Meter } from '@/components/common/Meter';

export function AllowanceCard({ allowance: { count, limit, isExhausted } }) {
  const { t } = useTranslation('home');

  return (
    <Card hasBrandStrip style={styles.card}>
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
  count: { flexShrink: 0 },
  usage: { alignItems: 'baseline', flexDirection: 'row' },
});
