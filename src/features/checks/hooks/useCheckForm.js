import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAllowance } from '@/features/usage/hooks/useAllowance';
import { useServices } from '@/hooks/useContainer';
import { createCheckSchema } from '@/validation/check.schema';

import { useDetectionPreload } from './useDetectionPreload';
import { useStartCheck } from './useStartCheck';

/** `kind` is 'url' or 'sms'. */
export function useCheckForm(kind) {
  const { t } = useTranslation('checks');
  const { clipboard } = useServices();
  const startCheck = useStartCheck();
  const { control, handleSubmit, reset, setError, setValue } = useForm({
    defaultValues: { input: '' },
    // A message arrives whole, whereas a link is invalid for most of the time it is being typed.
    mode: kind === 'sms' ? 'onChange' : 'onSubmit',
    resolver: yupResolver(createCheckSchema(kind)),
  });
  const input = useWatch({ control, name: 'input' });
  useDetectionPreload();

  async function pasteInput() {
    // A refused paste resolves to '' on iOS and rejects elsewhere.
    const text = await clipboard.readText().catch(() => '');
    if (text) setValue('input', text, { shouldValidate: true });
    else setError('input', { message: t('nothingToPaste') });
  }

  async function checkInput(values) {
    const { errorMessage } = await startCheck({ kind, input: values.input });
    if (errorMessage) setError('input', { message: errorMessage });
  }

  return {
    allowance: useAllowance(),
    control,
    inputLength: input.length,
    clearInput: () => reset(),
    pasteInput,
    submitForm: handleSubmit(checkInput),
  };
}
