import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen, ProgressScreen } from '@/components/common/StatusScreens';
import { useLifecycle } from '@/features/startup/hooks/useLifecycle';

/** Mounts `children` only while the container is running: after startup, and outside a wipe. */
export function StartupGuard({ children }) {
  const { t } = useTranslation();
  const { status, wipeCount, retryWipe, start } = useLifecycle();

  switch (status) {
    case 'ready':
      return <Fragment key={wipeCount}>{children}</Fragment>;
    case 'startFailed':
      return (
        <FailureScreen
          message={t('lock:startFailed.message')}
          onRetry={start}
          title={t('lock:startFailed.title')}
        />
      );
    case 'wipeFailed':
      return (
        <FailureScreen
          message={t('privacy:wipe.failed.message')}
          onRetry={retryWipe}
          title={t('privacy:wipe.failed.title')}
        />
      );
    default:
      return <ProgressScreen />;
  }
}
