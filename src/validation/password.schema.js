import { countGraphemes } from 'unicode-segmenter/grapheme';
import { object, string } from 'yup';

import { i18n } from '@/i18n';

const MAX_LABEL_LENGTH = 60;
const MAX_PASSWORD_LENGTH = 1000;
// Enough for the longest emoji. Stacked accents could otherwise make one character of any size.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

// Anything but white space, controls, and zero-width or directional formatting characters.
const VISIBLE_CHARACTER =
  /[^\s\u0000-\u001F\u007F-\u009F\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

/** Counts characters as users see them, so an emoji or an accented letter is one. */
function createLengthTest(maxLength, messageKey) {
  return {
    name: 'maxLength',
    message: () => i18n.t(messageKey, { maxLength }),
    test: (text) =>
      text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && countGraphemes(text) <= maxLength,
  };
}

const label = string()
  .transform((text) => text.replace(/\s+/g, ' ').trim())
  .matches(VISIBLE_CHARACTER, { message: () => i18n.t('vault:label.required') })
  .test(createLengthTest(MAX_LABEL_LENGTH, 'vault:label.tooLong'));

// A password is never trimmed or normalized.
const password = string()
  .required(() => i18n.t('vault:password.required'))
  .test(createLengthTest(MAX_PASSWORD_LENGTH, 'vault:password.tooLong'));

export const labelSchema = object({ label });
export const passwordSchema = object({ password });
export const vaultEntrySchema = object({ label, password });
