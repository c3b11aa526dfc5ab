import { object, string } from 'yup';

import { i18n } from '@/i18n';
import { loadDetection } from '@/lib/loadDetection';

/** `kind` is 'url' or 'sms'. Yup's own url() is not used, because it rejects ordinary links. */
export function createCheckSchema(kind) {
  return object({
    input: string().test('checkable', async (input, { createError }) => {
      const { findInputError } = await loadDetection();
      const error = findInputError(kind, input);
      if (!error) return true;
      // A function stops Yup from expanding ${…} in a message that quotes the input.
      return createError({ message: () => i18n.t(`inputErrors:${error.code}`, error.params) });
    }),
  });
}
