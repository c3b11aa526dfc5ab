import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { RecordList } from '@/components/common/RecordList';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { OptionPills } from '@/components/common/OptionPills';
import { PremiumButton } from '@/components/premium/PremiumButton';
import { SPACING } from '@/theme/layout';

import { HistoryRow } from './HistoryRow';

const FILTERS = ['all', 'url', 'qr', 'sms'];

function ListHeader({ history: { filter, isPremium, unreadableCount, setFilter } }) {
  const { t } = useTranslation('history');
  const options = FILTERS.map((value) => ({ value, label: t(`kinds.${value}`) }));

  return (
    <View style={styles.header}>
      {!isPremium && (
        <Notice icon="pause-circle" message={t('paused')} tone="purple">
          <PremiumButton isSmall variant="secondary" />
        </Notice>
      )}
      {unreadableCount > 0 && <ErrorNotice message={t('unreadable', { count: unreadableCount })} />}
      <OptionPills label={t('filterLabel')} onChange={setFilter} options={options} value={filter} />
    </View>
  );
}

export function HistoryList({ history }) {
  const { t } = useTranslation('history');

  return (
    <RecordList
      contentContainerStyle={styles.content}
      data={history.records}
      ListEmptyComponent={
        <EmptyState
          icon="filter"
          message={t('noMatch.message')}
          title={t('noMatch.title')}
          tone="blue"
        />
      }
      ListFooterComponent={
        <AppText align="center" color="textTertiary" variant="caption">
          {t('retention', history.retention)}
        </AppText>
      }
      ListHeaderComponent={<ListHeader history={history} />}
      renderItem={({ item }) => (
        <HistoryRow onDelete={history.deleteRecord} onOpen={history.openRecord} record={item} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.gutter, paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.tight, paddingVertical: SPACING.tight },
});
