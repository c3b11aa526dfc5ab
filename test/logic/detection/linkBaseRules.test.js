import { getVerdict } from '@/lib/detection/verdict.js';

import { checkUrl, describeLinkRule, findLinkReason } from '../../support/linkAnalysis.js';

describe.each([
  {
    code: 'ip_host',
    weight: 30,
    matches: ['https://192.0.2.7', 'https://[2001:db8::1]/a', 'https://3221225991'],
    nonMatches: ['https://192.0.2.7.example.org', 'https://example.org/192.0.2.7'],
  },
  {
    code: 'punycode_host',
    weight: 35,
    matches: ['xn--pfel-koa.example.org', 'ex\u0430mple.org', 'bücher.example'],
    nonMatches: ['example.org/bücher', 'boxn--lid.example.org'],
  },
  {
    code: 'many_subdomains',
    weight: 15,
    matches: ['a.b.c.d.e.example.org'],
    nonMatches: ['a.b.c.d.example.org', 'a.b.c.d.example.co.uk'],
  },
  {
    code: 'at_sign',
    weight: 25,
    matches: [
      'https://bank@example.org',
      'https://ada@www.youtube.com/@garden',
      'example.org/@ada',
      'example.org/?to=ada@example.net',
      'www.youtube.com/watch#ada@example.net',
    ],
    nonMatches: [
      'www.tiktok.com/@garden/video/1',
      'medium.com/@ada',
      'www.google.com/maps/place/Kew/@51.47,-0.29,15z',
      'example.org/?to=ada%40example.net',
    ],
  },
  {
    code: 'brand_mismatch',
    weight: 35,
    matches: [
      'paypal.example.net',
      'paypal.com.example.net',
      'pay-pal.test',
      'mypaypal24.test',
      'securenetflixbilling.test',
      'apple-id-verify.test',
      'chase.com.example.net',
      'upstracking.test',
      'apple.example.net',
      'microsoft-login.azurewebsites.net',
    ],
    nonMatches: [
      'www.paypal.com',
      'paypal.me/ada',
      'www.amazon.co.uk',
      'groups.google.com',
      'www.quillbrookpineapple.com',
      'apple-orchard.test',
      'apple-tree-delivery.test',
      'secure.booking.example.org',
      'startups-support.test',
      'revolution-cycles.test',
      'quillbrook.sharepoint.com',
      'example.org/paypal',
    ],
  },
  {
    code: 'shortener',
    weight: 15,
    matches: ['bit.ly/x1', 'www.tinyurl.com/x1'],
    nonMatches: ['rabbit.ly/x1', 'youtu.be/x1'],
  },
  {
    code: 'plain_http',
    weight: 10,
    matches: ['http://example.org', 'HTTP://example.org'],
    nonMatches: ['example.org', 'https://example.org/?from=http://example.net'],
  },
  {
    code: 'suspicious_tld',
    weight: 10,
    matches: ['quillbrook.top', 'quillbrook.xyz./a'],
    nonMatches: ['top.example.org', 'example.org/photos.zip'],
  },
  {
    code: 'long_url',
    weight: 5,
    matches: ['https://example.org/'.padEnd(121, 'a')],
    nonMatches: ['https://example.org/'.padEnd(120, 'a')],
  },
])('$code', describeLinkRule);

describe('verdict', () => {
  test.each([
    [0, 'safe'],
    [24, 'safe'],
    [25, 'suspicious'],
    [59, 'suspicious'],
    [60, 'dangerous'],
    [100, 'dangerous'],
  ])('for a score of %d is %s', (score, expectedVerdict) => {
    expect(getVerdict(score)).toBe(expectedVerdict);
  });

  test('is dangerous for an IP address with an @ over http', () => {
    expect(checkUrl('http://192.168.4.7/login@bank')).toMatchObject({
      verdict: 'dangerous',
      score: 65,
      reasons: [{ code: 'ip_host' }, { code: 'at_sign' }, { code: 'plain_http' }],
    });
  });

  test('has a score of at most 100', () => {
    expect(checkUrl('http://a@paypal.ä.b.c.d.quillbrook.top').score).toBe(100);
  });
});

describe('evidence', () => {
  test('names the brand and the real site', () => {
    expect(findLinkReason('paypal.example.net', 'brand_mismatch').message).toBe(
      'Uses the name PayPal, but the site is example.net.',
    );
  });

  test('gives the main domain of the imitated organization', () => {
    const { organization } = checkUrl('paypal.example.net');
    expect(organization).toEqual({ name: 'PayPal', domain: 'paypal.com' });
  });

  test('shows both spellings of a Punycode host', () => {
    const { message } = findLinkReason('äpfel.example.org', 'punycode_host');
    expect(message).toMatch(/äpfel\.example\.org.*xn--pfel-koa\.example\.org/);
  });
});

test.each([
  'https://netflix.app.link/k7P2qx',
  'https://quillbrook.onelink.me/k7P2/qx9',
  'https://quillbrook.page.link/k7P2qx',
  'https://share.google/k7P2qx',
  'https://trk.klclick.com/ls/click?upn=k7P2qx',
])('the open redirector %s counts only as a shortener', (input) => {
  expect(checkUrl(input).reasons.map(({ code }) => code)).toEqual(['shortener']);
});

test('an owned subdomain of a shortener is not a shortener', () => {
  expect(checkUrl('https://maps.app.goo.gl/k7P2qx').reasons).toEqual([]);
});
