import { analyzeLink } from '../link/analyzeLink.js';
import { extractLinks } from '../message/extractLinks.js';
import { cleanText } from '../message/normalizeText.js';
import { parsePayload } from './parsePayload.js';

const WEB_SCHEME = /^https?:/i;
// A space can be part of a path, but a second line or a second link makes the payload text.
const TEXT_AFTER_LINK = /\n|\shttps?:\/\/|^https?:\/{0,2}[^/?#]*\s/i;
const BARE_HOST = /^[^\s:/?#@]+(?::\d+)?(?:[/?#]\S*)?$/;

function analyzeAsLink(text) {
  const visibleText = cleanText(text).trim();
  const hasWebScheme = WEB_SCHEME.test(visibleText);
  const isLinkShaped = hasWebScheme
    ? !TEXT_AFTER_LINK.test(visibleText)
    : BARE_HOST.test(visibleText);
  if (!isLinkShaped) return null;
  const analysis = analyzeLink(text);
  return analysis.link && (hasWebScheme || analysis.link.hasKnownSuffix) ? analysis : null;
}

/**
 * Returns `{ linkAnalysis }` when the payload is a web link, and otherwise `{ payload, links }`
 * with the analysis of each link inside it.
 */
export function analyzeQr(text) {
  const linkAnalysis = analyzeAsLink(text);
  if (linkAnalysis) return { linkAnalysis };
  const { type, fields, publicText } = parsePayload(text);
  return { payload: { type, fields }, links: extractLinks(publicText).links };
}
