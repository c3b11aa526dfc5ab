import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';

import { ServerDeletionNotice } from './ServerDeletionNotice';

function ServerDeletionOffer({ serverDeletion: { isPending, status, requestDeletion } }) {
  const { t } = useTranslation('privacy');
  const isSettled = status === 'done' || status === 'unconfigured';

  return (
    <>
      {!isSettled && (
        <Notice icon="cloud" message={t('wipe.serverFirst')}>
          <Button
            disabled={isPending}
            isSmall
            label={t('serverDeletion.action')}
            onPress={requestDeletion}
            variant="secondary"
          />
        </Notice>
      )}
      <ServerDeletionNotice status={status} />
    </>
  );
}

export function WipeDialog({ wipe, requiresTypedWord = false }) {
  const { t } = useTranslation('privacy');
  const [typedText, setTypedText] = useState('');
  const word = t('wipe.confirmationWord');
  const isConfirmed = !requiresTypedWord || typedText.trim().toUpperCase() === word;

  return (
    <Dialog
      confirmLabel={t(wipe.hasFailed ? 'common:retry' : 'common:delete')}
      icon="trash-2"
      isBusy={wipe.isStarting}
      isConfirmDisabled={!isConfirmed || wipe.serverDeletion.isPending}
      isDestructive
      message={t('wipe.message')}
      onCancel={wipe.closeDialog}
      onConfirm={wipe.confirmWipe}
      title={t('wipe.title')}
      tone="red"
    >
      <ServerDeletionOffer serverDeletion={wipe.serverDeletion} />
      {requiresTypedWord && (
        <TextField
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          label={t('wipe.typeWord', { word })}
          onChangeText={setTypedText}
          returnKeyType="done"
          value={typedText}
        />
      )}
      {wipe.hasFailed && <ErrorNotice message={t('wipe.notStarted')} />}
    </Dialog>
  );
}
