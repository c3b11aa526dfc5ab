import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { PremiumButton } from '@/components/premium/PremiumButton';

export function HistoryPlaceholder({ history: { status, isPremium, retryLoad } }) {
  const { t } = useTranslation('history');

  if (status === 'loading') return <LoadingState />;
  if (status === 'error') {
    return (
      <EmptyState
        icon="alert-circle"
        message={t('error.message')}
        title={t('error.title')}
        tone="red"
      >
        <Button label={t('common:retry')} onPress={retryLoad} />
      </EmptyState>
    );
  }
  if (isPremium)
    return (
      <EmptyState icon="clock" message={t('empty.message')} title={t('empty.title')} tone="blue" />
    );

  return (
    <EmptyState icon="clock" message={t('upsell.message')} title={t('upsell.title')} tone="purple">
      <PremiumButton />
    </EmptyState>
  );
}
