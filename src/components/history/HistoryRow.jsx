import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { SwipeToDelete } from '@/components/common/SwipeToDelete';
import { VERDICT_STYLES } from '@/theme/verdicts';
import { summarizeCheck } from '@/utils/checkSummary';
import { formatDateTime } from '@/utils/dates';

export const HistoryRow = memo(function HistoryRow({ record, onOpen, onDelete }) {
  const { t } = useTranslation('history');
  const title = summarizeCheck(record);

  return (
    <SwipeToDelete
      deleteLabel={t('deleteRecord', { title })}
      key={record.id}
      onDelete={() => onDelete(record)}
      onPress={() => onOpen(record)}
    >
      <IconTile size={32} {...VERDICT_STYLES[record.verdict]} />
      <View style={styles.text}>
        {/* A host is never truncated, because its end is what identifies the site. */}
        <AppText numberOfLines={record.link ? undefined : 1} variant="bodyStrong">
          {title}
        </AppText>
        <AppText color="textSecondary" variant="smallStrong">
          {t(`common:verdicts.${record.verdict}`)} · {t(`kinds.${record.kind}`)}
        </AppText>
        <AppText color="textTertiary" variant="caption">
          {formatDateTime(record.createdAt)}
        </AppText>
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
});
