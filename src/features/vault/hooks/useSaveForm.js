import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getVaultErrorCode } from '@/lib/vault/vaultError';

/** A form that writes to the vault. If `onSave(values)` rejects, it keeps its values and says why. */
export function useSaveForm({ defaultValues, schema, onSave }) {
  const { t } = useTranslation('vault');
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues,
    resolver: yupResolver(schema),
  });
  // The keyboard's return key can submit again while the Save button is disabled.
  const isSubmittingRef = useRef(false);

  async function saveValues(values) {
    try {
      await onSave(values);
    } catch (error) {
      setError('root', { message: t(`saveErrors.${getVaultErrorCode(error)}`) });
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await handleSubmit(saveValues)();
    isSubmittingRef.current = false;
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSaved: formState.isSubmitSuccessful,
    isSaving: formState.isSubmitting,
    saveError: formState.errors.root?.message,
    resetForm: reset,
    submitForm,
  };
}
