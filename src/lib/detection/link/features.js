// Training and the app share these features, so run `npm run train` after changing them.
// The scheme, "www.", the length and a trailing slash are left out, because in the public data they
// reveal which collection a link came from.
import { SUSPICIOUS_TLDS } from '../lists/suspiciousTlds.js';
import { addCharacterNgrams, hashInteger, hashText } from '../model/featureHashing.js';
import { splitWords } from './hostWords.js';
import { measureRandomness } from './spelling.js';

const GROUP = {
  siteClass: 1,
  suffix: 2,
  topLevelDomain: 3,
  nameNgram: 4,
  nameWord: 5,
  labelLength: 6,
  labelShape: 7,
  labelDigits: 8,
  labelRandomness: 9,
  randomnessByLength: 10,
  subdomainWord: 11,
  subdomainLength: 12,
  subdomainShape: 13,
  subdomainRandomness: 14,
  randomnessPair: 15,
  pathNgram: 16,
  pathWord: 17,
  segmentShape: 18,
  firstSegmentShape: 19,
  pathRandomness: 20,
  extension: 21,
  queryWord: 22,
  queryShape: 23,
  finding: 24,
  pathDepth: 25,
  pathHyphens: 26,
  lastSegment: 27,
};
const MAX_GROUP_COUNT = 32;

const SITE_CLASS = { platform: 1, hosted: 2, suspiciousTld: 3, com: 4, country: 5, generic: 6 };
// random_name depends on the weights, so training would read its own output.
const IGNORED_FINDING_CODES = new Set(['plain_http', 'long_url', 'random_name']);

// The caps bound the time taken, and how far padding can move the score.
const MAX_NAME_LENGTH = 63;
const MAX_PATH_LENGTH = 96;
const MAX_NGRAM_PATH_LENGTH = 40;
const MAX_QUERY_LENGTH = 24;
const MAX_SHAPE_RUN_COUNT = 8;

const CHARACTER_CLASS_COUNT = 6;

function getSiteClass({ isUserContent, isKnownSite, topLevelDomain }) {
  if (isUserContent) return isKnownSite ? SITE_CLASS.platform : SITE_CLASS.hosted;
  if (SUSPICIOUS_TLDS.has(topLevelDomain)) return SITE_CLASS.suspiciousTld;
  if (topLevelDomain === 'com') return SITE_CLASS.com;
  return topLevelDomain.length === 2 ? SITE_CLASS.country : SITE_CLASS.generic;
}

function getCharacterClass(code) {
  if (code >= 0x61 && code <= 0x7a) return 1; // a-z
  if (code >= 0x41 && code <= 0x5a) return 2; // A-Z
  if (code >= 0x30 && code <= 0x39) return 3; // 0-9
  return code === 0x2e ? 4 : 5; // dot, other
}

/** Encodes the sequence of character classes in `text`, so "ab-12" and "xyz-3" are equal. */
function getShape(text) {
  let shape = 0;
  for (
    let index = 0, runCount = 0;
    index < text.length && runCount < MAX_SHAPE_RUN_COUNT;
    index += 1
  ) {
    const characterClass = getCharacterClass(text.charCodeAt(index));
    if (characterClass !== shape % CHARACTER_CLASS_COUNT) {
      shape = shape * CHARACTER_CLASS_COUNT + characterClass;
      runCount += 1;
    }
  }
  return shape;
}

/** Returns a bin from 0 to 15, exact for short lengths. */
function getLengthBin({ length }) {
  return length < 10 ? length : Math.min(15, 7 + Math.floor(length / 3));
}

/** Returns a bin from 1 to 15, or 0 when `text` has no ratable word. */
function getRandomnessBin(text, spellingModel) {
  const logOdds = measureRandomness(text, spellingModel);
  return logOdds === -Infinity ? 0 : Math.max(1, Math.min(15, Math.round(logOdds / 1.5) + 10));
}

function combineBins(first, second) {
  return first * 16 + second;
}

// The second feature lets a trait weigh differently on, say, free hosting and a country domain.
function addTrait(features, group, value, siteClass) {
  features.push(hashInteger(group, value), hashInteger(group + MAX_GROUP_COUNT * siteClass, value));
}

