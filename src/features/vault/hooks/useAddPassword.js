import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatureStore } from '@/hooks/useContainer';
import { useScreenProtection } from '@/hooks/useScreenProtection';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { vaultEntrySchema } from '@/validation/password.schema';

import { createVaultStore } from '../vault.store';
import { useSaveForm } from './useSaveForm';

export function useAddPassword() {
  const { t } = useTranslation('vault');
  const navigation = useNavigation();
  const addEntry = useFeatureStore(createVaultStore, (state) => state.addEntry);
  const [blockedAction, setBlockedAction] = useState(null);
  const form = useSaveForm({
    defaultValues: { label: '', password: '' },
    schema: vaultEntrySchema,
    onSave: (values) => addEntry(values).then(() => showToast(t('saved'))),
  });

  usePreventRemove(form.isDirty && !form.isSaved, ({ data }) => setBlockedAction(data.action));

  // An effect, so that the screen leaves only after a render has lifted the guard above.
  useEffect(() => {
    if (form.isSaved) goBack();
  }, [form.isSaved]);

  function confirmDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    form,
    isConfirmingDiscard: blockedAction !== null,
    isProtected: useScreenProtection(),
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard,
  };
}
