import { createFinding, describeBrand } from '../finding.js';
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
    findings.push(createFinding('messageReasons', rule, evidence));
  }
  return findings;
}

function findOrganization({ sender, mentions, worstLink }) {
  if (!sender && worstLink?.organization) return worstLink.organization;
  const brand = (sender ?? mentions[0])?.brand;
  return brand ? describeBrand(brand) : null;
}

/** Returns `{ findings, links, organization }`. `findings` end with those of the worst link. */
export function analyzeMessage(text) {
  const message = parseMessage(text);
  const linkFindings = message.worstLink?.findings ?? [];
  return {
    findings: [...applyMessageRules(MESSAGE_RULES, message), ...linkFindings],
    links: message.links,
    organization: findOrganization(message),
  };
}
