import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { PasswordText } from '@/components/passwords/PasswordText';
import { SPACING } from '@/theme/layout';
import { formatDateTime } from '@/utils/dates';

export function PasswordHistoryRow({ entry, history }) {
  const { t } = useTranslation('generator');
  const password = history.getRevealedPassword(entry);
  const date = formatDateTime(entry.createdAt);

  return (
    <Card style={styles.row}>
      <PasswordText password={password} variant="mono" />
      <View style={styles.footer}>
        <View style={styles.details}>
          <AppText color="textSecondary" variant="smallStrong">
            {t('history.length', { count: entry.length })}
          </AppText>
          <AppText color="textTertiary" variant="caption">
            {date}
          </AppText>
        </View>
        <View style={styles.actions}>
          <IconButton
            icon={password === null ? 'eye' : 'eye-off'}
            label={t(password === null ? 'history.revealEntry' : 'history.hideEntry', { date })}
            onPress={() => history.toggleReveal(entry)}
          />
          <IconButton
            icon="copy"
            label={t('history.copyEntry', { date })}
            onPress={() => history.copyEntry(entry)}
          />
          <IconButton
            icon="trash-2"
            label={t('history.deleteEntry', { date })}
            onPress={() => history.requestDelete(entry)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginBottom: SPACING.item, paddingBottom: 8 },
  footer: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  details: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', marginHorizontal: -14 },
});
