import * as fc from 'fast-check';

import { i18n } from '@/i18n/index.js';
import { analyzeInput, findInputError } from '@/lib/detection/index.js';

import { checkUrl } from '../../support/linkAnalysis.js';

const URL_FRAGMENTS = [
  ...'./\\:@?#%&=[]-_ <>"\n\0ßä\u0430\u200b\u202e\ud800',
  ...[
    'http://',
    'https://',
    'www.',
    'xn--',
    '.com',
    '.top',
    '.gov.uk',
    '.pages.dev',
    '%40',
    '0x7f',
  ],
  ...['paypal', 'login', 'example.org', '192.0.2.7', 'bit.ly', 'constructor', '__proto__'],
  ...[
    'google.com/url?q=',
    'urldefense.com/v3/__',
    '__;',
    'bing.com/ck/a?u=a1',
    '{{host}}',
    '$t(a)',
  ],
];

const linkLikeText = fc.string({ unit: fc.constantFrom(...URL_FRAGMENTS), maxLength: 14 });
const webUrl = fc.webUrl({ withQueryParameters: true, withFragments: true });
const anyText = fc.oneof(
  linkLikeText,
  linkLikeText.map((text) => `https://${text}.com`),
  webUrl,
  fc.string({ unit: 'binary', maxLength: 200 }),
);
const anyRequest = fc.record({ kind: fc.constantFrom('url', 'qr', 'sms'), input: anyText });

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), { seed: 20_250_611, numRuns: 1000 });
}

test('any input gets a verdict or a refusal', () => {
  assertProperty(anyRequest, (request) => {
    const result = analyzeInput(request, i18n.t);
    expect(result.verdict ?? result.error.message).toMatch(
      /^(safe|suspicious|dangerous|not_a_link)$|\.$/,
    );
  });
});

test('findInputError refuses exactly what analyzeInput refuses', () => {
  assertProperty(anyRequest, (request) => {
    const { error } = analyzeInput(request, i18n.t);
    expect(findInputError(request.kind, request.input)?.code).toBe(error?.code);
  });
});

test('the score is the sum of the weights, capped at 100', () => {
  assertProperty(anyRequest, (request) => {
    const { error, score, reasons } = analyzeInput(request, i18n.t);
    fc.pre(!error);
    const total = reasons.reduce((sum, reason) => sum + reason.weight, 0);
    expect(score).toBe(Math.min(total, 100));
  });
});

test('a browser resolves normalizedUrl to the host that was judged', () => {
  assertProperty(anyText, (input) => {
    const { error, normalizedUrl, link } = checkUrl(input);
    fc.pre(!error);
    expect(new URL(normalizedUrl).hostname).toBe(link.host);
  });
});

test('an ASCII host is accepted or refused as a browser does', () => {
  const label = fc.string({
    unit: fc.constantFrom(...'afxZ09-_', '0x'),
    minLength: 1,
    maxLength: 3,
  });
  assertProperty(fc.array(label, { minLength: 2, maxLength: 4 }), (labels) => {
    const url = `https://${labels.join('.')}/a`;
    expect(checkUrl(url).normalizedUrl).toBe(URL.canParse(url) ? new URL(url).href : undefined);
  });
});

test('the path and query are serialized as a browser does', () => {
  const unit = fc.constantFrom(..."aZ0_.~!$&'()*+,;=:@%/?-#`{\\ä", '..', '%2e', '%2E', '/./');
  assertProperty(fc.string({ unit, maxLength: 8 }), (tail) => {
    const url = `https://example.org/${tail}a`;
    expect(checkUrl(url).normalizedUrl).toBe(new URL(url).href);
  });
});

test('checking normalizedUrl again gives the same URL and reasons', () => {
  assertProperty(anyText, (input) => {
    const { error, normalizedUrl, reasons } = checkUrl(input);
    fc.pre(!error);
    expect(checkUrl(normalizedUrl)).toMatchObject({ normalizedUrl, reasons });
  });
});

test('no reason repeats the userinfo or the fragment', () => {
  assertProperty(webUrl, (url) => {
    const { error, reasons } = checkUrl(`${url.replace('://', '://hunter2:hunter2@')}#hunter2.apk`);
    fc.pre(!error);
    expect(JSON.stringify(reasons)).not.toContain('hunter2');
  });
});
