import { computeLogOdds } from '../model/linearModel.js';
import { extractLinkFeatures } from './features.js';
import { measureRandomness } from './spelling.js';
import { LINK_MODEL, SPELLING_MODEL } from './weights.generated.js';

const MIN_RANDOM_NAME_LOG_ODDS = 3;
const EXAMPLE_DOMAIN = /^example\.(?:com|net|org)$/;

const STRONG_PATTERN_MARGIN = 3;
// Below DANGEROUS_MIN_SCORE, so the model alone never makes a result Dangerous.
const STRONG_PATTERN_WEIGHT = 40;

export function matchRandomName({ siteName, host, isPunycode, isKnownSite }) {
  if (isPunycode || isKnownSite) return null;
  const isRandom = measureRandomness(siteName, SPELLING_MODEL) >= MIN_RANDOM_NAME_LOG_ODDS;
  return isRandom ? { params: { host } } : null;
}

/** Returns whether the host is a registered ASCII name, the only kind that the model knows. */
export function isInModelScope({ hasKnownSuffix, isPunycode, siteDomain }) {
  return hasKnownSuffix && !isPunycode && !EXAMPLE_DOMAIN.test(siteDomain);
}

export function matchLearnedPattern(link, findings) {
  if (!isInModelScope(link)) return null;
  const features = extractLinkFeatures(link, findings, SPELLING_MODEL);
  const margin = computeLogOdds(LINK_MODEL, features) - LINK_MODEL.threshold;
  if (margin <= 0) return null;
  if (margin < STRONG_PATTERN_MARGIN) return { params: {} };
  return { params: {}, variant: 'strong', weight: STRONG_PATTERN_WEIGHT };
}
