import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Screen } from '@/components/common/Screen';
import { PasswordField } from '@/components/passwords/PasswordField';
import { getDiscardDialogProps } from '@/components/vault/discardDialog';
import { LabelField } from '@/components/vault/LabelField';
import { NoBackupNotice, SaveErrorNotice } from '@/components/vault/SaveNotices';
import { useAddPassword } from '@/features/vault/hooks/useAddPassword';

export default function AddPasswordRoute() {
  const { t } = useTranslation('vault');
  const { form, isConfirmingDiscard, isProtected, ...discardActions } = useAddPassword();
  const passwordInputRef = useRef(null);

  return (
    <Screen
      footer={
        <Button
          icon="lock"
          isBusy={form.isSaving || form.isSaved}
          label={t('save')}
          onPress={form.submitForm}
        />
      }
      title={t('addPassword')}
    >
      {form.saveError && <SaveErrorNotice message={form.saveError} />}
      <LabelField
        control={form.control}
        enterKeyHint="next"
        isProtected={isProtected}
        onSubmitEditing={() => passwordInputRef.current.focus()}
        submitBehavior="submit"
      />
      <PasswordField
        control={form.control}
        enterKeyHint="done"
        hint={t('password.hint')}
        isProtected={isProtected}
        onSubmitEditing={form.submitForm}
        ref={passwordInputRef}
      />
      <NoBackupNotice />
      {isConfirmingDiscard && <Dialog {...getDiscardDialogProps(t, discardActions)} />}
    </Screen>
  );
}
