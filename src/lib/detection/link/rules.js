import {
  matchAtSign,
  matchBrandMismatch,
  matchIpHost,
  matchLongUrl,
  matchManySubdomains,
  matchPlainHttp,
  matchPunycodeHost,
  matchShortener,
  matchSuspiciousTld,
} from './baseRules.js';

/**
 * A rule's `match(link, findings)` receives the findings of the rules before it. It returns null,
 * or `{ params, variant?, brand?, weight? }`: `variant` selects the message `<code>_<variant>`,
 * `brand` is the imitated brand, and `weight` replaces the rule's own. `params` are stored in
 * History, so they never come from the userinfo, query or fragment. Codes are stored too, and
 * must not change.
 */
export const BASE_RULES = [
  { code: 'ip_host', weight: 30, match: matchIpHost },
  { code: 'punycode_host', weight: 35, match: matchPunycodeHost },
  { code: 'many_subdomains', weight: 15, match: matchManySubdomains },
  { code: 'at_sign', weight: 25, match: matchAtSign },
  { code: 'brand_mismatch', weight: 35, match: matchBrandMismatch },
  { code: 'shortener', weight: 15, match: matchShortener },
  { code: 'plain_http', weight: 10, match: matchPlainHttp },
  { code: 'suspicious_tld', weight: 10, match: matchSuspiciousTld },
  { code: 'long_url', weight: 5, match: matchLongUrl },
];

export const LINK_RULES = [...BASE_RULES];
