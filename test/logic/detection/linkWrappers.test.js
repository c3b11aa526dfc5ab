import { checkUrl } from '../../support/linkAnalysis.js';

const DESTINATION = 'https://library.example.org/renew?card=a%2Fb&lang=en';
const ENCODED = encodeURIComponent(DESTINATION);

function wrapWithGoogle(url) {
  return `https://www.google.com/url?q=${encodeURIComponent(url)}`;
}

describe('known wrappers', () => {
  test.each([
    [
      'Outlook Safe Links',
      `https://eur03.safelinks.protection.outlook.com/?url=${ENCODED}&data=05%7Cada%40example.net`,
    ],
    ['Proofpoint', `https://urldefense.proofpoint.com/v1/url?u=${ENCODED}&k=1`],
    [
      'Proofpoint',
      'https://urldefense.proofpoint.com/v2/url?u=https-3A__library.example.org_renew-3Fcard-3Da-252Fb-26lang-3Den&d=1',
    ],
    ['Proofpoint', `https://urldefense.com/v3/__${DESTINATION.replace('%', '*')}__;JQ!!Ab!Cd$`],
    ['Barracuda', `https://linkprotect.cudasvc.com/url?a=${ENCODED}&c=E`],
    ['Cisco', `https://secure-web.cisco.com/1AbC/${ENCODED}`],
    ['Google', `https://www.google.co.uk/url?q=library+renewals&url=${ENCODED}`],
    ['Google Translate', `https://translate.google.com/translate?sl=auto&u=${ENCODED}`],
    ['Bing', `https://www.bing.com/ck/a?!&&u=a1${Buffer.from(DESTINATION).toString('base64url')}`],
    ['YouTube', `https://www.youtube.com/redirect?q=${ENCODED}`],
    ['Facebook', `https://l.facebook.com/l.php?u=${ENCODED}&h=AT0`],
    ['Instagram', `https://l.instagram.com/?u=${ENCODED}`],
    ['LinkedIn', `https://www.linkedin.com/safety/go?url=${ENCODED}`],
  ])('%s is replaced by its destination', (name, input) => {
    expect(checkUrl(input)).toMatchObject({
      normalizedUrl: DESTINATION,
      score: 0,
      link: { wrapperNames: [name] },
    });
  });

  test('restores a run of characters that Proofpoint moved to its suffix', () => {
    const suffix = Buffer.from('[]#').toString('base64url');
    const input = `https://urldefense.com/v3/__https://example.org/?a**A=1*top__;${suffix}!!Ab$`;
    expect(checkUrl(input).normalizedUrl).toBe('https://example.org/?a[]=1#top');
  });

  test('unwraps a Google AMP address', () => {
    const { normalizedUrl } = checkUrl('https://www.google.com/amp/s/example.org/news');
    expect(normalizedUrl).toBe('https://example.org/news');
  });

  test('unwraps nested wrappers, outermost first', () => {
    const input = wrapWithGoogle(`https://l.facebook.com/l.php?u=${ENCODED}`);
    expect(checkUrl(input)).toMatchObject({
      normalizedUrl: DESTINATION,
      link: { wrapperNames: ['Google', 'Facebook'] },
    });
  });

  test('gives a dangerous destination no benefit from its wrapper', () => {
    expect(checkUrl(wrapWithGoogle('http://192.0.2.7/login@bank')).verdict).toBe('dangerous');
  });
});

describe('links that are not unwrapped', () => {
  test.each([
    ['https://example.net/?url=https://paypal.com', 'example.net'],
    ['https://google.test/url?q=https://paypal.com', 'google.test'],
    ['https://l.facebook.com.example.net/l.php?u=https://paypal.com', 'l.facebook.com.example.net'],
    ['https://www.google.com/search?q=https://example.org', 'www.google.com'],
    ['https://www.google.com/url?q=', 'www.google.com'],
  ])('%s keeps the host %s', (input, expectedHost) => {
    expect(checkUrl(input).link).toMatchObject({ host: expectedHost, wrapperNames: [] });
  });
});

describe('refused wrappers', () => {
  test.each([
    ['unsupported_scheme', wrapWithGoogle('javascript:alert(1)')],
    [
      'conflicting_destinations',
      `${wrapWithGoogle('https://example.org')}&url=https://example.net`,
    ],
    ['too_many_wrappers', `${'https://www.google.com/url?q='.repeat(11)}https://example.org`],
  ])('reports %s', (expectedCode, input) => {
    expect(checkUrl(input).error.code).toBe(expectedCode);
  });
});
