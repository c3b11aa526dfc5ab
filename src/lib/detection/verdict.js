export const SUSPICIOUS_MIN_SCORE = 25;
export const DANGEROUS_MIN_SCORE = 60;
export const MAX_SCORE = 100;

export function getVerdict(score) {
  if (score >= DANGEROUS_MIN_SCORE) return 'dangerous';
  return score >= SUSPICIOUS_MIN_SCORE ? 'suspicious' : 'safe';
}

/** Returns the sum of the findings' weights, capped at MAX_SCORE. */
export function sumWeights(findings) {
  const total = findings.reduce((sum, finding) => sum + finding.weight, 0);
  return Math.min(total, MAX_SCORE);
}
