import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Screen } from '@/components/common/Screen';
import { HistoryList } from '@/components/history/HistoryList';
import { HistoryPlaceholder } from '@/components/history/HistoryPlaceholder';
import { useHistory } from '@/features/history/hooks/useHistory';

export default function HistoryRoute() {
  const { t } = useTranslation('history');
  const history = useHistory();
  const { hasRecords } = history;

  return (
    <Screen
      headerAction={
        hasRecords && (
          <Button isSmall label={t('clearAll')} onPress={history.requestClear} variant="quiet" />
        )
      }
      isScrollable={!hasRecords}
      isTab
      subtitle={t('subtitle')}
      title={t('common:tabs.history')}
    >
      {hasRecords ? <HistoryList history={history} /> : <HistoryPlaceholder history={history} />}
      {history.isConfirmingClear && (
        <Dialog
          confirmLabel={t('clearAll')}
          icon="trash-2"
          isDestructive
          message={t('confirmClear.message')}
          onCancel={history.cancelClear}
          onConfirm={history.confirmClear}
          title={t('confirmClear.title')}
          tone="red"
        />
      )}
    </Screen>
  );
}
