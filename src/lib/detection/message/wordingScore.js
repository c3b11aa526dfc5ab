import { computeLogOdds } from '../model/linearModel.js';
import { isHighRiskLink } from './linkRelation.js';
import { hasAccountDetails } from './parseMessage.js';
import { extractWordingFeatures } from './wordingFeatures.js';
import { WORDING_MODEL } from './wordingWeights.generated.js';

// The more often honest senders use a channel, the more scam-like the wording must be.
const MIN_LOG_ODDS_BY_CHANNEL = {
  highRisk: -2,
  unrelated: -1,
  chat: 0,
  hidden: 0,
  contact: 0.5,
  named: 1,
  helpline: 1,
  known: Infinity,
};
const ACCOUNT_DETAILS_LOG_ODDS = -1.5;
const STRONG_MATCH_MIN_LOG_ODDS = 1.5;
const STRONG_MATCH_WEIGHT = 35;

// The model knows only English, and would judge any other language by its link alone.
const ENGLISH_WORD =
  / (?:and|are|call|for|from|has|have|here|now|please|subj|that|the|this|to|with|you|your) /;

/** Returns the ways in which `message` invites a response. */
function listChannels({ links, words }) {
  if (links.length > 0) {
    return links.map((link) => (isHighRiskLink(link) ? 'highRisk' : link.relation));
  }
  if (words.includes('HELPLINE')) return ['helpline'];
  return /PHONE|EMAIL/.test(words) ? ['contact'] : [];
}

export function matchScamWording(message, findings) {
  // A real alert can read exactly like a call-back lure, so the two must not add up to Dangerous.
  if (findings.some(({ code }) => code === 'callback_lure')) return null;
  const minLogOdds = Math.min(
    ...listChannels(message).map((channel) => MIN_LOG_ODDS_BY_CHANNEL[channel]),
  );
  if (minLogOdds === Infinity || !ENGLISH_WORD.test(message.words)) return null;

  const logOdds =
    computeLogOdds(WORDING_MODEL, extractWordingFeatures(message)) +
    (hasAccountDetails(message) ? ACCOUNT_DETAILS_LOG_ODDS : 0);
  if (logOdds < minLogOdds) return null;
  if (logOdds < STRONG_MATCH_MIN_LOG_ODDS) return { params: {} };
  return { params: {}, variant: 'strong', weight: STRONG_MATCH_WEIGHT };
}
