import { computeLogOdds } from '../model/linearModel.js';
import { extractWordingFeatures } from './wordingFeatures.js';
import { WORDING_MODEL } from './wordingWeights.generated.js';

// The more often honest senders use a channel, the more scam-like the wording must be.
const MIN_LOG_ODDS_BY_CHANNEL = { unrelated: 0, chat: 1, hidden: 0.5, named: 2, contact: 1.5 };
const STRONG_MATCH_MARGIN = 1.5;
const STRONG_MATCH_WEIGHT = 35;

/** Returns the ways in which `message` leads its reader somewhere unverified. */
function listChannels({ links, words }) {
  if (links.length === 0) return /PHONE|HELPLINE|EMAIL/.test(words) ? ['contact'] : [];
  return links
    .map(({ relation }) => relation)
    .filter((relation) => relation in MIN_LOG_ODDS_BY_CHANNEL);
}

export function matchScamWording(message) {
  const channels = listChannels(message);
  if (channels.length === 0) return null;
  const minLogOdds = Math.min(...channels.map((channel) => MIN_LOG_ODDS_BY_CHANNEL[channel]));
  const margin = computeLogOdds(WORDING_MODEL, extractWordingFeatures(message)) - minLogOdds;
  if (margin < 0) return null;
  return margin < STRONG_MATCH_MARGIN
    ? { params: {} }
    : { params: {}, variant: 'strong', weight: STRONG_MATCH_WEIGHT };
}
