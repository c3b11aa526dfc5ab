import {
  MAX_WEIGHT_LEVEL,
  ZERO_WEIGHT_CODE,
  expandLevel,
} from '../../src/lib/detection/model/linearModel.js';
import { createRandom, shuffleInPlace } from './random.js';

function quantizeModel(bias, weights) {
  const maxMagnitude = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  const scale = maxMagnitude / expandLevel(MAX_WEIGHT_LEVEL);
  const characters = Array.from(weights, (weight) => {
    const level = Math.sign(weight) * Math.round(Math.sqrt(Math.abs(weight) / scale));
    return String.fromCharCode(ZERO_WEIGHT_CODE + level);
  });
  return {
    bias: Number(bias.toPrecision(6)),
    scale: Number(scale.toPrecision(6)),
    weights: characters.join(''),
  };
}

/**
 * Fits a logistic regression with AdaGrad and returns a model for `computeLogOdds`.
 * `examples` are `{ features, isPositive, sampleWeight = 1 }`, with `features` an array of hashes.
 * Each step omits a `dropoutRate` share of the features, so that no single one decides a label.
 * The model takes about `bucketCount` bytes on disk. Equal arguments give an equal model.
 */
export function trainLogisticRegression(
  examples,
  {
    bucketCount,
    epochCount = 8,
    learningRate = 0.05,
    l2Penalty = 0.001,
    dropoutRate = 0,
    seed = 1,
  },
) {
  const weights = new Float64Array(bucketCount);
  // Starting at 1 limits the first steps, so a feature seen once stays near zero.
  const squaredGradients = new Float64Array(bucketCount).fill(1);
  let bias = 0;
  let biasSquaredGradient = 1;
  const random = createRandom(seed);
  const shuffledExamples = [...examples];

  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    shuffleInPlace(shuffledExamples, random);
    for (const { features: allFeatures, isPositive, sampleWeight = 1 } of shuffledExamples) {
      const features = allFeatures.filter(() => random() >= dropoutRate);
      let logOdds = bias;
      for (const feature of features) logOdds += weights[feature % bucketCount];
      const residual = sampleWeight * (1 / (1 + Math.exp(-logOdds)) - Number(isPositive));

      biasSquaredGradient += residual * residual;
      bias -= (learningRate * residual) / Math.sqrt(biasSquaredGradient);
      for (const feature of features) {
        const bucket = feature % bucketCount;
        const gradient = residual + l2Penalty * weights[bucket];
        squaredGradients[bucket] += gradient * gradient;
        weights[bucket] -= (learningRate * gradient) / Math.sqrt(squaredGradients[bucket]);
      }
    }
  }
  return quantizeModel(bias, weights);
}
