import { getBrands } from '../lists/organizations.js';

// Enough for a dotted acronym such as "U.S.P.S", whose full stops are tokens.
const MAX_NAME_TOKEN_COUNT = 7;
const CONTEXT_TOKEN_COUNT = 4;

const HEADER_PREFIX =
  /^(?:(?:\.|NUMBER|of|from|frm|subj|subject|free|msg|freemsg|alert|notice|urgent|important|attention|warning|final|security|the) )*$/;
const HEADER_SEPARATOR = /[:[\])>|–—】-]/;
const HEADER_SUFFIX =
  /^(?:\.|NUMBER|your?|we|dear|here|needs?|requires?|has (?:detected|locked|issued)) /;
const SENDER_PREFIX =
  /(?:^| )(?:(?:message|notice|alert|reward|this is \S+) from|this is|(?:hi|hello) its|regards|sincerely|team|sender|dear)(?: \.)?(?: the)? $/;
const SENDER_SUFFIX =
  /^(?:bank )?(?:alerts?|fraud|security|support|team|notice|notification|customer|services?|billing|msg|inc|ltd) /;
const END_OF_TEXT = /^(?:bank )?(?:\. )?$/;
const ACCOUNT_NOUN =
  /^(?:[^ .]+ ){0,2}(?:accounts?|card|id|profile|wallet|membership|subscription|package|parcel|shipment|delivery|bill|payment|password|points|refund|kyc|toll|tag|banking) /;

let namesByKey;

/** The key ignores case and punctuation, so "WellsFargo" and "WELLS.FARGO" are the same name. */
function getNameKey(name) {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

function buildNameIndex() {
  const index = new Map();
  for (const brand of getBrands()) {
    for (const { name, isAmbiguous } of brand.messageNames) {
      index.set(getNameKey(name.normalize('NFD')), { brand, name, isAmbiguous });
    }
  }
  index.delete('');
  return index;
}

function getTokenKey({ text, word }) {
  if (word === 'NUMBER' || word === 'you') return getNameKey(text);
  return word === '.' ? '' : word;
}

function joinWords(tokens) {
  return tokens.map(({ word }) => `${word} `).join('');
}

function findLongestName(keys, start) {
  let longestName = null;
  let key = '';
  const maxEnd = Math.min(start + MAX_NAME_TOKEN_COUNT, keys.length);
  for (let end = start + 1; end <= maxEnd; end += 1) {
    key += keys[end - 1];
    if (keys[end - 1] !== '' && namesByKey.has(key))
      longestName = { ...namesByKey.get(key), start, end };
  }
  return longestName;
}

/**
 * Returns how the text uses the name in `tokens[start..end)`: 'sender' when it speaks as the
 * brand, 'provider' when it is about the reader's account or parcel there, and otherwise 'topic'.
 */
function getRole(tokens, { start, end }) {
  const wordsBefore = joinWords(tokens.slice(Math.max(0, start - CONTEXT_TOKEN_COUNT), start));
  const wordsAfter = joinWords(tokens.slice(end, end + CONTEXT_TOKEN_COUNT));
  if (wordsBefore.endsWith('your ')) return ACCOUNT_NOUN.test(wordsAfter) ? 'provider' : 'topic';

  const isAtStart = start <= CONTEXT_TOKEN_COUNT && HEADER_PREFIX.test(wordsBefore);
  const isHeader =
    isAtStart &&
    (HEADER_SEPARATOR.test(tokens[end - 1].separator) || HEADER_SUFFIX.test(wordsAfter));
  const isSignature =
    start > 0 &&
    END_OF_TEXT.test(wordsAfter) &&
    (/[-–—]/.test(tokens[start - 1].separator) || /(?:\.|LINK) $/.test(wordsBefore));
  const isIntroduced = SENDER_PREFIX.test(wordsBefore) || SENDER_SUFFIX.test(wordsAfter);
  if (isHeader || isSignature || isIntroduced) return 'sender';
  // A headline leaves out "your", as in "Chase account locked".
  return isAtStart && /^[A-Z]/.test(tokens[start].text) && ACCOUNT_NOUN.test(wordsAfter)
    ? 'provider'
    : 'topic';
}

/** An everyday word, or words that merely join up into a name, need a role and a capital. */
function isGenuineMention(tokens, { name, isAmbiguous, start, end }, role) {
  const isSplitDifferently = end - start > name.split(/[^a-z\d]+/i).length;
  if (role === 'provider' || (!isAmbiguous && !isSplitDifferently)) return true;
  return role === 'sender' && (/^[A-Z]/.test(tokens[start].text) || tokens[start].text === name);
}

/** Returns `{ brand, name, role, start, end }` for each brand that `tokens` name, in order. */
export function findBrandMentions(tokens) {
  namesByKey ??= buildNameIndex();
  const keys = tokens.map(getTokenKey);
  const mentions = [];
  for (let start = 0; start < tokens.length; start += 1) {
    const match = keys[start] === '' ? null : findLongestName(keys, start);
    if (!match) continue;
    const role = getRole(tokens, match);
    if (!isGenuineMention(tokens, match, role)) continue;
    mentions.push({ brand: match.brand, name: match.name, role, start, end: match.end });
    start = match.end - 1;
  }
  return mentions;
}
