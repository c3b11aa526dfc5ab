import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

// The error itself is not shown, because its message could contain user input.
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        message={t('crash.message')}
        title={t('crash.title')}
        tone="red"
      >
        <Button label={t('retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
