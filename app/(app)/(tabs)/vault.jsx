import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { VaultList } from '@/components/vault/VaultList';
import { VaultPlaceholder } from '@/components/vault/VaultPlaceholder';
import { useVault } from '@/features/vault/hooks/useVault';

export default function VaultRoute() {
  const { t } = useTranslation('vault');
  const vault = useVault();
  const hasEntries = vault.entryCount > 0;

  return (
    <Screen
      headerAction={
        hasEntries && (
          <Button
            aria-label={t('addPassword')}
            icon="plus"
            isSmall
            label={t('add')}
            onPress={vault.openAddPassword}
          />
        )
      }
      isScrollable={!hasEntries}
      isTab
      subtitle={t('subtitle', { count: vault.entryCount })}
      title={t('common:tabs.vault')}
    >
      {hasEntries ? <VaultList vault={vault} /> : <VaultPlaceholder vault={vault} />}
    </Screen>
  );
}
