import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useContainer';
import { DEFAULT_OPTIONS, generatePassword } from '@/lib/passwords/generatePassword';
import { showErrorToast } from '@/utils/toast';

/** The generator's options, and a password that always matches them. */
export function useGeneratedPassword() {
  const { t } = useTranslation('generator');
  const { crypto } = useServices();

  function createState(nextOptions) {
    return {
      options: nextOptions,
      password: generatePassword(nextOptions, crypto.getRandomValues),
    };
  }

  const [{ options, password }, setState] = useState(() => createState(DEFAULT_OPTIONS));
  const updateOptions = (changes) => setState(createState({ ...options, ...changes }));

  function setLength(length) {
    if (length !== options.length) updateOptions({ length });
  }

  function toggleCharacterSet(setName) {
    const setNames = options.setNames.includes(setName)
      ? options.setNames.filter((name) => name !== setName)
      : [...options.setNames, setName];
    if (setNames.length > 0) updateOptions({ setNames });
    else showErrorToast(t('lastSetRequired'));
  }

  return {
    options,
    password,
    regeneratePassword: () => setState(createState(options)),
    restorePassword: setState,
    setExcludesLookalikes: (excludesLookalikes) => updateOptions({ excludesLookalikes }),
    setLength,
    toggleCharacterSet,
  };
}
