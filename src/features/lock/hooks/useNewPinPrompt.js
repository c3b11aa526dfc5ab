import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatureStore } from '@/hooks/useContainer';

import { createLockStore } from '../lock.store';
import { PIN_LENGTH } from '../pin';

/** Returns the props of a PinPrompt that takes a new PIN twice and saves it. */
export function useNewPinPrompt(onSaved) {
  const { t } = useTranslation('lock');
  const savePin = useFeatureStore(createLockStore, (state) => state.savePin);
  const [firstPin, setFirstPin] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const step = firstPin === null ? 'choose' : 'repeat';

  function restartWithError(errorKey) {
    setFirstPin(null);
    setErrorMessage(t(errorKey));
  }

  async function submitPin(pin) {
    setErrorMessage(null);
    if (firstPin === null) setFirstPin(pin);
    else if (pin !== firstPin) restartWithError('errors.mismatch');
    else await savePin(pin).then(onSaved, () => restartWithError('errors.saveFailed'));
  }

  return {
    errorMessage,
    hint: t(`newPin.${step}.hint`, PIN_LENGTH),
    icon: 'key',
    pinLength: PIN_LENGTH,
    title: t(`newPin.${step}.title`),
    onSubmit: submitPin,
  };
}
