import { SUSPICIOUS_TLDS } from '../lists/suspiciousTlds.js';
import { findBrandOccurrences } from './brandIndex.js';
import { hasLureWord, isFiller } from './hostWords.js';

// Shorter brand words start or end other words by chance.
const MIN_AFFIX_LENGTH = 6;
const DOMAIN_ENDING = /^[.-](?:com|gov|co[.-](?:uk|jp))(?:[.-]|$)/;

/** Returns on how many sides (0 to 2) the brand word is not joined to some other word. */
function countBoundaries({ before, after }) {
  const leadingLetters = /[a-z]*$/.exec(before)[0];
  const trailingLetters = /^[a-z]*/.exec(after)[0];
  return Number(isFiller(leadingLetters)) + Number(isFiller(trailingLetters));
}

function claimsBrand(occurrence, link) {
  const { brandWord, before, after } = occurrence;
  const boundaryCount = countBoundaries(occurrence);
  const canBeAffix = !brandWord.isAmbiguous && brandWord.word.length >= MIN_AFFIX_LENGTH;
  if (boundaryCount < (canBeAffix ? 1 : 2)) return false;
  if (hasLureWord(`${before}.${after}`) || DOMAIN_ENDING.test(after)) return true;

  // A known site may name a subdomain after a customer or a subject.
  if (link.isKnownSite) return false;
  const hasSuspiciousTld = SUSPICIOUS_TLDS.has(link.topLevelDomain);
  if (brandWord.isAmbiguous) return link.siteLabel === brandWord.word && hasSuspiciousTld;
  return boundaryCount === 2 || hasSuspiciousTld || link.hostingDomain !== null;
}

/** Returns the brand whose name is a part of the host of a site that it does not own, or null. */
export function findBrandInHost(link) {
  if (link.hasRestrictedSuffix) return null;

  const name = link.isKnownSite ? link.siteName.slice(0, -link.siteLabel.length) : link.siteName;
  const match = findBrandOccurrences(name).find(
    (occurrence) => occurrence.brandWord.brand !== link.siteOwner && claimsBrand(occurrence, link),
  );
  return match?.brandWord.brand ?? null;
}

// Articles and shops name brands in their paths too, so a sign-in word must come with the name.
const SIGN_IN_WORD = /log-?[io]n|sign-?in|verif|password|webmail|\bauth\b/;
// Honest sites have paths such as /login/google and /checkout/paypal/verify.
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
