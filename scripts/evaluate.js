// Prints how many held-out links and messages are flagged, by source, beside the base rules alone.
import { SUSPICIOUS_MIN_SCORE } from '../src/lib/detection/verdict.js';
import { requireDataDirectory } from './detection/dataDirectory.js';
import { formatEvaluationTable } from './detection/evaluationTable.js';
import { evaluateLinks } from './detection/linkEvaluation.js';
import { evaluateMessages } from './detection/messageEvaluation.js';

const dataDirectory = requireDataDirectory('evaluate');
const rows = [...evaluateLinks(dataDirectory), ...evaluateMessages(dataDirectory)];
console.log(formatEvaluationTable(rows));
console.log(
  `\nFlagged: a score of ${SUSPICIOUS_MIN_SCORE} or more. Base rules: flagged by them alone.`,
);
