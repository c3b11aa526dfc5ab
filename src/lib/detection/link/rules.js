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
import {
  matchBrandInPath,
  matchCmsPath,
  matchFalseEnding,
  matchFreeHosting,
  matchInstallerFile,
  matchLookalikeBrand,
  matchLureWords,
  matchManyDigits,
  matchRandomPath,
} from './extraRules.js';
import { matchLearnedPattern, matchRandomName } from './learnedRules.js';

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

// Traits that legitimate sites often share weigh 10 or less, so no two of them reach Suspicious.
// `isLearned` marks the rules that read the trained weights, which training must not run.
const EXTRA_RULES = [
  { code: 'lookalike_brand', weight: 35, match: matchLookalikeBrand },
  { code: 'false_ending', weight: 25, match: matchFalseEnding },
  { code: 'installer_file', weight: 25, match: matchInstallerFile },
  { code: 'brand_in_path', weight: 25, match: matchBrandInPath },
  { code: 'cms_path', weight: 25, match: matchCmsPath },
  { code: 'free_hosting', weight: 10, match: matchFreeHosting },
  { code: 'lure_words', weight: 10, match: matchLureWords },
  { code: 'random_name', weight: 10, match: matchRandomName, isLearned: true },
  { code: 'many_digits', weight: 10, match: matchManyDigits },
  { code: 'random_path', weight: 5, match: matchRandomPath },
  { code: 'learned_pattern', weight: 25, match: matchLearnedPattern, isLearned: true },
];

export const LEARNED_LINK_CODES = new Set(
  EXTRA_RULES.filter((rule) => rule.isLearned).map((rule) => rule.code),
);

const ALL_RULES = [...BASE_RULES, ...EXTRA_RULES];

/** The extra rules estimate who is behind a site, which is pointless where that is known. */
export function selectRules({ owner, hasRestrictedSuffix, isShortener }) {
  return owner !== null || hasRestrictedSuffix || isShortener ? BASE_RULES : ALL_RULES;
}
