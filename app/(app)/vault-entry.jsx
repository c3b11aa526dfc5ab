import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { EntryDetails } from '@/components/vault/EntryDetails';
import { MissingEntry } from '@/components/vault/MissingEntry';
import { useVaultEntry } from '@/features/vault/hooks/useVaultEntry';

export default function VaultEntryRoute() {
  const { t } = useTranslation('vault');
  const details = useVaultEntry();

  return (
    <Screen title={t('entry.title')}>
      {details.entry ? (
        <EntryDetails details={details} />
      ) : (
        <MissingEntry isPending={details.isPending} />
      )}
    </Screen>
  );
}
