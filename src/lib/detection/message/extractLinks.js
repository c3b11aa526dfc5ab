import { analyzeLink } from '../link/analyzeLink.js';
import { findLinks, repairLinks, replaceSpans } from './findLinks.js';
import { cleanText } from './normalizeText.js';

/** Stands for a link in `prose`. cleanText removes this control character from the input. */
export const LINK_MARKER = '\x01';

/**
 * Returns `{ links, prose }`: the analyzeLink result of each distinct link in `text`, and the
 * cleaned text with LINK_MARKER in place of each link.
 */
export function extractLinks(text) {
  const repairedText = repairLinks(cleanText(text));
  const spans = findLinks(repairedText);
  const analysesByUrl = new Map();
  for (const candidate of new Set(spans.map(({ scheme, address }) => scheme + address))) {
    const analysis = analyzeLink(candidate);
    if (analysis.link && !analysesByUrl.has(analysis.link.url)) {
      analysesByUrl.set(analysis.link.url, analysis);
    }
  }
  return {
    links: [...analysesByUrl.values()],
    prose: replaceSpans(repairedText, spans, () => LINK_MARKER),
  };
}
