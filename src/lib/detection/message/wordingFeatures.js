import { hashText } from '../model/featureHashing.js';

const WORD_GROUP = 1;
const WORD_PAIR_GROUP = 2;
// Cutting words short is a cheap stemmer: "suspended" and "suspension" become one feature.
const STEM_LENGTH = 6;

/**
 * Returns the distinct feature hashes of a message's wording, for training and for the app.
 * Brand names and link addresses are left out: real and fake texts name the same brands, and the
 * link rules judge the addresses.
 */
export function extractWordingFeatures({ tokens, mentions }) {
  const stems = tokens.map(({ word }) => word.slice(0, STEM_LENGTH));
  for (const { start, end } of mentions)
    stems.fill('.', start, end).fill('BRAND', start, start + 1);

  const features = new Set();
  let previousStem = '';
  for (const stem of stems) {
    if (stem === '.') continue;
    features.add(hashText(WORD_GROUP, stem));
    features.add(hashText(WORD_PAIR_GROUP, `${previousStem} ${stem}`));
    previousStem = stem;
  }
  return [...features];
}
