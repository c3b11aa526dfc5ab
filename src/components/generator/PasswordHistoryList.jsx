import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { RecordList } from '@/components/common/RecordList';
import { PremiumButton } from '@/components/premium/PremiumButton';
import { SPACING } from '@/theme/layout';

import { PasswordHistoryRow } from './PasswordHistoryRow';

export function PasswordHistoryList({ history }) {
  const { t } = useTranslation('generator', { keyPrefix: 'history' });

  return (
    <RecordList
      contentContainerStyle={styles.content}
      data={history.entries}
      ListHeaderComponent={
        <View style={styles.header}>
          {!history.isPremium && (
            <Notice icon="pause-circle" message={t('paused')} tone="purple">
              <PremiumButton isSmall variant="secondary" />
            </Notice>
          )}
          <AppText color="textTertiary" variant="small">
            {t('retention', { maxCount: history.maxCount })}
          </AppText>
        </View>
      }
      renderItem={({ item }) => <PasswordHistoryRow entry={item} history={history} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.tight },
  header: { gap: SPACING.item, paddingBottom: SPACING.section },
});
