import {
  GENERIC_INSTITUTION,
  BENIGN_CONTEXT,
  ROUTINE_REQUEST,
  SENSITIVE_REQUEST,
  URGENCY,
} from './basePhrases.js';
import { findLinkByRelation, isAccountAlert } from './parseMessage.js';
import { findPhrase } from './phrases.js';

const PUBLIC_SECTOR_CATEGORIES = ['government', 'tax', 'toll'];

function isOwnedBy(link, brand) {
  if (link.owner?.name === brand.name) return true;
  // Agencies share their government's domains.
  return link.hasRestrictedSuffix && PUBLIC_SECTOR_CATEGORIES.includes(brand.category);
}

/** Tells whether the link belongs to an organization that the message names. */
function isOwnLink({ link, relation }, { mentions, sender }) {
  if (relation === 'named') return true;
  if (relation !== 'known') return false;
  return sender?.role !== 'sender' || mentions.some(({ brand }) => isOwnedBy(link, brand));
}

function findRequest(message) {
  const { words, links } = message;
  if (links.length === 0) {
    return findPhrase(words, BENIGN_CONTEXT) ? null : findPhrase(words, SENSITIVE_REQUEST);
  }
  if (links.every((link) => isOwnLink(link, message))) return null;
  const hasUnrelatedLink = findLinkByRelation(message, ['unrelated']) !== null;
  return (
    findPhrase(words, SENSITIVE_REQUEST) ??
    (hasUnrelatedLink ? findPhrase(words, ROUTINE_REQUEST) : null)
  );
}

export function matchUrgency(message) {
  // Transaction alerts routinely end with "if this was not you, report it immediately".
  const words = isAccountAlert(message)
    ? message.words.replace(' immediately ', ' ')
    : message.words;
  const phrase = findPhrase(words, URGENCY);
  return phrase && { params: { phrase } };
}

export function matchInstitutionRequest(message) {
  const mention = message.sender ?? message.mentions[0];
  const institution = mention?.name ?? findPhrase(message.words, GENERIC_INSTITUTION);
  const phrase = institution && findRequest(message);
  return phrase && { variant: mention ? null : 'generic', params: { institution, phrase } };
}

export function matchSenderMismatch(message, findings) {
  if (!message.sender) return null;
  const { name, brand } = message.sender;
  const foreignLink = message.links
    .filter((analysis) => analysis.link.siteOwner !== brand && !isOwnLink(analysis, message))
    // A shortener may well lead to the sender's site, so it counts only beside another finding.
    .find(({ relation }) => relation !== 'hidden' || findings.length > 0);
  if (!foreignLink) return null;
  return {
    params: { institution: name, site: foreignLink.link.siteDomain, domain: brand.domains[0] },
  };
}
