import { createErrorResult } from './inputError.js';
import { MAX_MESSAGE_LENGTH, MAX_URL_LENGTH } from './limits.js';

const MAX_LENGTH_BY_KIND = new Map([
  ['url', MAX_URL_LENGTH],
  ['qr', MAX_URL_LENGTH],
  ['sms', MAX_MESSAGE_LENGTH],
]);

const VISIBLE_CHARACTER = /[^\s\0-\x1f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

/** Returns `{ error }` for an unknown `kind` or an empty or over-long `input`, else `{}`. */
export function validateInput(kind, input) {
  const maxLength = MAX_LENGTH_BY_KIND.get(kind);
  if (maxLength === undefined) return createErrorResult('unknown_kind');
  if (typeof input !== 'string') return createErrorResult('not_text');
  if (input.length > maxLength) return createErrorResult(`${kind}_too_long`, { maxLength });
  if (!VISIBLE_CHARACTER.test(input)) return createErrorResult(`${kind}_empty`);
  return {};
}
