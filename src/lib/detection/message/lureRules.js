import {
  ACCOUNT_THREAT,
  ACTIVITY_ALERT,
  CALL_REQUEST,
  CARD_CHARGE,
  DEVICE_THREAT,
  LOAN_OFFER,
  UNEXPECTED_ORDER,
} from './lurePhrases.js';
import { findLinkByRelation, findUnverifiedLink } from './parseMessage.js';
import { findPhrase } from './phrases.js';
import {
  BROKEN_PHONE,
  CLAIM_INSTRUCTION,
  LOTTERY_WIN,
  MONEY_FAVOR,
  NEW_NUMBER,
  RELATIVE,
} from './scamPhrases.js';

// Banks quote the end of the card or account number. Mass mailings cannot know it.
const PARTIAL_ACCOUNT_NUMBER =
  /(?:\bending(?: in| with)?|\b(?:card|a\/c|acct?|account)(?: no)?|x|\*|\.\.)[ .:(#-]{0,3}\d{3,6}\b/i;

const HELPLINE_PRETEXTS = [UNEXPECTED_ORDER, DEVICE_THREAT, LOAN_OFFER];
// Real fraud alerts use these too, but give a free or national-rate number.
const PHONE_PRETEXTS = [...HELPLINE_PRETEXTS, ACCOUNT_THREAT, ACTIVITY_ALERT, CARD_CHARGE];

function hasPartialAccountNumber({ prose }) {
  return PARTIAL_ACCOUNT_NUMBER.test(prose);
}

/** Creates a matcher that needs a phrase from every one of `phraseLists`, and quotes the first. */
export function createPhraseMatcher(phrases, ...otherPhraseLists) {
  return ({ words }) => {
    const phrase = findPhrase(words, phrases);
    const isMatch = phrase && otherPhraseLists.every((list) => findPhrase(words, list));
    return isMatch ? { params: { phrase } } : null;
  };
}

/** Creates a matcher that needs one of `phrases` and a link that is not verified. */
export function createLureMatcher(phrases) {
  const matchPhrase = createPhraseMatcher(phrases);
  return (message) =>
    findUnverifiedLink(message) && !hasPartialAccountNumber(message) ? matchPhrase(message) : null;
}

export function matchFamilyNewNumber({ words }) {
  if (!findPhrase(words, RELATIVE)) return null;
  const phrase =
    findPhrase(words, NEW_NUMBER) ??
    (findPhrase(words, MONEY_FAVOR) && findPhrase(words, BROKEN_PHONE));
  return phrase && { params: { phrase } };
}

export function matchFamilyMoneyRequest({ words }, findings) {
  const phrase =
    findings.some(({ code }) => code === 'family_new_number') && findPhrase(words, MONEY_FAVOR);
  return phrase ? { params: { phrase } } : null;
}

export function matchLotteryWin(message) {
  const phrase = findPhrase(message.words, LOTTERY_WIN);
  const isMatch =
    phrase &&
    (findUnverifiedLink(message) ||
      (message.links.length === 0 && findPhrase(message.words, CLAIM_INSTRUCTION)));
  return isMatch ? { params: { phrase } } : null;
}

export function matchCallbackLure(message) {
  const { words } = message;
  if (!/PHONE|HELPLINE/.test(words) || hasPartialAccountNumber(message)) return null;
  if (message.links.length > 0 || !findPhrase(words, CALL_REQUEST)) return null;
  const pretexts = words.includes('HELPLINE') ? HELPLINE_PRETEXTS : PHONE_PRETEXTS;
  const phrase = pretexts.map((phrases) => findPhrase(words, phrases)).find(Boolean);
  return phrase ? { params: { phrase } } : null;
}

export function matchUnrelatedSite(message, findings) {
  if (findings.some(({ code }) => code === 'sender_mismatch')) return null;
  const link = findLinkByRelation(message, ['unrelated']);
  return link && !hasPartialAccountNumber(message) ? { params: { site: link.siteDomain } } : null;
}
