import { LINK_MARKER } from './extractLinks.js';
import { foldLookalikes } from './normalizeText.js';

const CURRENCY_PREFIX =
  '[$£€₹₦¥]|(?:rs|inr|usd|gbp|eur|aud|cad|aed|sar|sgd|pkr|php|ngn|kes|ksh|rm)\\.?';
const CURRENCY_SUFFIX = 'usd|gbp|inr|eur|euros?|dollars|pounds|rupees|million|lakhs?|crores?';
const AMOUNT_DIGITS = '\\d{1,9}(?:[.,]\\d{1,3}){0,4}';

const TOKEN = new RegExp(
  [
    `(${LINK_MARKER})`,
    '([\\w.+-]{1,64}@[a-z\\d-]{1,63}(?:\\.[a-z]{2,20}){1,3})',
    `((?:${CURRENCY_PREFIX}) ?${AMOUNT_DIGITS}k?|${AMOUNT_DIGITS} ?(?:${CURRENCY_SUFFIX})\\b)`,
    '((?:1[ .-]?)?8(?:00|33|44|55|66|77|88)\\)?(?:[ .-]?\\d){6,8}|(?:1300|1860|0(?:[1238][ -]?\\d|4[04])[ -]?\\d)(?:[ -]?\\d){6,8})(?![a-z\\d])',
    '(\\+?\\d(?:\\)?[ -]?\\(?\\d){8,12}|(?:1\\.)?\\d{3}\\.\\d{3}\\.\\d{4})(?![a-z\\d])',
    '\\d{1,9}(?:[.,]\\d{1,3}){1,4}',
    "[a-z\\d]+(?:['&][a-z]+)*",
    '[.!?;\\n](?:[ .!?;\\n]*[.!?;\\n])?',
  ].join('|'),
  'gi',
);
// The word for each capture group of TOKEN. A HELPLINE is a free, national-rate or landline number.
const PLACEHOLDERS = ['LINK', 'EMAIL', 'AMOUNT', 'HELPLINE', 'PHONE'];

const LETTERS_BY_DIGIT = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's' };
const FULL_SPELLINGS = new Map(
  Object.entries({
    acc: 'account',
    acct: 'account',
    arent: 'are not',
    cannot: 'can not',
    cant: 'can not',
    couldnt: 'could not',
    didnt: 'did not',
    doesnt: 'does not',
    dont: 'do not',
    hasnt: 'has not',
    havent: 'have not',
    im: 'i am',
    isnt: 'is not',
    ive: 'i have',
    pls: 'please',
    plz: 'please',
    u: 'you',
    ur: 'your',
    wasnt: 'was not',
    werent: 'were not',
    weve: 'we have',
    wont: 'will not',
    youll: 'you will',
    youre: 'you are',
    youve: 'you have',
  }),
);

/** Reverses spellings such as "acc0unt", "b1ocked" and "PayPaI". */
function restoreLetters(text) {
  const word = text.replace(/(?<=[a-z])I(?![a-z]*[A-Z]|[dnt])/g, 'l').toLowerCase();
  if (word.length < 4 || !/^[a-z]+(?:[01345][a-z]+)*[01]?$/.test(word)) return word;
  return word.replace(/1(?=[aeiou]|$)/g, 'l').replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit]);
}

function getWord(match) {
  const placeholder = PLACEHOLDERS.find((_, index) => match[index + 1] !== undefined);
  if (placeholder) return placeholder;
  if (!/^\w/.test(match[0])) return '.';
  const word = restoreLetters(match[0].replace(/['&]/g, ''));
  return /\d/.test(word) ? 'NUMBER' : (FULL_SPELLINGS.get(word) ?? word);
}

/**
 * Splits `prose` into `{ text, word, separator }` tokens. `word` is the lower-case word, "." for
 * the end of a sentence, or a placeholder: LINK, EMAIL, AMOUNT, HELPLINE, PHONE or NUMBER.
 * `separator` is the text between this token and the next.
 */
export function tokenize(prose) {
  const text = foldLookalikes(prose);
  const matches = [...text.matchAll(TOKEN)];
  return matches.map((match, index) => ({
    text: match[0],
    word: getWord(match),
    separator: text.slice(match.index + match[0].length, matches[index + 1]?.index),
  }));
}