function addHostFeatures(features, link, siteClass, spellingModel) {
  // On a platform the site's label is the platform's name, which the author did not choose.
  const isPlatform = siteClass === SITE_CLASS.platform;
  const label = isPlatform ? '' : link.siteLabel.slice(0, MAX_NAME_LENGTH);
  const subdomain = link.siteSubdomain.slice(0, MAX_NAME_LENGTH);
  const labelRandomness = getRandomnessBin(label, spellingModel);
  const subdomainRandomness = getRandomnessBin(subdomain, spellingModel);

  features.push(
    hashInteger(GROUP.siteClass, siteClass),
    hashInteger(GROUP.randomnessByLength, combineBins(labelRandomness, getLengthBin(label))),
    hashInteger(GROUP.randomnessPair, combineBins(labelRandomness, subdomainRandomness)),
  );
  addTrait(
    features,
    GROUP.suffix,
    hashText(0, isPlatform ? link.siteDomain : link.siteSuffix),
    siteClass,
  );
  addTrait(features, GROUP.topLevelDomain, hashText(0, link.topLevelDomain), siteClass);
  addTrait(features, GROUP.labelLength, getLengthBin(label), siteClass);
  addTrait(features, GROUP.labelShape, getShape(label), siteClass);
  addTrait(features, GROUP.labelDigits, getLengthBin(label.match(/\d/g) ?? []), siteClass);
  addTrait(features, GROUP.labelRandomness, labelRandomness, siteClass);
  addTrait(features, GROUP.subdomainLength, getLengthBin(subdomain), siteClass);
  addTrait(features, GROUP.subdomainShape, getShape(subdomain), siteClass);
  addTrait(features, GROUP.subdomainRandomness, subdomainRandomness, siteClass);

  addCharacterNgrams(features, GROUP.nameNgram, `.${label}.`, 2, 4);
  addCharacterNgrams(features, GROUP.nameNgram, `.${subdomain}.`, 3, 4);
  for (const word of splitWords(label)) features.push(hashText(GROUP.nameWord, word));
  for (const word of splitWords(subdomain)) features.push(hashText(GROUP.subdomainWord, word));
}

function addPathFeatures(features, link, siteClass, spellingModel) {
  const path = link.path.slice(1, MAX_PATH_LENGTH).replace(/\/$/, '');
  if (path === '') return;

  const lowerCasePath = path.toLowerCase();
  const segments = path.split('/');
  const depth = Math.min(segments.length, 3);
  const firstSegmentShape = combineBins(getShape(segments[0]), getLengthBin(segments[0]));
  const extension = /\.[a-z]{2,4}$/.exec(lowerCasePath)?.[0];

  features.push(
    hashInteger(GROUP.firstSegmentShape, combineBins(firstSegmentShape, depth)),
    hashInteger(GROUP.pathHyphens, getLengthBin(path.match(/[-_]/g) ?? [])),
    hashText(GROUP.lastSegment, segments[segments.length - 1]),
    hashInteger(GROUP.pathRandomness, getRandomnessBin(segments[0].toLowerCase(), spellingModel)),
  );
  addTrait(features, GROUP.pathDepth, depth, siteClass);
  if (extension) addTrait(features, GROUP.extension, hashText(0, extension), siteClass);
  for (const segment of segments) features.push(hashInteger(GROUP.segmentShape, getShape(segment)));
  for (const word of splitWords(lowerCasePath)) features.push(hashText(GROUP.pathWord, word));
  const pathStart = `/${lowerCasePath.slice(0, MAX_NGRAM_PATH_LENGTH)}/`;
  addCharacterNgrams(features, GROUP.pathNgram, pathStart, 4, 4);
}

// Only the first parameter's name is read: values hold the data's e-mail placeholders.
function addQueryFeatures(features, { query }) {
  if (query === '') return;
  const name = query.slice(0, MAX_QUERY_LENGTH).replace(/=.*/, '=');
  features.push(hashText(GROUP.queryWord, name), hashInteger(GROUP.queryShape, getShape(name)));
}

/** Returns the feature hashes of `link`, given the `findings` of the other rules. */
export function extractLinkFeatures(link, findings, spellingModel) {
  const features = [];
  const siteClass = getSiteClass(link);
  addHostFeatures(features, link, siteClass, spellingModel);
  addPathFeatures(features, link, siteClass, spellingModel);
  addQueryFeatures(features, link);
  for (const { code } of findings) {
    if (!IGNORED_FINDING_CODES.has(code))
      addTrait(features, GROUP.finding, hashText(0, code), siteClass);
  }
  return features;
}
