import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBreachCheck } from '@/features/breach/hooks/useBreachCheck';
import { useCopyPassword } from '@/features/clipboard/hooks/useCopyPassword';
import { usePlan } from '@/features/plan/hooks/usePlan';
import { useLabelDialog } from '@/features/vault/hooks/useLabelDialog';
import { createVaultStore } from '@/features/vault/vault.store';
import { useFeatureStore } from '@/hooks/useContainer';
import { useScreenProtection } from '@/hooks/useScreenProtection';
import { getEntropyBits } from '@/lib/passwords/generatePassword';
import { showToast } from '@/utils/toast';

import { useGeneratedPassword } from './useGeneratedPassword';
import { usePasswordRecording } from './usePasswordRecording';

export function useGenerator() {
  const { t } = useTranslation('vault');
  const { isPremium } = usePlan();
  const isProtected = useScreenProtection();
  const generated = useGeneratedPassword();
  const { options, password } = generated;
  const [isSliding, setIsSliding] = useState(false);
  const [unsavedCopy, setUnsavedCopy] = useState(null);
  const [savedPassword, setSavedPassword] = useState(null);
  const recording = usePasswordRecording(password, isSliding);
  const breach = useBreachCheck(password);
  const copyToClipboard = useCopyPassword();
  const addEntry = useFeatureStore(createVaultStore, (state) => state.addEntry);

  const saveDialog = useLabelDialog(async (label) => {
    await addEntry({ label, password, breachResult: breach.result });
    setSavedPassword(password);
    if (password === unsavedCopy?.password) setUnsavedCopy(null);
    showToast(t('saved'));
  });

  function checkBreach() {
    recording.recordCurrentPassword();
    breach.checkPassword(password);
  }

  function copyPassword() {
    recording.recordCurrentPassword();
    if (password !== savedPassword) setUnsavedCopy({ options, password });
    copyToClipboard(password);
  }

  function requestSave() {
    recording.recordCurrentPassword();
    saveDialog.openDialog('');
  }

  return {
    ...generated,
    breach,
    entropyBits: getEntropyBits(options),
    hasRecordingFailed: recording.hasFailed,
    isCopyReplaced: password !== unsavedCopy?.password,
    isProtected,
    isSaved: password === savedPassword,
    needsSaveReminder: !isPremium && unsavedCopy !== null,
    saveDialog,
    checkBreach,
    copyPassword,
    requestSave,
    restoreCopiedPassword: () => generated.restorePassword(unsavedCopy),
    setIsSliding,
  };
}
