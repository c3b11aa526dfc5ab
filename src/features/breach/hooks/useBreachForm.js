import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useScreenProtection } from '@/hooks/useScreenProtection';
import { passwordSchema } from '@/validation/password.schema';

import { useBreachCheck } from './useBreachCheck';

export function useBreachForm() {
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(passwordSchema),
  });
  const breach = useBreachCheck(useWatch({ control, name: 'password' }));

  function checkPassword({ password }) {
    // On a small phone the keyboard would cover the result.
    Keyboard.dismiss();
    return breach.checkPassword(password);
  }

  return {
    breach,
    control,
    isProtected: useScreenProtection(),
    submitForm: handleSubmit(checkPassword),
  };
}
