import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function ProgressScreen() {
  return (
    <Screen isScrollable={false}>
      <LoadingState />
    </Screen>
  );
}

/** Shown instead of the app. `children` are further actions below Retry. */
export function FailureScreen({ title, message, onRetry, children }) {
  const { t } = useTranslation();
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen>
      <EmptyState icon="alert-circle" message={message} title={title} tone="red">
        <Button label={t('retry')} onPress={onRetry} />
        {children}
      </EmptyState>
    </Screen>
  );
}
