// A model is `{ bias, scale, weights }`. `weights` holds one printable ASCII character per hash
// bucket, read in place, so loading a model allocates nothing.
export const ZERO_WEIGHT_CODE = 79;
export const MAX_WEIGHT_LEVEL = 47;

/** Converts a quantization level to a weight. Squaring gives small weights the finer steps. */
export function expandLevel(level) {
  return level * Math.abs(level);
}

/** Returns the log-odds that `model` assigns to `features`, an array of feature hashes. */
export function computeLogOdds({ bias, scale, weights }, features) {
  let sum = 0;
  for (let index = 0; index < features.length; index += 1) {
    sum += expandLevel(weights.charCodeAt(features[index] % weights.length) - ZERO_WEIGHT_CODE);
  }
  return bias + scale * sum;
}
