import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBreachCheck } from '@/features/breach/hooks/useBreachCheck';
import { goBack } from '@/utils/navigation';
import { showErrorToast, showToast } from '@/utils/toast';

import { createVaultStore } from '../vault.store';
import { useEncryptedStore } from './useEncryptedStore';
import { useLabelDialog } from './useLabelDialog';
import { useStoredPasswords } from './useStoredPasswords';

function getStoredBreachResult({ lastBreachCount, lastBreachCheckedAt }) {
  if (lastBreachCount === null) return null;
  return { status: 'answered', count: lastBreachCount, checkedAt: lastBreachCheckedAt };
}

function findReusingLabels(entries, { id, fingerprint }) {
  return entries
    .filter((entry) => entry.fingerprint === fingerprint && entry.id !== id)
    .map((entry) => entry.label);
}

export function useVaultEntry() {
  const { t } = useTranslation('vault');
  const { id } = useLocalSearchParams();
  const vault = useEncryptedStore(createVaultStore);
  const passwords = useStoredPasswords(vault.decryptPassword);
  const breach = useBreachCheck(id);
  const renameDialog = useLabelDialog((label) => vault.renameEntry(id, label));
  const [deleteStep, setDeleteStep] = useState('idle');

  const entry = vault.entries.find((candidate) => candidate.id === id);
  if (!entry) {
    return { entry: null, isPending: vault.status === 'loading' || deleteStep === 'deleting' };
  }

  async function checkPassword(password) {
    const result = await breach.checkPassword(password);
    if (result?.status !== 'answered') return;
    await vault.saveBreachResult(id, result).catch(() => showErrorToast(t('entry.resultNotSaved')));
  }

  async function confirmDelete() {
    setDeleteStep('deleting');
    try {
      await vault.removeEntry(id);
      showToast(t('entry.deleted'));
      goBack();
    } catch {
      setDeleteStep('idle');
      showErrorToast(t('deleteFailed'));
    }
  }

  return {
    breach,
    entry,
    isConfirmingDelete: deleteStep === 'confirming',
    isProtected: passwords.isProtected,
    renameDialog,
    reusingLabels: findReusingLabels(vault.entries, entry),
    revealedPassword: passwords.getRevealedPassword(entry),
    storedBreachResult: getStoredBreachResult(entry),
    cancelDelete: () => setDeleteStep('idle'),
    checkBreach: () => passwords.runWithPassword(entry, checkPassword),
    confirmDelete,
    copyPassword: () => passwords.copyEntry(entry),
    requestDelete: () => setDeleteStep('confirming'),
    requestRename: () => renameDialog.openDialog(entry.label),
    toggleReveal: () => passwords.toggleReveal(entry),
  };
}
