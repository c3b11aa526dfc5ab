import {
  ACCOUNT_THREAT,
  ACTIVITY_ALERT,
  CALL_REQUEST,
  CANCELLATION_PROMPT,
  CARD_CHARGE,
  DEVICE_THREAT,
  LOAN_OFFER,
  PRIZE_OFFER,
  SHOP_PROMOTION,
  TRUSTED_CONTACT,
  UNEXPECTED_ORDER,
} from './lurePhrases.js';
import { findUnverifiedLink, isAccountAlert } from './parseMessage.js';
import { findPhrase } from './phrases.js';
import {
  BROKEN_PHONE,
  CLAIM_INSTRUCTION,
  LOTTERY_WIN,
  MONEY_OR_CONTACT_REQUEST,
  NEW_NUMBER,
  RELATIVE,
  REPLACEMENT_PHONE,
} from './scamPhrases.js';

const HELPLINE_PRETEXTS = [DEVICE_THREAT, LOAN_OFFER];
// Real fraud alerts use these too, but give a free, national-rate or landline number.
const PHONE_PRETEXTS = [...HELPLINE_PRETEXTS, ACCOUNT_THREAT, ACTIVITY_ALERT, CARD_CHARGE];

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
    findUnverifiedLink(message) && !isAccountAlert(message) ? matchPhrase(message) : null;
}

export function matchFamilyNewNumber({ words }) {
  if (!findPhrase(words, RELATIVE)) return null;
  const hasFollowUp =
    findPhrase(words, MONEY_OR_CONTACT_REQUEST) ?? findPhrase(words, REPLACEMENT_PHONE);
  const phrase = findPhrase(words, NEW_NUMBER) ?? (hasFollowUp && findPhrase(words, BROKEN_PHONE));
  return phrase && { params: { phrase } };
}

export function matchFamilyMoneyRequest({ words }, findings) {
  if (!findings.some(({ code }) => code === 'family_new_number')) return null;
  const isOtherNumber = findPhrase(words, NEW_NUMBER) ?? findPhrase(words, REPLACEMENT_PHONE);
  return isOtherNumber && findPhrase(words, MONEY_OR_CONTACT_REQUEST) ? { params: {} } : null;
}

const matchPrizePhrase = createLureMatcher(PRIZE_OFFER);

export function matchPrizeOffer(message) {
  const evidence = matchPrizePhrase(message);
  return evidence && !findPhrase(message.words, SHOP_PROMOTION) ? evidence : null;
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
  if (!/PHONE|HELPLINE/.test(words) || isAccountAlert(message)) return null;
  if (findPhrase(words, TRUSTED_CONTACT)) return null;
  if (message.links.length > 0 || !findPhrase(words, CALL_REQUEST)) return null;
  const pretexts = words.includes('HELPLINE') ? HELPLINE_PRETEXTS : PHONE_PRETEXTS;
  const orderPretexts = findPhrase(words, CANCELLATION_PROMPT) ? [UNEXPECTED_ORDER] : [];
  const phrase = [...orderPretexts, ...pretexts]
    .map((phrases) => findPhrase(words, phrases))
    .find(Boolean);
  return phrase ? { params: { phrase } } : null;
}
