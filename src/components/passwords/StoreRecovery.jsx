import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The page for an encrypted store that has not opened. `storeName` is 'vault' or 'passwordHistory'. */
export function StoreRecovery({ recovery, storeName }) {
  const { t } = useTranslation('vault');
  const { canReset, status } = recovery;
  const title = t(`stores.${storeName}.${canReset ? 'unreadableTitle' : 'unopenedTitle'}`);
  useAnnouncement(status !== 'loading' && title);

  if (status === 'loading') return <LoadingState />;

  return (
    <EmptyState
      icon={status === 'keyLost' ? 'key' : 'alert-circle'}
      message={t(`loadErrors.${status}`)}
      title={title}
      tone={canReset ? 'red' : 'purple'}
    >
      {status !== 'newerVersion' && (
        <Button label={t('common:retry')} onPress={recovery.retryLoad} />
      )}
      {canReset && (
        <Button
          label={t(`stores.${storeName}.reset`)}
          onPress={recovery.requestReset}
          variant="secondary"
        />
      )}
      {recovery.isConfirmingReset && (
        <Dialog
          confirmLabel={t('reset.confirm')}
          icon="trash-2"
          isDestructive
          message={t('reset.message')}
          onCancel={recovery.cancelReset}
          onConfirm={recovery.confirmReset}
          title={t(`stores.${storeName}.resetTitle`)}
          tone="red"
        />
      )}
    </EmptyState>
  );
}
