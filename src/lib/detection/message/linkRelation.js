import { parseWords } from '../lists/table.js';

// Scam sites are named after their lure, so sharing one of these with the text proves nothing.
const GENERIC_WORDS = new Set(
  parseWords(`
  account action address alert alerts and apply auth bank banking benefit benefits bill billing
  bonus card cards cash center charge check city claim click code confirm contact courier covid
  credit customer customs dear debit deliver delivery department deposit details dmv energy
  express fee final fine for fraud free from fund get gift gov government help here identity info
  item job jobs link login mail member membership ministry mobile money motor net new notice now
  offer office online order our package parcel parking pay payment penalty please points portal
  post postal prepaid prize rebate redelivery refund renew reply reschedule review reward rewards
  secure security service services shipment shipping state status subscription support tax team
  text the this ticket toll tolls track tracking traffic transport unpaid update urgent usa user
  vehicle verify visit wallet water web win winner you your`),
);
const LURE_IN_SITE_NAME =
  /alert|auth|claim|confirm|login|protect|refund|restore|secur|signin|unlock|update|verif/;
// Every link is compared with every name, so a limit keeps the cost linear.
const MAX_NAME_COUNT = 30;
const MAX_NAME_WORD_COUNT = 4;
const MIN_NAME_LENGTH = 3;
const MIN_INNER_NAME_LENGTH = 5;

// Anyone can open a chat on these, so the host's owner does not identify the sender.
const CHAT_HOST =
  /^(?:wa\.me|wa\.link|(?:chat|api)\.whatsapp\.com|t\.me|telegram\.me|line\.me|signal\.(?:me|group))$/;

const SHORT_DOMAIN = /^(?:[a-z]{1,7}|[a-z\d]{2,3})\.[a-z]{2}$/;
// Link findings that the short domains in legitimate texts often get too.
const ROUTINE_LINK_CODES = [
  'learned_pattern',
  'long_url',
  'plain_http',
  'random_name',
  'random_path',
];

function hasSiteWarning({ link, findings }) {
  return (
    LURE_IN_SITE_NAME.test(link.siteLabel) ||
    findings.some(({ code }) => !ROUTINE_LINK_CODES.includes(code))
  );
}

/** Returns the runs of capitalized words in `tokens` that could name a business. */
export function findProperNames(tokens) {
  const names = [[]];
  for (const { text, word } of tokens) {
    if (/[A-Z]/.test(text) && /^[a-z]+$/.test(word)) names[names.length - 1].push(word);
    else if (names[names.length - 1].length > 0) names.push([]);
  }
  return names
    .flatMap((words) =>
      words
        .map((_, index) => words.slice(index, index + MAX_NAME_WORD_COUNT))
        .filter(([firstWord]) => !GENERIC_WORDS.has(firstWord)),
    )
    .slice(0, MAX_NAME_COUNT);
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
  // Scam sites join a name and a lure with a hyphen, so the text must account for all of it.
  if (label.includes('-')) return isAbbreviation(label.replace(/-/g, ''), nameWords.join(''));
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
 * - 'hidden': a shortener, or a domain shaped like a company's own, such as "xmpl.io"
 * - 'named': an unlisted, unflagged site whose name the text gives, such as a local business
 * - 'unrelated': any other site
 */
export function getLinkRelation(analysis, properNames) {
  const { link } = analysis;
  if (CHAT_HOST.test(link.host)) return 'chat';
  if (link.isShortener) return 'hidden';
  if (link.owner || (link.hasRestrictedSuffix && !link.isUserContent)) return 'known';
  if (hasSiteWarning(analysis)) return 'unrelated';
  const labels = link.siteName.replace(/\d/g, '').split('.').slice(-2);
  const isNamed = labels.some((label) =>
    properNames.some((nameWords) => isLabelNamed(label, nameWords)),
  );
  if (isNamed) return 'named';
  return SHORT_DOMAIN.test(link.siteDomain) && link.path.length > 1 ? 'hidden' : 'unrelated';
}

/** Tells whether a message's link is unrelated to the text and also doubtful in itself. */
export function isHighRiskLink(analysis) {
  return analysis.relation === 'unrelated' && hasSiteWarning(analysis);
}
