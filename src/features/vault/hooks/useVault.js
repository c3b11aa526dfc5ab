import { router, useNavigation } from 'expo-router';
import { useMemo, useState } from 'react';

import { ROUTES } from '@/constants/routes';
import { useScreenProtection } from '@/hooks/useScreenProtection';
import { findReusedFingerprints, searchEntries } from '@/lib/vault/entrySearch';

import { createVaultStore } from '../vault.store';
import { useEncryptedStore } from './useEncryptedStore';

export function useVault() {
  const navigation = useNavigation();
  const { entries, recovery } = useEncryptedStore(createVaultStore);
  const [query, setQuery] = useState('');
  const [previousCount, setPreviousCount] = useState(entries.length);

  if (entries.length !== previousCount) {
    setPreviousCount(entries.length);
    // An earlier search must not hide the entry that was just saved.
    if (entries.length > previousCount) setQuery('');
  }

  function openEntry(entry) {
    if (!navigation.isFocused()) return;
    router.navigate({ pathname: ROUTES.vaultEntry, params: { id: entry.id } });
  }

  return {
    entryCount: entries.length,
    isProtected: useScreenProtection(),
    matchingEntries: useMemo(() => searchEntries(entries, query), [entries, query]),
    query,
    recovery,
    reusedFingerprints: useMemo(() => findReusedFingerprints(entries), [entries]),
    openAddPassword: () => router.navigate(ROUTES.addPassword),
    openEntry,
    openGenerator: () => router.navigate(ROUTES.generator),
    setQuery,
  };
}
