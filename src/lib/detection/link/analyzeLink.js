import { parseLink } from './parseLink.js';
import { selectRules } from './rules.js';

/** Returns `{ link, findings, organization }` for the link record `link`. */
export function applyRules(rules, link) {
  const findings = [];
  let organization = null;
  for (const { code, weight, match } of rules) {
    const evidence = match(link, findings);
    if (evidence === null) continue;

    const { params, variant, brand } = evidence;
    const messageKey = variant ? `linkReasons:${code}_${variant}` : `linkReasons:${code}`;
    findings.push({ code, weight: evidence.weight ?? weight, messageKey, params });
    if (brand) organization ??= { name: brand.name, domain: brand.domains[0] };
  }
  return { link, findings, organization };
}

/** Judges typed, pasted or extracted `text`. Returns the result of applyRules, or `{ error }`. */
export function analyzeLink(text) {
  const parsed = parseLink(text);
  return parsed.error ? parsed : applyRules(selectRules(parsed.link), parsed.link);
}
