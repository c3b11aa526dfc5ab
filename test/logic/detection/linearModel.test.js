import { readdirSync, statSync } from 'node:fs';

import { addCharacterNgrams, hashText } from '@/lib/detection/model/featureHashing.js';
import { computeLogOdds } from '@/lib/detection/model/linearModel.js';

import { trainLogisticRegression } from '../../../scripts/detection/logisticRegression.js';

const OPTIONS = { bucketCount: 101, epochCount: 50, learningRate: 0.5, l2Penalty: 0 };

function createExamples(word, positiveCount) {
  return Array.from({ length: 100 }, (_, index) => ({
    features: [hashText(1, word)],
    isPositive: index < positiveCount,
  }));
}

const EXAMPLES = [...createExamples('prize', 90), ...createExamples('menu', 20)];

test('character n-grams hash like the same substrings', () => {
  const features = [];
  addCharacterNgrams(features, 1, 'abc', 2, 3);
  expect(features).toEqual(['ab', 'abc', 'bc'].map((text) => hashText(1, text)));
});

test('equal text in different groups gives different features', () => {
  expect(hashText(1, 'login')).not.toBe(hashText(2, 'login'));
});

test.each([
  ['prize', Math.log(90 / 10)],
  ['menu', Math.log(20 / 80)],
])('a trained model recovers the log-odds of %s', (word, expectedLogOdds) => {
  const model = trainLogisticRegression(EXAMPLES, OPTIONS);
  expect(computeLogOdds(model, [hashText(1, word)])).toBeCloseTo(expectedLogOdds, 0);
});

test('training twice gives the same model', () => {
  expect(trainLogisticRegression(EXAMPLES, OPTIONS)).toEqual(
    trainLogisticRegression(EXAMPLES, OPTIONS),
  );
});

test('the shipped weights total at most 256 KB', () => {
  const sizes = readdirSync('src/lib/detection', { recursive: true })
    .filter((fileName) => fileName.endsWith('.generated.js'))
    .map((fileName) => statSync(`src/lib/detection/${fileName}`).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(256_000);
});
