import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyPassword } from '@/features/clipboard/hooks/useCopyPassword';
import { useScreenProtection } from '@/hooks/useScreenProtection';
import { showErrorToast } from '@/utils/toast';

/** Reveals and copies stored passwords. One is revealed at a time, until the user leaves. */
export function useStoredPasswords(decryptPassword) {
  const { t } = useTranslation('vault');
  const isProtected = useScreenProtection();
  const copyPassword = useCopyPassword();
  const [revealed, setRevealed] = useState(null);

  if (revealed && !isProtected) setRevealed(null);

  function runWithPassword(entry, action) {
    return decryptPassword(entry).then(action, () => showErrorToast(t('decryptFailed')));
  }

  function getRevealedPassword(entry) {
    return revealed?.entryId === entry.id ? revealed.password : null;
  }

  function toggleReveal(entry) {
    if (revealed?.entryId === entry.id) setRevealed(null);
    else runWithPassword(entry, (password) => setRevealed({ entryId: entry.id, password }));
  }

  return {
    isProtected,
    copyEntry: (entry) => runWithPassword(entry, copyPassword),
    getRevealedPassword,
    runWithPassword,
    toggleReveal,
  };
}
