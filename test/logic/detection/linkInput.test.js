import { i18n } from '@/i18n/index.js';
import { analyzeInput, findInputError, removePrivateUrlParts } from '@/lib/detection/index.js';
import { MAX_MESSAGE_LENGTH, MAX_URL_LENGTH } from '@/lib/detection/limits.js';

import { checkUrl } from '../../support/linkAnalysis.js';

describe('typed and pasted links', () => {
  test.each([
    'example.org',
    '  example.org\r\n',
    'HTTPS://EXAMPLE.ORG/',
    'https://example.org:443',
    '"https://example.org"',
    '“example.org”',
    "'example.org',",
    '<https://example.org/>.',
    '("example.org")',
    '<https://example.org',
    'example.org.',
    'example.org),',
    'https://example.org./',
    '\ufeff\u200eexam\u200bple.org\u202c\u00a0',
    'exam\u200dple.org',
    'ｅｘａｍｐｌｅ。ｏｒｇ',
    '//example.org',
    'https:/example.org',
    'https//example.org',
    'https;//example.org',
    'https:\\\\example.org',
    'https:// example.org',
    'https://https://example.org',
  ])('%j is judged as https://example.org', (input) => {
    expect(checkUrl(input)).toMatchObject({
      normalizedUrl: 'https://example.org',
      verdict: 'safe',
      score: 0,
    });
  });

  test.each([
    ['example.org:8443/Menu', 'https://example.org:8443/Menu'],
    ['192.0.2.7:8080', 'https://192.0.2.7:8080'],
    ['[2001:db8::1]', 'https://[2001:db8::1]'],
    ['example.org/wine list.pdf', 'https://example.org/wine%20list.pdf'],
    ['https://example.org/wrapped\r\n/line', 'https://example.org/wrapped/line'],
    ['(https://example.org/Lime_(fruit))', 'https://example.org/Lime_(fruit)'],
  ])('%j is normalized to %s', (input, expectedUrl) => {
    expect(checkUrl(input).normalizedUrl).toBe(expectedUrl);
  });

  test.each([
    'https://shop.example.com/list?size[0]=m&filter={a|b}',
    'https://files.example.com/get?k=a%2Fb%2Bc%26d',
    'https://example.org/sale/15%-off?note=%E0%A4',
    'https://my_team.example.org/#/rota',
    'https://example.org/St.',
  ])('%s is accepted unchanged', (input) => {
    expect(checkUrl(input)).toMatchObject({ normalizedUrl: input, verdict: 'safe' });
  });
});

describe('final host', () => {
  test.each([
    ['https://www.youtube.com/@garden.club', 'www.youtube.com'],
    ['https://paypal.com@example.net/', 'example.net'],
    ['paypal.com@example.net', 'example.net'],
    ['hsbc.co.uk@example.net', 'example.net'],
    ['https://example.net\\@paypal.com/', 'example.net'],
    ['https://example.net#@paypal.com', 'example.net'],
    ['https://%65xample.net:8443/', 'example.net'],
    ['http://3221225991/', '192.0.2.7'],
    ['http://0xc0.0.2.7/', '192.0.2.7'],
    ['https://gießerei.example.org/', 'xn--gieerei-2va.example.org'],
  ])('of %s is %s', (input, expectedHost) => {
    expect(checkUrl(input).link.host).toBe(expectedHost);
  });

  test('comes with its Unicode spelling and registered domain', () => {
    expect(checkUrl('äpfel.example.co.uk').link).toEqual({
      host: 'xn--pfel-koa.example.co.uk',
      unicodeHost: 'äpfel.example.co.uk',
      registeredDomain: 'example.co.uk',
      isShortener: false,
      wrapperNames: [],
    });
  });
});

describe('refused input', () => {
  test.each([
    ['', 'url_empty'],
    [' \n\u200b', 'url_empty'],
    ['hello', 'no_host'],
    ['https://', 'no_host'],
    ['/account/login', 'no_host'],
    ['localhost:3000', 'no_host'],
    ['12345', 'no_host'],
    ['3.14', 'no_host'],
    ['example..org', 'invalid_host'],
    ['www,example.org', 'invalid_host'],
    ['example.org:99999', 'invalid_host'],
    ['https://999.0.2.7', 'invalid_host'],
    ['look at example.org', 'has_spaces'],
    ['Link: https://example.org', 'has_spaces'],
    ['https://example.org/ https://example.net/', 'multiple_links'],
    ['https://example.org\nhttps://example.net', 'multiple_links'],
    ['ada.lovelace@example.org', 'email_address'],
    ['ada.li@example.org', 'email_address'],
    ['example.org/a example.net/b', 'multiple_links'],
    ['example.org\nexample.net', 'multiple_links'],
    ['example.org\nThanks', 'multiple_lines'],
    ['https://example.org/a\nSent from my phone', 'multiple_lines'],
    ['java\nscript:alert(1)', 'multiple_lines'],
  ])('%j is refused as %s', (input, expectedCode) => {
    expect(checkUrl(input).error.code).toBe(expectedCode);
  });

  test.each([
    ['JavaScript:alert(1)', 'javascript:'],
    ['mailto:ada@example.org', 'mailto:'],
    ['tel:112', 'tel:'],
    ['data:text/html,<b>', 'data:'],
    ['ftp://example.org/file', 'ftp:'],
    ['com.example.app://open', 'com.example.app:'],
  ])('the message for %s names its scheme', (input, expectedScheme) => {
    expect(checkUrl(input).error.message).toContain(expectedScheme);
  });

  test.each([
    ['email', 'example.org', 'unknown_kind'],
    ['url', 42, 'not_text'],
    ['qr', '', 'qr_empty'],
    ['sms', '  ', 'sms_empty'],
  ])('kind %s with %j is refused as %s', (kind, input, expectedCode) => {
    expect(findInputError(kind, input).code).toBe(expectedCode);
  });
});

describe.each([
  ['url', MAX_URL_LENGTH, '8,192'],
  ['qr', MAX_URL_LENGTH, '8,192'],
  ['sms', MAX_MESSAGE_LENGTH, '2,000'],
])('length limit of kind %s', (kind, maxLength, formattedLimit) => {
  const longestInput = 'https://example.org/'.padEnd(maxLength, 'a');

  test('accepts input at the limit', () => {
    expect(findInputError(kind, longestInput)).toBeNull();
  });

  test('states the limit for longer input', () => {
    const { error } = analyzeInput({ kind, input: `${longestInput}a` }, i18n.t);
    expect(error.message).toContain(formattedLimit);
  });
});

describe('removePrivateUrlParts', () => {
  test.each([
    ['https://ada:secret@example.org/a?b=c#token', 'https://example.org/a?b=c'],
    ['https://example.org/@ada?to=a@b', 'https://example.org/@ada?to=a@b'],
    ['https://ada@example.org', 'https://example.org'],
  ])('converts %s to %s', (url, expectedUrl) => {
    expect(removePrivateUrlParts(url)).toBe(expectedUrl);
  });
});
