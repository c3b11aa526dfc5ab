import { createHash } from 'node:crypto';

const TRAINING_PERCENT = 85;

/**
 * Assigns `key` (a site or a message template) to 'train' or 'test'. Rules, weights and thresholds
 * are tuned on 'train'; 'test' is only for reported figures.
 */
export function getSplit(key) {
  const percentile = createHash('sha256').update(key).digest().readUInt32BE(0) % 100;
  return percentile < TRAINING_PERCENT ? 'train' : 'test';
}
