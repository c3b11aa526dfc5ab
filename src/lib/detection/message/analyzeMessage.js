import { sumWeights } from '../verdict.js';
import { parseMessage } from './parseMessage.js';
import { MESSAGE_RULES } from './rules.js';

/** Returns the findings of `rules` for `message`, without those of its links. */
export function applyMessageRules(rules, message) {
  const findings = [];
  let hasPretext = false;
  for (const rule of rules) {
    if (rule.isPretext && hasPretext) continue;
    const evidence = rule.match(message, findings);
    if (!evidence) continue;
    if (rule.isPretext) hasPretext = true;
    const { params, variant, weight = rule.weight } = evidence;
    const messageKey = `messageReasons:${rule.code}${variant ? `_${variant}` : ''}`;
    findings.push({ code: rule.code, weight, messageKey, params });
  }
  return findings;
}

/** Returns the first of `links` with the highest score, or undefined. */
function findWorstLink(links) {
  const scores = links.map(({ findings }) => sumWeights(findings));
  return links[scores.indexOf(Math.max(...scores))];
}

function findOrganization({ sender, mentions }, worstLink) {
  if (!sender && worstLink?.organization) return worstLink.organization;
  const brand = (sender ?? mentions[0])?.brand;
  return brand ? { name: brand.name, domain: brand.domains[0] } : null;
}

/** Returns `{ findings, links, organization }`. `findings` end with those of the worst link. */
export function analyzeMessage(text) {
  const message = parseMessage(text);
  const worstLink = findWorstLink(message.links);
  return {
    findings: [...applyMessageRules(MESSAGE_RULES, message), ...(worstLink?.findings ?? [])],
    links: message.links,
    organization: findOrganization(message, worstLink),
  };
}
