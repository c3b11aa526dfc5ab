import { i18n } from '@/i18n';

import { toDisplayText } from './displayText';

const MAX_SUMMARY_LENGTH = 120;

function summarizePayload({ type, fields }) {
  const value = fields.find((field) => !field.isSecret)?.value;
  return [type !== 'text' && i18n.t(`qrPayload:types.${type}`), value].filter(Boolean).join(': ');
}

/** Returns one line that identifies a checked link, message or QR code in a list. */
export function summarizeCheck({ link, payload, input }) {
  if (link) return link.host;
  const text = payload ? summarizePayload(payload) : input;
  return toDisplayText(text.replace(/\s+/g, ' ').trim().slice(0, MAX_SUMMARY_LENGTH));
}
