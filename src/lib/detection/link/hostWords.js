import { parseWords } from '../lists/table.js';

// Words that scam hosts add to a brand to suggest an account, a payment or a delivery.
const LURE_WORDS = parseWords(`
  account accounts activate airdrop alert alerts auth authenticate billing cancel claim claims
  confirm customer customs delivery findmy fraud giftcard helpdesk id invoice locate locked login
  logins logon official package parcel password pay payee payment payments prize rebate recover
  recovery redeliver redelivery refund refunds renew renewal reschedule reset restore reward
  rewards secure secured security service shipment shipping signin signon sso support suspended
  toll tolls track tracking unlock unpaid update updates validate verification verified verify
  wallet webmail
`);

// Words that say nothing alone, but do not turn a brand into a different name.
const NEUTRAL_WORDS = parseWords(`
  access app apps au bank banking ca card care center centre co com connect de fr get gift go gov
  help home info jp live mail member mobile my net new online portal post prime services shop
  store tax team uk us usa user web www
`);

const LURE_WORD_SET = new Set(LURE_WORDS);
const FILLER_WORD = [...LURE_WORDS, ...NEUTRAL_WORDS]
  .sort((first, second) => second.length - first.length)
  .join('|');
const FILLER = new RegExp(`^(?:${FILLER_WORD}){0,3}$`);
const BETWEEN_FILLERS = new RegExp(`^(?:${FILLER_WORD})?(.{4,}?)(?:${FILLER_WORD}){0,2}$`);
// Shorter lure words occur by chance inside other words.
const LONG_LURE_WORD = new RegExp(LURE_WORDS.filter((word) => word.length > 4).join('|'));

/** Returns whether `letters` is empty or consists of lure words and neutral words. */
export function isFiller(letters) {
  return FILLER.test(letters);
}

/** Returns `part` without the filler at its ends: "mypaypa1login" gives "paypa1". */
export function removeFiller(part) {
  return BETWEEN_FILLERS.exec(part)?.[1] ?? part;
}

export function splitWords(text) {
  return text.match(/[a-z]+/g) ?? [];
}

export function hasLureWord(text) {
  return LONG_LURE_WORD.test(text) || splitWords(text).some((word) => LURE_WORD_SET.has(word));
}
