import { useState } from 'react';

import { labelSchema } from '@/validation/password.schema';

import { useSaveForm } from './useSaveForm';

/** The state of a LabelDialog, which closes once `onSave(label)` resolves. */
export function useLabelDialog(onSave) {
  const [step, setStep] = useState('closed');
  const closeDialog = () => setStep('closed');
  const form = useSaveForm({
    defaultValues: { label: '' },
    schema: labelSchema,
    onSave: ({ label }) => onSave(label).then(closeDialog),
  });

  function openDialog(label) {
    form.resetForm({ label });
    setStep('editing');
  }

  return {
    form,
    isConfirmingDiscard: step === 'confirmingDiscard',
    isOpen: step !== 'closed',
    cancelDiscard: () => setStep('editing'),
    confirmDiscard: closeDialog,
    openDialog,
    requestClose: () => setStep(form.isDirty ? 'confirmingDiscard' : 'closed'),
  };
}
