import { BASE_RULES } from '../../src/lib/detection/link/rules.js';
import {
  analyzeMessage,
  applyMessageRules,
} from '../../src/lib/detection/message/analyzeMessage.js';
import { parseMessage } from '../../src/lib/detection/message/parseMessage.js';
import { BASE_MESSAGE_RULES } from '../../src/lib/detection/message/rules.js';
import { validateInput } from '../../src/lib/detection/validation.js';
import {
  DANGEROUS_MIN_SCORE,
  SUSPICIOUS_MIN_SCORE,
  sumWeights,
} from '../../src/lib/detection/verdict.js';
import { loadMessages } from './messageData.js';

const BASE_LINK_CODES = new Set(BASE_RULES.map(({ code }) => code));
const UNCOUNTED_SCAM_SOURCES = ['mishra-old', 'smishtank-opener'];

function getGroup({ label, source }) {
  if (source.startsWith('examples-'))
    return label === 'scam' ? 'Newer scam texts' : 'Hard business texts';
  if (label === 'scam')
    return UNCOUNTED_SCAM_SOURCES.includes(source) ? 'Other unwanted texts' : 'Scam texts';
  return /^chat-|-personal$/.test(source) ? 'Personal chat' : 'Genuine business texts';
}

function scoreWithBaseRules(text) {
  const message = parseMessage(text);
  const linkScores = message.links.map(({ findings }) =>
    sumWeights(findings.filter(({ code }) => BASE_LINK_CODES.has(code))),
  );
  return Math.max(0, ...linkScores) + sumWeights(applyMessageRules(BASE_MESSAGE_RULES, message));
}

function countOutcomes(rows) {
  const acceptedTexts = rows
    .map(({ text }) => text)
    .filter((text) => !validateInput('sms', text).error);
  const scores = acceptedTexts.map((text) => sumWeights(analyzeMessage(text).findings));
  return {
    rowCount: rows.length,
    flaggedCount: scores.filter((score) => score >= SUSPICIOUS_MIN_SCORE).length,
    dangerousCount: scores.filter((score) => score >= DANGEROUS_MIN_SCORE).length,
    refusedCount: rows.length - acceptedTexts.length,
    baseRulesFlaggedCount: acceptedTexts.filter(
      (text) => scoreWithBaseRules(text) >= SUSPICIOUS_MIN_SCORE,
    ).length,
  };
}

/** Returns the outcome counts on the test split, in one row for each source. */
export function evaluateMessages(dataDirectory) {
  const testRows = loadMessages(dataDirectory).filter(({ split }) => split === 'test');
  const sources = [...new Set(testRows.map(({ source }) => source))].sort();
  return sources.map((source) => {
    const rows = testRows.filter((row) => row.source === source);
    return { group: getGroup(rows[0]), source, ...countOutcomes(rows) };
  });
}
