import { createFinding, describeBrand } from '../finding.js';
import { parseLink } from './parseLink.js';
import { selectRules } from './rules.js';

/** Returns `{ link, findings, organization }` for the link record `link`. */
export function applyRules(rules, link) {
  const findings = [];
  let organization = null;
  for (const rule of rules) {
    const evidence = rule.match(link, findings);
    if (evidence === null) continue;
    findings.push(createFinding('linkReasons', rule, evidence));
    if (evidence.brand) organization ??= describeBrand(evidence.brand);
  }
  return { link, findings, organization };
}

/** Judges typed, pasted or extracted `text`. Returns the result of applyRules, or `{ error }`. */
export function analyzeLink(text) {
  const parsed = parseLink(text);
  return parsed.error ? parsed : applyRules(selectRules(parsed.link), parsed.link);
}
