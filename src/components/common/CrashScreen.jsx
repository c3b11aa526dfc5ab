import { useTranslation } from 'react-i18next';

import { FailureScreen } from './StatusScreens';

// The error itself is not shown, because its message could contain user input.
export function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return <FailureScreen message={t('crash.message')} onRetry={onRetry} title={t('crash.title')} />;
}
