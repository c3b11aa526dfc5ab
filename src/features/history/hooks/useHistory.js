import { router, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { ROUTES } from '@/constants/routes';
import { createChecksStore } from '@/features/checks/checks.store';
import { usePlan } from '@/features/plan/hooks/usePlan';
import { useFeatureStore, useInstance } from '@/hooks/useContainer';
import { i18n } from '@/i18n';
import { showErrorToast } from '@/utils/toast';

import { createHistoryStore, MAX_HISTORY_BYTES, MAX_HISTORY_COUNT } from '../history.store';

const RETENTION = { maxCount: MAX_HISTORY_COUNT, maxMegabytes: MAX_HISTORY_BYTES / 1_000_000 };

function reportDeleteError() {
  showErrorToast(i18n.t('history:deleteFailed'));
}

export function useHistory() {
  const { isPremium } = usePlan();
  const navigation = useNavigation();
  const checksStore = useInstance(createChecksStore);
  const { status, records, unreadableCount, load, removeRecord, clearRecords } =
    useFeatureStore(createHistoryStore);
  const [filter, setFilter] = useState('all');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  useEffect(() => {
    load();
  }, [load]);

  // Both are stable, so that adding or deleting one row does not re-render the others.
  const deleteRecord = useCallback(
    (record) => removeRecord(record.id).catch(reportDeleteError),
    [removeRecord],
  );
  const openRecord = useCallback(
    (record) => {
      if (!navigation.isFocused()) return;
      checksStore.getState().putResult(record);
      router.navigate({ pathname: ROUTES.result, params: { id: record.id } });
    },
    [checksStore, navigation],
  );

  function confirmClear() {
    setIsConfirmingClear(false);
    setFilter('all');
    clearRecords().catch(reportDeleteError);
  }

  return {
    filter,
    hasRecords: records.length + unreadableCount > 0,
    isConfirmingClear,
    isPremium,
    records: filter === 'all' ? records : records.filter((record) => record.kind === filter),
    retention: RETENTION,
    status,
    unreadableCount,
    cancelClear: () => setIsConfirmingClear(false),
    confirmClear,
    deleteRecord,
    openRecord,
    requestClear: () => setIsConfirmingClear(true),
    retryLoad: load,
    setFilter,
  };
}
