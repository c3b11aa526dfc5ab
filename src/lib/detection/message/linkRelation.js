import { parseWords } from '../lists/table.js';
import { SUSPICIOUS_MIN_SCORE, sumWeights } from '../verdict.js';

// Scam sites are named after their lure, so sharing one of these with the text proves nothing.
const GENERIC_WORDS = new Set(
  parseWords(`
  account action address alert alerts and apply auth bank banking benefit benefits bill billing
  bonus card cards cash center charge check claim click code confirm contact courier covid credit
  customer customs dear debit deliver delivery department deposit details dmv express fee final
  fine for fraud free from fund get gift gov government help here identity info item job jobs link
  login mail member membership mobile money motor net new notice now offer office online order our
  package parcel parking pay payment penalty please points portal post postal prepaid prize rebate
  redelivery refund renew reply reschedule review reward rewards secure security service services
  shipment shipping state status subscription support tax team text the this ticket toll tolls
  track tracking traffic unpaid update urgent usa user vehicle verify visit wallet web win winner
  you your`),
);
const LURE_IN_SITE_NAME =
  /alert|auth|claim|confirm|login|protect|refund|restore|secur|signin|unlock|update|verif/;
const MAX_NAME_WORD_COUNT = 4;
const MIN_NAME_LENGTH = 3;
const MIN_INNER_NAME_LENGTH = 5;

// Anyone can open a chat on these, so their owner's name vouches for nothing.
const CHAT_HOST =
  /^(?:wa\.me|wa\.link|(?:chat|api)\.whatsapp\.com|t\.me|telegram\.me|line\.me|signal\.(?:me|group))$/;

/** Returns the runs of capitalized words in `tokens` that could name a business. */
export function findProperNames(tokens) {
  const names = [[]];
  for (const { text, word } of tokens) {
    if (/[A-Z]/.test(text) && /^[a-z]+$/.test(word)) names[names.length - 1].push(word);
    else if (names[names.length - 1].length > 0) names.push([]);
  }
  return names.flatMap((words) =>
    words
      .map((_, index) => words.slice(index, index + MAX_NAME_WORD_COUNT))
      .filter(([firstWord]) => !GENERIC_WORDS.has(firstWord)),
  );
}

/** Tells whether `label` is `name` with letters left out, as "hdfcbk" is for "hdfcbank". */
function isAbbreviation(label, name) {
  if (label[0] !== name[0] || label.length < MIN_NAME_LENGTH) return false;
  let matchedCount = 0;
  for (const letter of name) matchedCount += Number(letter === label[matchedCount]);
  return matchedCount === label.length;
}

function isLabelNamed(label, nameWords) {
  const [firstWord] = nameWords;
  if (firstWord.length >= MIN_INNER_NAME_LENGTH && label.includes(firstWord)) return true;
  if (
    firstWord.length >= MIN_NAME_LENGTH &&
    (label.startsWith(firstWord) || label.endsWith(firstWord))
  )
    return true;
  return isAbbreviation(label, nameWords.join(''));
}

/**
 * Classifies how a link relates to the message around it:
 * - 'known': a listed organization's or a government's own site
 * - 'chat': opens a chat or group in a messenger
 * - 'hidden': a shortener
 * - 'named': an unlisted, unflagged site whose name the text gives, such as a local business
 * - 'unrelated': any other site
 */
export function getLinkRelation({ link, findings, organization }, properNames) {
  if (CHAT_HOST.test(link.host)) return 'chat';
  if (link.isShortener) return 'hidden';
  if (link.owner || (link.hasRestrictedSuffix && !link.isUserContent)) return 'known';
  if (organization || sumWeights(findings) >= SUSPICIOUS_MIN_SCORE) return 'unrelated';
  if (LURE_IN_SITE_NAME.test(link.siteLabel)) return 'unrelated';
  const labels = link.siteName.replace(/[-\d]/g, '').split('.').slice(-2);
  const isNamed = labels.some((label) =>
    properNames.some((nameWords) => isLabelNamed(label, nameWords)),
  );
  return isNamed ? 'named' : 'unrelated';
}
