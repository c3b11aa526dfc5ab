import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { ROUTES } from '@/constants/routes';

export function MissingEntry({ isPending }) {
  const { t } = useTranslation('vault', { keyPrefix: 'entry' });
  if (isPending) return <LoadingState />;

  return (
    <EmptyState icon="key" message={t('missingMessage')} title={t('missingTitle')} tone="purple">
      <Button label={t('openVault')} onPress={() => router.dismissTo(ROUTES.vault)} />
    </EmptyState>
  );
}
