import { analyzeLink } from './link/analyzeLink.js';
import { parseLink } from './link/parseLink.js';
import { analyzeMessage } from './message/analyzeMessage.js';
import { analyzeQr } from './qr/analyzeQr.js';
import { validateInput } from './validation.js';
import { getVerdict, sumWeights } from './verdict.js';

export { removePrivateUrlParts } from './link/privacy.js';
export { maskSecrets } from './masking.js';

// These cite no evidence that a reader can verify, so they are listed last.
const STATISTICAL_CODES = ['learned_pattern', 'scam_wording'];

function analyzeByKind(kind, input) {
  if (kind === 'url') return analyzeLink(input);
  if (kind === 'sms') return analyzeMessage(input);
  const qrAnalysis = analyzeQr(input);
  return qrAnalysis.linkAnalysis ?? qrAnalysis;
}

function describeLink({ host, unicodeHost, registeredDomain, isShortener, wrapperNames }) {
  return { host, unicodeHost, registeredDomain, isShortener, wrapperNames };
}

function describeFoundLink({ link, findings }) {
  const score = sumWeights(findings);
  return { url: link.url, host: link.host, verdict: getVerdict(score), score };
}

function getDisplayPriority({ code, weight }) {
  return STATISTICAL_CODES.includes(code) ? 0 : weight;
}

function describeFindings(findings, translate) {
  return findings
    .map(({ code, messageKey, params, weight }) => ({
      code,
      message: translate(messageKey, params),
      weight,
    }))
    .sort((first, second) => getDisplayPriority(second) - getDisplayPriority(first));
}

/** Returns `{ code, params }` when analyzeInput would refuse `input`, else null. */
export function findInputError(kind, input) {
  const { error } = validateInput(kind, input);
  if (error) return error;
  return kind === 'url' ? (parseLink(input).error ?? null) : null;
}

/**
 * Judges `input` of `kind` 'url', 'qr' or 'sms' offline. `translate` is i18next's `t`.
 * Returns the result with its strongest evidence first, or `{ error: { code, message } }`.
 */
export function analyzeInput({ kind, input }, translate) {
  const validation = validateInput(kind, input);
  const analysis = validation.error ? validation : analyzeByKind(kind, input);
  if (analysis.error) {
    const { code, params } = analysis.error;
    return { error: { code, message: translate(`inputErrors:${code}`, params) } };
  }

  const { link, findings = [], links = [], payload = null, organization = null } = analysis;
  const score = sumWeights(findings);
  return {
    verdict: payload ? 'not_a_link' : getVerdict(score),
    score,
    reasons: describeFindings(findings, translate),
    normalizedUrl: link ? link.url : null,
    link: link ? describeLink(link) : null,
    links: links.map(describeFoundLink),
    payload,
    organization,
  };
}
