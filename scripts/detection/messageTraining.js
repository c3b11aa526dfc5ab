import { parseMessage } from '../../src/lib/detection/message/parseMessage.js';
import { extractWordingFeatures } from '../../src/lib/detection/message/wordingFeatures.js';
import { trainLogisticRegression } from './logisticRegression.js';
import { loadMessages } from './messageData.js';
import { writeWeightsFile } from './weightsFile.js';

const WEIGHTS_FILE = new URL(
  '../../src/lib/detection/message/wordingWeights.generated.js',
  import.meta.url,
);
const TRAINING_OPTIONS = {
  bucketCount: 32_749,
  epochCount: 30,
  dropoutRate: 0.4,
  learningRate: 0.1,
  l2Penalty: 0.01,
};

// Wrong-number openers read like personal chat, and old premium-rate spam like real marketing.
const SAMPLE_WEIGHTS_BY_SOURCE = {
  'chat-uci': 0.2,
  'examples-genuine-marketing': 3,
  'examples-genuine-notices': 2,
  'examples-genuine-personal': 2,
  'mishra-old': 0.3,
  'smishtank-opener': 0,
};

/** Fits the wording model to `rows` of `{ label, source, text }`. */
function fitWordingModel(rows) {
  const examples = rows.map(({ label, source, text }) => ({
    features: extractWordingFeatures(parseMessage(text)),
    isPositive: label === 'scam',
    sampleWeight: SAMPLE_WEIGHTS_BY_SOURCE[source] ?? 1,
  }));
  return trainLogisticRegression(examples, TRAINING_OPTIONS);
}

/** Rebuilds the wording weights from all rows outside the test split. Returns the size in bytes. */
export function trainMessageModel(dataDirectory) {
  const rows = loadMessages(dataDirectory).filter(({ split }) => split !== 'test');
  return writeWeightsFile(WEIGHTS_FILE, { WORDING_MODEL: fitWordingModel(rows) });
}
