import { parseWords } from '../lists/table.js';

// Words for an account problem or a payout, which legitimate site names seldom hold.
export const HIGH_RISK_WORDS = parseWords(`
  airdrop confirm locked redeliver redelivery reschedule suspended unauthorised unauthorized unpaid
  validate verification verify
`);

// Words that scam hosts add to a brand to suggest an account, a payment or a delivery.
const LURE_WORDS = [
  ...HIGH_RISK_WORDS,
  ...parseWords(`
    account accounts activate alert alerts auth authenticate billing cancel claim claims customer
    customs delivery findmy fraud giftcard helpdesk id invoice locate login logins logon official
    package parcel password pay payee payment payments prize rebate recover recovery refund refunds
    renew renewal reset restore reward rewards secure secured security shipment shipping signin
    signon sso support toll tolls track tracking unlock update updates verified wallet webmail
  `),
];

// Words that say nothing alone, but do not turn a brand into a different name.
const NEUTRAL_WORDS = parseWords(`
  access app apps au bank banking ca card care center centre co com connect de fr get gift go gov
  help home info jp live mail member mobile my net new online portal post prime service services
  shop store tax team uk us usa user web www
`);

function sortLongestFirst(words) {
  return [...words].sort((first, second) => second.length - first.length);
}

// A stop word can be joined to a brand without making it a different name.
const STOP_WORD = sortLongestFirst([...LURE_WORDS, ...NEUTRAL_WORDS]).join('|');
const ONLY_STOP_WORDS = new RegExp(`^(?:${STOP_WORD}){0,3}$`);
const LEADING_STOP_WORD = new RegExp(`^(?:${STOP_WORD})`);
const TRAILING_STOP_WORDS = new RegExp(`(?:${STOP_WORD}){1,2}$`);
// Short lure words occur by chance inside other words, so they must stand alone.
const LURE_WORD = new RegExp(
  sortLongestFirst(LURE_WORDS)
    .map((word) => (word.length > 4 ? word : `\\b${word}\\b`))
    .join('|'),
  'g',
);

/** Returns whether `letters` is empty or consists of lure words and neutral words. */
export function hasOnlyStopWords(letters) {
  return ONLY_STOP_WORDS.test(letters);
}

/** Returns `part` with and without its stop words: "mypaypa1login", "mypaypa1" and "paypa1". */
export function listStems(part) {
  const prefix = part.replace(TRAILING_STOP_WORDS, '');
  return new Set([part, prefix, prefix.replace(LEADING_STOP_WORD, '')]);
}

export function splitWords(text) {
  return text.match(/[a-z]+/g) ?? [];
}

export function listLureWords(text) {
  return text.match(LURE_WORD) ?? [];
}

export function hasLureWord(text) {
  return listLureWords(text).length > 0;
}
