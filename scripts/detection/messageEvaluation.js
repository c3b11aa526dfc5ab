import {
  analyzeMessage,
  applyMessageRules,
} from '../../src/lib/detection/message/analyzeMessage.js';
import { parseMessage } from '../../src/lib/detection/message/parseMessage.js';
import { BASE_MESSAGE_RULES } from '../../src/lib/detection/message/rules.js';
import { validateInput } from '../../src/lib/detection/validation.js';
import { sumWeights } from '../../src/lib/detection/verdict.js';
import { sumBaseLinkWeights } from './linkEvaluation.js';
import { loadMessages } from './messageData.js';
import { countOutcome } from './outcome.js';

const UNCOUNTED_SCAM_SOURCES = ['mishra-old', 'smishtank-opener'];

function getGroup({ label, source }) {
  if (source.startsWith('examples-'))
    return label === 'scam' ? 'Hard scam texts' : 'Hard business texts';
  if (label === 'scam')
    return UNCOUNTED_SCAM_SOURCES.includes(source) ? 'Other unwanted texts' : 'Scam texts';
  return /^chat-|-personal$/.test(source) ? 'Personal chat' : 'Genuine business texts';
}

function scoreMessage(text) {
  if (validateInput('sms', text).error) return null;
  const message = parseMessage(text);
  return {
    score: sumWeights(analyzeMessage(text).findings),
    baseRulesScore:
      Math.max(0, ...message.links.map(sumBaseLinkWeights)) +
      sumWeights(applyMessageRules(BASE_MESSAGE_RULES, message)),
  };
}

/** Returns the outcome counts of each message in the test split. */
export function evaluateMessages(dataDirectory) {
  return loadMessages(dataDirectory)
    .filter(({ split }) => split === 'test')
    .map((row) => ({
      group: getGroup(row),
      source: row.source,
      ...countOutcome(scoreMessage(row.text)),
    }));
}
