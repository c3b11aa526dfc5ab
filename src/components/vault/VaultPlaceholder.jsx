import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { StoreRecovery } from '@/components/passwords/StoreRecovery';

export function VaultPlaceholder({ vault: { recovery, openAddPassword, openGenerator } }) {
  const { t } = useTranslation('vault');

  if (recovery.status !== 'ready') return <StoreRecovery recovery={recovery} storeName="vault" />;

  return (
    <EmptyState icon="lock" message={t('empty.message')} title={t('empty.title')} tone="purple">
      <Button icon="key" label={t('makePassword')} onPress={openGenerator} />
      <Button icon="plus" label={t('addPassword')} onPress={openAddPassword} variant="secondary" />
    </EmptyState>
  );
}
