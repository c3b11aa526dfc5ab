export const VERY_STRONG_BITS = 120;

export function getStrength(entropyBits) {
  if (entropyBits >= VERY_STRONG_BITS) return 'veryStrong';
  if (entropyBits >= 80) return 'strong';
  if (entropyBits >= 50) return 'fair';
  return 'weak';
}
