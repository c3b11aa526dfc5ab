import { AI_CODE, WEB_RISK_CODE } from '@/constants/remoteReasons';
import { i18n } from '@/i18n';
import { getVerdict, sumWeights } from '@/lib/detection/verdict';

const WEB_RISK_WEIGHT = 90;

function rescoreResult(result, source, reasons) {
  const score = sumWeights(reasons);
  return {
    ...result,
    reasons,
    score,
    verdict: getVerdict(score),
    sources: [...result.sources, source],
  };
}

export function applyThreatLookup(result, { match, threatTypes }) {
  if (!match) return rescoreResult(result, 'webrisk', result.reasons);

  const [threatType = null] = threatTypes;
  const reason = {
    code: WEB_RISK_CODE,
    message: i18n.t([`result:threats.${threatType}`, 'result:threats.other']),
    weight: WEB_RISK_WEIGHT,
  };
  return { ...rescoreResult(result, 'webrisk', [reason, ...result.reasons]), threatType };
}

/** The first AI reason carries the AI's excess over the rules, so the sum is the higher score. */
export function applyAiAnalysis(result, analysis) {
  const excessScore = Math.max(0, analysis.score - result.score);
  const messages = analysis.reasons.filter((message) => message.trim() !== '');
  if (messages.length === 0 && excessScore > 0) {
    messages.push(i18n.t('result:aiScoreOnly', { score: analysis.score }));
  }

  const aiReasons = messages.map((message, index) => ({
    code: AI_CODE,
    message,
    weight: index === 0 ? excessScore : 0,
  }));
  return rescoreResult(result, 'ai', [...result.reasons, ...aiReasons]);
}
