import { i18n } from '@/i18n/index.js';
import { analyzeInput } from '@/lib/detection/index.js';

export function checkUrl(input) {
  return analyzeInput({ kind: 'url', input }, i18n.t);
}

export function findLinkReason(input, code) {
  return checkUrl(input).reasons.find((reason) => reason.code === code);
}

/** Declares one test per input that rule `code` must match, and one per input that it must not. */
export function describeLinkRule({ code, weight, matches, nonMatches }) {
  test.each(matches)(`adds ${weight} for %s`, (input) => {
    expect(findLinkReason(input, code)).toEqual({
      code,
      weight,
      message: expect.stringMatching(/^[A-Z][^{}]+\.$/),
    });
  });

  test.each(nonMatches)('does not match %s', (input) => {
    expect(findLinkReason(input, code)).toBeUndefined();
  });
}
