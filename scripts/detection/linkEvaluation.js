import { analyzeLink, applyRules } from '../../src/lib/detection/link/analyzeLink.js';
import { BASE_RULES } from '../../src/lib/detection/link/rules.js';
import { validateInput } from '../../src/lib/detection/validation.js';
import { getVerdict, sumWeights } from '../../src/lib/detection/verdict.js';
import { readLinkRows } from './linkData.js';

const TITLE_BY_GROUP = {
  phishing: 'Phishing links',
  legitimate: 'Legitimate links',
  everyday: 'Everyday links',
};

function evaluateRow({ group, source, url, link }) {
  const isRefused = link === null || validateInput('url', url).error !== undefined;
  const [verdict, baseVerdict] = isRefused
    ? ['safe', 'safe']
    : [analyzeLink(url), applyRules(BASE_RULES, link)].map(({ findings }) =>
        getVerdict(sumWeights(findings)),
      );
  return {
    group: TITLE_BY_GROUP[group],
    // The everyday sources have about 15 rows each, too few for a rate.
    source: group === 'everyday' ? 'model-written' : source,
    rowCount: 1,
    flaggedCount: Number(verdict !== 'safe'),
    dangerousCount: Number(verdict === 'dangerous'),
    refusedCount: Number(isRefused),
    baseRulesFlaggedCount: Number(baseVerdict !== 'safe'),
  };
}

/** Returns outcome counts for the test split and everyday links, which training leaves out. */
export function evaluateLinks(dataDirectory) {
  return readLinkRows(dataDirectory)
    .filter(({ group, split }) => split === 'test' || group === 'everyday')
    .map(evaluateRow);
}
