import { getVerdict } from '../../src/lib/detection/verdict.js';

/**
 * Returns one row's counts for formatEvaluationTable. `scores` is `{ score, baseRulesScore }`, or
 * null for refused input.
 */
export function countOutcome(scores) {
  const verdict = getVerdict(scores?.score ?? 0);
  return {
    rowCount: 1,
    flaggedCount: Number(verdict !== 'safe'),
    dangerousCount: Number(verdict === 'dangerous'),
    refusedCount: Number(scores === null),
    baseRulesFlaggedCount: Number(getVerdict(scores?.baseRulesScore ?? 0) !== 'safe'),
  };
}
