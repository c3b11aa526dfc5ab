import { matchInstitutionRequest, matchSenderMismatch, matchUrgency } from './baseRules.js';

/**
 * A rule's `match(message, findings)` receives the record of parseMessage and the findings of the
 * rules before it. It returns null, or `{ params, variant?, weight? }` as a link rule does. Codes
 * and `params` are stored in History: codes must not change, and `params` must hold no secret.
 */
export const BASE_MESSAGE_RULES = [
  { code: 'urgency', weight: 20, match: matchUrgency },
  { code: 'institution_request', weight: 25, match: matchInstitutionRequest },
  { code: 'sender_mismatch', weight: 15, match: matchSenderMismatch },
];

export const MESSAGE_RULES = [...BASE_MESSAGE_RULES];
