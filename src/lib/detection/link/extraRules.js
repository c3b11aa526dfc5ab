import { createBrandEvidence, findBrandInPath } from './brandMatch.js';
import { HIGH_RISK_WORDS, listLureWords } from './hostWords.js';
import { findLookalikeBrand } from './lookalike.js';

const DOMAIN_ENDING_IN_NAME = /\b(?:com|gov|co[.-](?:uk|jp)|ne[.-]jp)(?=[.-])|-gov$/;
// A brand further along the path is not visible in an address bar.
const MAX_VISIBLE_PATH_LENGTH = 200;
const MANY_DIGITS = /^(?:\D*\d){5}/;
const MIN_LURE_WORD_COUNT = 2;
const HIGH_RISK_WORDS_WEIGHT = 25;
const CMS_DIRECTORY = /\/(wp-(?:admin|includes|content))\/./;
const MEDIA_FILE = /\.(?:pdf|jpe?g|png|gif|webp|svg|docx?|pptx?|xlsx?|csv|txt|ics|zip|mp[34])$/i;
const INSTALLER_FILE = /\.(?:x?apk|mobileconfig)$/i;
const SHORT_PATH = /^\/[A-Za-z\d]{5,10}\/?$/;
// One letter case, or capitalized words and then a number: /TABLE7, /WineList2.
const READABLE_PATH = /^\/(?:[A-Z\d]+|[a-z\d]+|[A-Z]?[a-z]{2,}(?:[A-Z][a-z]+)*[A-Z]*\d*)\/?$/;

function hasBrandFinding(findings) {
  return findings.some(({ params }) => params.brand !== undefined);
}

export function matchLookalikeBrand(link, findings) {
  if (link.isKnownSite || hasBrandFinding(findings)) return null;
  return createBrandEvidence(findLookalikeBrand(link), link);
}

export function matchBrandInPath(link, findings) {
  if (hasBrandFinding(findings)) return null;
  const brand = findBrandInPath(link.path.slice(0, MAX_VISIBLE_PATH_LENGTH).toLowerCase());
  return brand === link.siteOwner ? null : createBrandEvidence(brand, link);
}

export function matchFalseEnding({ siteName, siteDomain, isKnownSite }) {
  const ending = isKnownSite ? undefined : DOMAIN_ENDING_IN_NAME.exec(siteName)?.[0];
  return ending ? { params: { ending, site: siteDomain } } : null;
}

export function matchInstallerFile({ path }) {
  const extension = INSTALLER_FILE.exec(path)?.[0].toLowerCase();
  return extension ? { params: { extension } } : null;
}

export function matchCmsPath({ path }) {
  const directory = CMS_DIRECTORY.exec(path)?.[1];
  return directory && !MEDIA_FILE.test(path) ? { params: { directory } } : null;
}

export function matchFreeHosting({ hostingDomain }) {
  return hostingDomain === null ? null : { params: { hostingDomain } };
}

export function matchLureWords({ siteLabel, isKnownSite }) {
  const words = isKnownSite ? [] : listLureWords(siteLabel);
  if (words.length < MIN_LURE_WORD_COUNT) return null;
  const params = { firstWord: words[0], secondWord: words[1] };
  const hasHighRiskWord = words.some((word) => HIGH_RISK_WORDS.includes(word));
  return hasHighRiskWord ? { params, weight: HIGH_RISK_WORDS_WEIGHT } : { params };
}

export function matchManyDigits({ siteName, host, isPunycode, isUserContent }) {
  // Punycode and hosting platforms add digits of their own.
  if (isPunycode || isUserContent) return null;
  return MANY_DIGITS.test(siteName) ? { params: { host } } : null;
}

export function matchRandomPath({ path, isKnownSite }) {
  const isRandomCode = SHORT_PATH.test(path) && !READABLE_PATH.test(path);
  return isRandomCode && !isKnownSite ? { params: {} } : null;
}
