import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';

import { getDiscardDialogProps } from './discardDialog';
import { LabelField } from './LabelField';
import { SaveErrorNotice } from './SaveNotices';

/** Asks for a label. `dialog` is the value of useLabelDialog. */
export function LabelDialog({ dialog, icon, isProtected, title, children }) {
  const { t } = useTranslation('vault');
  const { control, isSaving, saveError, submitForm } = dialog.form;

  if (!dialog.isOpen) return null;
  // Both steps share one Dialog, as iOS cannot present a modal while it dismisses another.
  if (dialog.isConfirmingDiscard) return <Dialog {...getDiscardDialogProps(t, dialog)} />;

  return (
    <Dialog
      confirmLabel={t('save')}
      icon={icon}
      isBusy={isSaving}
      onCancel={dialog.requestClose}
      onConfirm={submitForm}
      title={title}
      tone="purple"
    >
      <LabelField
        control={control}
        enterKeyHint="done"
        isProtected={isProtected}
        onSubmitEditing={submitForm}
      />
      {saveError ? <SaveErrorNotice message={saveError} /> : children}
    </Dialog>
  );
}
