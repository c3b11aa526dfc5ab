import { addCharacterNgrams } from '../model/featureHashing.js';
import { computeLogOdds } from '../model/linearModel.js';

/** Returns the runs of lower-case letters in `text` that are long enough to rate. */
export function listRatableWords(text) {
  return text.match(/[a-z]{4,}/g) ?? [];
}

export function extractSpellingFeatures(word) {
  const features = [];
  addCharacterNgrams(features, 0, `^${word}$`, 3, 3);
  return features;
}

/**
 * Returns the log-odds that the least word-like run of letters in `text` was drawn at random, or
 * -Infinity when `text` has no ratable word.
 */
export function measureRandomness(text, spellingModel) {
  let maxLogOdds = -Infinity;
  for (const word of listRatableWords(text)) {
    maxLogOdds = Math.max(maxLogOdds, computeLogOdds(spellingModel, extractSpellingFeatures(word)));
  }
  return maxLogOdds;
}
