import { SUSPICIOUS_TLDS } from '../lists/suspiciousTlds.js';
import { findBrandOccurrences } from './brandIndex.js';
import { hasLureWord, isFiller } from './hostWords.js';

// From this length on, an unambiguous brand word does not start or end another word by chance.
const MIN_AFFIX_LENGTH = 6;
const DOMAIN_ENDING = /^[.-](?:com|gov|co[.-](?:uk|jp))(?:[.-]|$)/;

function isHostPart({ brandWord, before, after }) {
  const leadingLetters = /[a-z]*$/.exec(before)[0];
  const trailingLetters = /^[a-z]*/.exec(after)[0];
  if (!brandWord.isAmbiguous && brandWord.word.length >= MIN_AFFIX_LENGTH) {
    return isFiller(leadingLetters) || isFiller(trailingLetters);
  }
  return isFiller(leadingLetters) && isFiller(trailingLetters);
}

// An everyday word such as "apple" means the brand only when the rest of the host says so.
function hasBrandContext({ brandWord, before, after }, link) {
  return (
    hasLureWord(`${before}.${after}`) ||
    DOMAIN_ENDING.test(after) ||
    (link.siteLabel === brandWord.word && SUSPICIOUS_TLDS.has(link.topLevelDomain))
  );
}

/** Returns the brand whose name is a part of the host of a site that it does not own, or null. */
export function findBrandInHost(link) {
  if (link.hasRestrictedSuffix) return null;

  // A known organization may name a subdomain after a customer or a subject.
  const isKnownSite = link.siteOwner !== null;
  const name = isKnownSite ? link.siteName.slice(0, -link.siteLabel.length) : link.siteName;
  const match = findBrandOccurrences(name).find((occurrence) => {
    const { brand, isAmbiguous } = occurrence.brandWord;
    if (brand === link.siteOwner || !isHostPart(occurrence)) return false;
    return isAmbiguous || isKnownSite ? hasBrandContext(occurrence, link) : true;
  });
  return match?.brandWord.brand ?? null;
}
