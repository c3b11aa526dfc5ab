import { parseWords } from '../lists/table.js';
import { foldLookalikes } from '../message/normalizeText.js';
import { MOST_IMITATED_WORDS, getBrandWords } from './brandIndex.js';
import { hasLureWord, hasOnlyStopWords, listStems } from './hostWords.js';

const MIN_WORD_LENGTH = 4;
// By kind of edit. Below these lengths, legitimate names lie one such edit away from a brand word.
const MIN_LENGTHS = {
  mostImitated: { doubled: 4, subtle: 6, other: 6 },
  withLureWord: { doubled: 4, subtle: 6, other: 9 },
  alone: { doubled: 7, subtle: 7, other: 10 },
};

const GENERIC_AFFIX = /^(?:banco|bankof|bank)|(?:bank|card|express|mail|online|pay|post)$/;

const LETTER_BY_IMITATION = { 0: 'o', 1: 'l', i: 'l', 3: 'e', 4: 'a', 5: 's', rn: 'm', vv: 'w' };
const IMITATION = new RegExp(Object.keys(LETTER_BY_IMITATION).join('|'), 'g');

// Real words and names that happen to be one edit away from a brand.
const ORDINARY_WORDS = new Set(
  parseWords(`
    allpay amazona amazone amazons barclay chasse citybank costo factbook goggle googly interest
    mining revolt royalmall royalnail skill trustpay wallart
  `),
);

let lookalikeIndex;

function getSkeleton(word) {
  return word.replace(IMITATION, (imitation) => LETTER_BY_IMITATION[imitation]);
}

// Nearly every single edit leaves the first two or the last two letters of a word intact.
function getAffixKeys(word, length) {
  return [`${word.slice(0, 2)}-${length}`, `${length}-${word.slice(-2)}`];
}

function buildLookalikeIndex() {
  const bySkeleton = new Map();
  const byAffix = new Map();
  for (const brandWord of getBrandWords()) {
    const { word } = brandWord;
    if (word.length < MIN_WORD_LENGTH) continue;
    bySkeleton.set(getSkeleton(word), brandWord);
    const candidateLengths = [word.length - 1, word.length, word.length + 1];
    for (const key of candidateLengths.flatMap((length) => getAffixKeys(word, length))) {
      if (!byAffix.has(key)) byAffix.set(key, []);
      byAffix.get(key).push(brandWord);
    }
  }
  return { bySkeleton, byAffix };
}

/**
 * Returns how one edit turns `word` into `candidate`: 'doubled' (a letter), 'subtle' (an inner
 * letter dropped, or two swapped) or 'other'. Returns null when no single edit does.
 */
function classifyEdit(word, candidate) {
  if (Math.abs(word.length - candidate.length) > 1 || word === candidate) return null;
  let index = 0;
  while (word[index] === candidate[index]) index += 1;
  const hasEqualRest = (wordOffset, candidateOffset) =>
    word.slice(index + wordOffset) === candidate.slice(index + candidateOffset);

  if (candidate.length > word.length) {
    if (!hasEqualRest(0, 1)) return null;
    return candidate[index] === candidate[index - 1] ? 'doubled' : 'other';
  }
  if (candidate.length < word.length) {
    if (!hasEqualRest(1, 0)) return null;
    return index > 0 && index < candidate.length ? 'subtle' : 'other';
  }
  if (hasEqualRest(1, 1)) return 'other';
  const isSwap = word[index] === candidate[index + 1] && word[index + 1] === candidate[index];
  return isSwap && hasEqualRest(2, 2) ? 'subtle' : null;
}

function isMisspelling({ word, isAmbiguous }, candidate, name) {
  const edit = classifyEdit(word, candidate);
  if (edit === null || hasOnlyStopWords(candidate)) return false;

  // With another first letter, a name reads as a different word: "finance", not "binance".
  if (MOST_IMITATED_WORDS.has(word) && candidate[0] === word[0]) {
    return word.length >= MIN_LENGTHS.mostImitated[edit];
  }

  // In "pncbank" only "pnc" tells one bank from another.
  const { length } = word.replace(GENERIC_AFFIX, '');
  const label = name.split('.').find((part) => part.includes(candidate));
  if (hasLureWord(label.replace(candidate, '-'))) return length >= MIN_LENGTHS.withLureWord[edit];
  return !isAmbiguous && length >= MIN_LENGTHS.alone[edit];
}

function findImitatedWord(candidate, name, link) {
  if (candidate.length < MIN_WORD_LENGTH || ORDINARY_WORDS.has(candidate)) return null;
  lookalikeIndex ??= buildLookalikeIndex();

  const homoglyphMatch = lookalikeIndex.bySkeleton.get(getSkeleton(candidate));
  // The brand's real spelling is for the brand_mismatch rule to judge.
  if (homoglyphMatch) return link.siteName.includes(homoglyphMatch.word) ? null : homoglyphMatch;

  for (const key of getAffixKeys(candidate, candidate.length)) {
    const brandWords = lookalikeIndex.byAffix.get(key) ?? [];
    const match = brandWords.find((brandWord) => isMisspelling(brandWord, candidate, name));
    if (match) return match;
  }
  return null;
}

/** Returns the brand that the host imitates with look-alike letters or a misspelling, or null. */
export function findLookalikeBrand(link) {
  const name = link.isPunycode ? foldLookalikes(link.unicodeHost) : link.siteName;
  for (const part of name.split(/[._-]/)) {
    for (const stem of listStems(part)) {
      const brandWord = findImitatedWord(stem, name, link);
      if (brandWord) return brandWord.brand;
    }
  }
  return null;
}
