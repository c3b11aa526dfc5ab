import { createHash } from 'node:crypto';

/**
 * Assigns `key` (a site or a message template) to 'train' (70%), 'validation' (15%) or 'test'
 * (15%). Rules and thresholds are tuned on the first two; 'test' is only for reported figures.
 */
export function getSplit(key) {
  const percentile = createHash('sha256').update(key).digest().readUInt32BE(0) % 100;
  if (percentile < 70) return 'train';
  return percentile < 85 ? 'validation' : 'test';
}
