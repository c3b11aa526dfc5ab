import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlan } from '@/features/plan/hooks/usePlan';
import { useEncryptedStore } from '@/features/vault/hooks/useEncryptedStore';
import { useStoredPasswords } from '@/features/vault/hooks/useStoredPasswords';
import { showErrorToast } from '@/utils/toast';

import { createPasswordHistoryStore, MAX_PASSWORD_HISTORY_COUNT } from '../passwordHistory.store';

export function usePasswordHistory() {
  const { t } = useTranslation('vault');
  const { clearEntries, decryptPassword, entries, recovery, removeEntry } = useEncryptedStore(
    createPasswordHistoryStore,
  );
  // Deleting one entry is confirmed too, since it may be the only copy of a password in use.
  const [pendingDeletion, setPendingDeletion] = useState(null);

  function confirmDeletion() {
    setPendingDeletion(null);
    const { scope, entryId } = pendingDeletion;
    const deletion = scope === 'all' ? clearEntries() : removeEntry(entryId);
    deletion.catch(() => showErrorToast(t('deleteFailed')));
  }

  return {
    ...useStoredPasswords(decryptPassword),
    deletionScope: pendingDeletion?.scope,
    entries,
    isPremium: usePlan().isPremium,
    maxCount: MAX_PASSWORD_HISTORY_COUNT,
    recovery,
    cancelDeletion: () => setPendingDeletion(null),
    confirmDeletion,
    requestClear: () => setPendingDeletion({ scope: 'all' }),
    requestDelete: (entry) => setPendingDeletion({ scope: 'one', entryId: entry.id }),
  };
}
