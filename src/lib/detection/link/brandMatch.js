import { SUSPICIOUS_TLDS } from '../lists/suspiciousTlds.js';
import { MOST_IMITATED_WORDS, findBrandOccurrences } from './brandIndex.js';
import { hasLureWord, hasOnlyStopWords, listLureWords, splitWords } from './hostWords.js';

// Shorter brand words start or end other words by chance.
const MIN_AFFIX_LENGTH = 6;
const DOMAIN_ENDING = /^[.-](?:com|gov|co[.-](?:uk|jp))(?:[.-]|$)/;

/** Returns on how many sides (0 to 2) the brand word is not joined to some other word. */
function countBoundaries({ before, after }) {
  const leadingLetters = /[a-z]*$/.exec(before)[0];
  const trailingLetters = /^[a-z]*/.exec(after)[0];
  return Number(hasOnlyStopWords(leadingLetters)) + Number(hasOnlyStopWords(trailingLetters));
}

/** Returns the rest of the label that holds the brand word. */
function getLabelContext({ before, after }) {
  return `${before.slice(before.lastIndexOf('.') + 1)}-${after.split('.', 1)[0]}`;
}

// Any business has subdomains such as "login", so they are no context for its registered name.
function countLureWords(occurrence) {
  const { before, after } = occurrence;
  return listLureWords(after.includes('.') ? `${before}-${after}` : getLabelContext(occurrence))
    .length;
}

// "apple-id" means Apple, whereas "apple-tree-delivery" means a tree.
function isAmbiguousWordClaim(occurrence, link) {
  if (countLureWords(occurrence) >= 2) return true;
  const labelContext = getLabelContext(occurrence);
  if (!splitWords(labelContext).every(hasOnlyStopWords)) return false;
  if (hasLureWord(labelContext)) return true;
  if (link.isKnownSite) return false;

  const { word } = occurrence.brandWord;
  if (link.siteLabel === word) return SUSPICIOUS_TLDS.has(link.topLevelDomain);
  return MOST_IMITATED_WORDS.has(word) && splitWords(link.siteName).includes(word);
}

function isBrandClaim(occurrence, link) {
  const { word, isAmbiguous } = occurrence.brandWord;
  const boundaryCount = countBoundaries(occurrence);
  const canBeAffix = !isAmbiguous && word.length >= MIN_AFFIX_LENGTH;
  if (boundaryCount < (canBeAffix ? 1 : 2)) return false;
  if (DOMAIN_ENDING.test(occurrence.after)) return true;
  if (isAmbiguous) return isAmbiguousWordClaim(occurrence, link);
  if (countLureWords(occurrence) > 0) return true;

  // A known site may name a subdomain after a customer or a subject.
  if (link.isKnownSite) return false;
  const isLowReputationHost =
    SUSPICIOUS_TLDS.has(link.topLevelDomain) || link.hostingDomain !== null;
  return boundaryCount === 2 || isLowReputationHost;
}

/** Returns the brand whose name is a part of the host of a site that it does not own, or null. */
export function findBrandInHost(link) {
  if (link.hasRestrictedSuffix) return null;

  const name = link.isKnownSite ? link.siteSubdomain : link.siteName;
  const match = findBrandOccurrences(name).find(
    (occurrence) => occurrence.brandWord.brand !== link.siteOwner && isBrandClaim(occurrence, link),
  );
  return match?.brandWord.brand ?? null;
}

// Articles and shops name brands in their paths too, so a sign-in word must come with the name.
const SIGN_IN_WORD = /log-?[io]n|sign-?in|verif|password|webmail|\bauth\b/;
// Legitimate sites have paths such as /login/google and /checkout/paypal/verify.
const PARTNER_ROUTE =
  /\/(?:(?:log-?in|sign-?in|o?auth2?|sso|social|accounts|checkout|connect)\/|.*with-)$/;
const MAX_SEGMENT_WORD_COUNT = 3;

function isInArticleTitle({ before, after }) {
  const segment = `${before.slice(before.lastIndexOf('/'))}${after.split('/', 1)[0]}`;
  return segment.split(/[-_]/).length > MAX_SEGMENT_WORD_COUNT;
}

/** Returns the brand that lower-case `path` presents a sign-in page for, or null. */
export function findBrandInPath(path) {
  if (!SIGN_IN_WORD.test(path)) return null;
  const match = findBrandOccurrences(path).find(
    (occurrence) =>
      !occurrence.brandWord.isAmbiguous &&
      countBoundaries(occurrence) === 2 &&
      !PARTNER_ROUTE.test(occurrence.before) &&
      !isInArticleTitle(occurrence),
  );
  return match?.brandWord.brand ?? null;
}

/** Returns a rule's result for `brand`, or null when `brand` is null. */
export function createBrandEvidence(brand, { siteDomain }) {
  return brand && { brand, params: { brand: brand.name, site: siteDomain } };
}
