import { sumWeights } from '../verdict.js';
import { findBrandMentions } from './brandMentions.js';
import { extractLinks } from './extractLinks.js';
import { findProperNames, getLinkRelation, isHighRiskLink } from './linkRelation.js';
import { tokenize } from './tokenize.js';

const PARTIAL_ACCOUNT_NUMBER =
  /(?:\bending(?: in| with)?|\b(?:card|a\/c|acct?|account)(?: no)?|\bx|xx|\*|\.\.)[ .:(#-]{0,3}\d{3,6}\b/i;
const AVAILABLE_BALANCE = /\b(?:avl|avbl|avail|available)\.? (?:bal|limit|lmt)|\bnew balance is/i;

/** A listed brand's domains are known, so its name on any other site does not verify that site. */
function removeBrandTokens(tokens, mentions) {
  const remainingTokens = [...tokens];
  for (const { start, end } of mentions) remainingTokens.fill({ text: '', word: '.' }, start, end);
  return remainingTokens;
}

function findWorstLink(links) {
  const scores = links.map(({ findings }) => sumWeights(findings));
  return links[scores.indexOf(Math.max(...scores))] ?? null;
}

/**
 * Builds the record that all message rules share:
 * - `words`: the tokens' words, each with a space on both sides, for findPhrase
 * - `links`: the analyzeLink result of each link, with its `relation` (see getLinkRelation)
 * - `worstLink`: the analyzeLink result with the highest score, or null
 * - `mentions`: the brands that the text names; `sender` is the one it speaks as or for, or null
 */
export function parseMessage(text) {
  const { links, prose } = extractLinks(text);
  const tokens = tokenize(prose);
  const mentions = findBrandMentions(tokens);
  const sender = mentions.find(({ role }) => role === 'sender');
  // Once a text speaks as a listed brand, no other name in it accounts for a link.
  const properNames =
    links.length === 0 || sender ? [] : findProperNames(removeBrandTokens(tokens, mentions));
  return {
    text,
    prose,
    tokens,
    words: ` ${tokens.map(({ word }) => word).join(' ')} `,
    links: links.map((analysis) => ({
      ...analysis,
      relation: getLinkRelation(analysis, properNames),
    })),
    worstLink: findWorstLink(links),
    mentions,
    sender: sender ?? mentions.find(({ role }) => role === 'provider') ?? null,
  };
}

/** Returns the link record of the first link in `message` with one of `relations`, or null. */
export function findLinkByRelation(message, relations) {
  return message.links.find(({ relation }) => relations.includes(relation))?.link ?? null;
}

/** Returns a link whose owner neither the lists nor the text account for, or null. */
export function findUnverifiedLink(message) {
  return findLinkByRelation(message, ['unrelated', 'hidden', 'chat']);
}

/** Banks quote the end of a card number, or a balance. A mass mailing cannot know either. */
export function hasAccountDetails({ prose }) {
  return PARTIAL_ACCOUNT_NUMBER.test(prose) || AVAILABLE_BALANCE.test(prose);
}

/** Tells whether `message` quotes account details and has no high-risk link. */
export function isAccountAlert(message) {
  return hasAccountDetails(message) && !message.links.some(isHighRiskLink);
}
