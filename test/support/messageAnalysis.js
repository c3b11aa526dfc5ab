import { i18n } from '@/i18n/index.js';
import { analyzeInput } from '@/lib/detection/index.js';

export function checkMessage(input) {
  return analyzeInput({ kind: 'sms', input }, i18n.t);
}

export function checkQr(input) {
  return analyzeInput({ kind: 'qr', input }, i18n.t);
}

export function getHosts(result) {
  return result.links.map((link) => link.host);
}

export function findMessageReason(text, code) {
  return checkMessage(text).reasons.find((reason) => reason.code === code);
}

/** Declares a suite for rule `code`: a test for each text in `matches` and in `nonMatches`. */
export function describeMessageRule(code, { weight, matches, nonMatches }) {
  describe(code, () => {
    test.each(matches)(`adds ${weight} for %j`, (text) => {
      const reason = findMessageReason(text, code);
      expect(reason?.weight).toBe(weight);
      expect(reason.message).toMatch(/^[A-Z][^{}]+\.$/);
    });

    test.each(nonMatches)('does not match %j', (text) => {
      expect(findMessageReason(text, code)).toBeUndefined();
    });
  });
}
