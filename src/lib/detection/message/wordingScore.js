import { LEARNED_LINK_CODES } from '../link/rules.js';
import { computeLogOdds } from '../model/linearModel.js';
import { sumWeights } from '../verdict.js';
import { isHighRiskLink } from './linkRelation.js';
import { TRUSTED_CONTACT } from './lurePhrases.js';
import { hasAccountDetails } from './parseMessage.js';
import { findPhrase } from './phrases.js';
import { extractWordingFeatures } from './wordingFeatures.js';
import { WORDING_MODEL } from './wordingWeights.generated.js';

// The more often legitimate senders use a channel, the more scam-like the wording must be.
const MIN_LOG_ODDS_BY_CHANNEL = {
  highRisk: -2,
  unrelated: -1,
  chat: -0.5,
  shortener: 0,
  hidden: 0.5,
  userContent: 0.5,
  contact: 0.5,
  helpline: 1.5,
  named: 2,
  contactBesideLink: 3,
  known: Infinity,
};
const ACCOUNT_DETAILS_LOG_ODDS = -1.5;
const STRONG_MATCH_MIN_LOG_ODDS = 1.5;
const MATCH_WEIGHT = 25;
const STRONG_MATCH_WEIGHT = 35;
// Shared with the link's learned findings, so that the models together stay short of Dangerous.
const MAX_LEARNED_WEIGHT = 50;

// The model knows only English, and would judge any other language by its link alone.
const ENGLISH_WORD =
  / (?:and|are|call|for|from|has|have|here|now|please|subj|that|the|this|to|with|you|your) /;

function getLinkChannel(analysis) {
  if (isHighRiskLink(analysis)) return 'highRisk';
  const { relation, link } = analysis;
  if (relation === 'hidden' && link.isShortener) return 'shortener';
  return relation === 'unrelated' && link.isKnownSite ? 'userContent' : relation;
}

/** Returns the ways in which `message` invites a response. */
function listChannels({ links, words }) {
  const channels = links.map(getLinkChannel);
  if (!/PHONE|HELPLINE|EMAIL/.test(words) || findPhrase(words, TRUSTED_CONTACT)) return channels;
  if (links.length > 0) return [...channels, 'contactBesideLink'];
  return [words.includes('HELPLINE') ? 'helpline' : 'contact'];
}

function getRemainingLearnedWeight({ worstLink }) {
  const learnedFindings = worstLink?.findings.filter(({ code }) => LEARNED_LINK_CODES.has(code));
  return MAX_LEARNED_WEIGHT - sumWeights(learnedFindings ?? []);
}

export function matchScamWording(message, findings) {
  // A real alert can read exactly like a call-back lure, so the two must not add up to Dangerous.
  if (findings.some(({ code }) => code === 'callback_lure')) return null;
  const maxWeight = getRemainingLearnedWeight(message);
  if (maxWeight <= 0) return null;
  const minLogOdds = Math.min(
    ...listChannels(message).map((channel) => MIN_LOG_ODDS_BY_CHANNEL[channel]),
  );
  if (minLogOdds === Infinity || !ENGLISH_WORD.test(message.words)) return null;

  const logOdds =
    computeLogOdds(WORDING_MODEL, extractWordingFeatures(message)) +
    (hasAccountDetails(message) ? ACCOUNT_DETAILS_LOG_ODDS : 0);
  if (logOdds < minLogOdds) return null;
  const isStrong = logOdds >= STRONG_MATCH_MIN_LOG_ODDS;
  return {
    params: {},
    variant: isStrong ? 'strong' : null,
    weight: Math.min(isStrong ? STRONG_MATCH_WEIGHT : MATCH_WEIGHT, maxWeight),
  };
}
