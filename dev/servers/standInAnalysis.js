const SIGNALS = [
  {
    pattern: /\b(urgent|immediately|now|today|held|suspended|locked|expires?)\b/i,
    finding: 'the message pushes you to act quickly.',
  },
  {
    pattern: /\b(pay|fee|transfer|money|verify|confirm|password|log ?in|sign ?in)\b/i,
    finding: 'the message asks for money or account details.',
  },
  {
    pattern: /\b(won|winner|prize|refund|reward|gift ?card)\b/i,
    finding: 'the message promises a reward.',
  },
  {
    pattern: /\b(new (phone|number)|(lost|broke) my phone)\b/i,
    finding: 'the sender claims to have a new number.',
  },
];

const RATINGS_BY_SIGNAL_COUNT = [
  { verdict: 'safe', score: 0 },
  { verdict: 'suspicious', score: 35 },
  { verdict: 'dangerous', score: 75 },
  { verdict: 'dangerous', score: 90 },
  { verdict: 'dangerous', score: 95 },
];

/** Imitates an AI analysis of `text` with keyword patterns. Every reason names the stand-in. */
export function createStandInAnalysis(text) {
  const signals = SIGNALS.filter(({ pattern }) => pattern.test(text));
  const findings =
    signals.length > 0 ? signals.map(({ finding }) => finding) : ['no warning signs found.'];
  return {
    ...RATINGS_BY_SIGNAL_COUNT[signals.length],
    reasons: findings.map((finding) => `Stand-in AI: ${finding}`),
  };
}
