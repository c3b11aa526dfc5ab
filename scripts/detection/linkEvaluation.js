import { analyzeLink } from '../../src/lib/detection/link/analyzeLink.js';
import { BASE_RULES } from '../../src/lib/detection/link/rules.js';
import { validateInput } from '../../src/lib/detection/validation.js';
import { sumWeights } from '../../src/lib/detection/verdict.js';
import { readLinkRows } from './linkData.js';
import { countOutcome } from './outcome.js';

const BASE_RULE_CODES = new Set(BASE_RULES.map(({ code }) => code));
const TITLE_BY_GROUP = {
  phishing: 'Phishing links',
  legitimate: 'Legitimate links',
  everyday: 'Everyday links',
};

/** Returns the score that the base rules alone give the analyzeLink result. */
export function sumBaseLinkWeights({ findings }) {
  return sumWeights(findings.filter(({ code }) => BASE_RULE_CODES.has(code)));
}

function scoreLink(url) {
  const analysis = analyzeLink(url);
  if (analysis.error || validateInput('url', url).error) return null;
  return { score: sumWeights(analysis.findings), baseRulesScore: sumBaseLinkWeights(analysis) };
}

function evaluateRow({ group, source, url }) {
  return {
    group: TITLE_BY_GROUP[group],
    // The everyday sources have about 15 rows each, too few for a rate.
    source: group === 'everyday' ? 'model-written' : source,
    ...countOutcome(scoreLink(url)),
  };
}

/** Returns outcome counts for the test split and everyday links, which training leaves out. */
export function evaluateLinks(dataDirectory) {
  return readLinkRows(dataDirectory)
    .filter(({ group, split }) => split === 'test' || group === 'everyday')
    .map(evaluateRow);
}
