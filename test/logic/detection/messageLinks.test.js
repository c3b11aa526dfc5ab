import { checkMessage, getHosts } from '../../support/messageAnalysis.js';

function getUrls(text) {
  return checkMessage(text).links.map((link) => link.url);
}

test.each([
  'Rota: https://example.org/rota.',
  'Rota: https://example.org/rota, as promised',
  'Seen https://example.org/rota?',
  'Rota (https://example.org/rota)',
  'Rota [https://example.org/rota]!',
  'Rota <https://example.org/rota>',
  'Rota “https://example.org/rota”',
  'Rota ‘https://example.org/rota’',
  'Rota https://example.org/rota…',
  'Rota—https://example.org/rota—thanks',
  '👉https://example.org/rota👈',
])('leaves the punctuation around a link out of it: %s', (text) => {
  expect(getUrls(text)).toEqual(['https://example.org/rota']);
});

test.each([
  'The rota is at https://choir.example.org.',
  'The rota is at https://choir.example.org.Thanks all',
  'The rota is at https://choir.example.org,see you there',
  'The rota is at choir.example.org.Call me',
  'The rota is here:https://choir.example.org',
  'The rota is herehttps://choir.example.org',
  'See the rota.https://choir.example.org',
  '请访问choir.example.org查看',
])('separates a host from the words that touch it: %s', (text) => {
  expect(getHosts(checkMessage(text))).toEqual(['choir.example.org']);
});

test.each([' ', '\n', ',', ', ', ';', '|', '\u00a0', ''])(
  'finds two links joined by %j',
  (separator) => {
    const result = checkMessage(`https://map.example.org${separator}https://bus.example.net`);
    expect(getHosts(result)).toEqual(['map.example.org', 'bus.example.net']);
    expect(result.verdict).toBe('safe');
  },
);

test.each([
  ['http:/example.org/a', 'http://example.org/a'],
  ['http:example.org/a', 'http://example.org/a'],
  ['https//example.org/a', 'https://example.org/a'],
  ['https:// example.org/a', 'https://example.org/a'],
  ['HTTPS://EXAMPLE.ORG/a', 'https://example.org/a'],
  ['hxxps://example[.]org/a', 'https://example.org/a'],
  ['example .com/a', 'https://example.com/a'],
  ['example。com/a', 'https://example.com/a'],
  ['exam\u200bple.o\u00adrg/a', 'https://example.org/a'],
  ['ｅｘａｍｐｌｅ．ｏｒｇ/a', 'https://example.org/a'],
])('repairs the broken link %j', (link, expectedUrl) => {
  expect(getUrls(`Open ${link} today`)).toEqual([expectedUrl]);
});

test.each([
  ['Open example.org today', 'example.org'],
  ['Open example.co.uk today', 'example.co.uk'],
  ['Open example.org:8443/a today', 'example.org'],
  ['Open 192.0.2.7/login today', '192.0.2.7'],
  ['Open 192.0.2.7.', '192.0.2.7'],
  ['Open http://[2001:db8::1]/a today', '[2001:db8::1]'],
  ['Open paypal.com@example.net/login today', 'example.net'],
  ['Open example.net/?next=https://paypal.com today', 'example.net'],
  ['Open example.me/a today', 'example.me'],
  ['Open www.example.to today', 'www.example.to'],
  ['Open parcel-desk.us today', 'parcel-desk.us'],
  ['Visit example.in today', 'example.in'],
  ['Photos: https://äpfel.example.org/autumn', 'xn--pfel-koa.example.org'],
  ['Photos: äpfel.example.org/autumn', 'xn--pfel-koa.example.org'],
  ['Open p\u0430ypal.com today', 'xn--pypal-4ve.com'],
])('finds the host in %j', (text, expectedHost) => {
  expect(getHosts(checkMessage(text))).toEqual([expectedHost]);
});

test.each([
  'Write to garden.team@example.org any time',
  'Write to first.name+list@mail.example.co.uk.',
  'Write to mailto:garden@example.org',
  'I saved lake.jpg, plan.pdf and notes.docx',
  'I sent photos.zip and clip.mov',
  'ok.so what time',
  'I am at home.call me later',
  'Long day.Love you',
  'Meet at 5.30 p.m. by gate no.4',
  'It came to 1.299.50 in all',
  'Update to version 10.2.1.4 tonight',
  'Try it on localhost:3000',
])('finds no link in %j', (text) => {
  expect(checkMessage(text)).toMatchObject({ links: [], verdict: 'safe' });
});

test('lists a repeated link once', () => {
  expect(getUrls('example.org/a or https://example.org/a')).toEqual(['https://example.org/a']);
});

test('gives each link its own verdict', () => {
  const { links } = checkMessage('https://example.org or http://192.0.2.7/login@bank');
  expect(links.map((link) => link.verdict)).toEqual(['safe', 'dangerous']);
});

test('includes the reasons of the worst link only', () => {
  const { reasons } = checkMessage('See bit.ly/x1 or https://192.0.2.7/a');
  const codes = reasons.map((reason) => reason.code);
  expect(codes).toContain('ip_host');
  expect(codes).not.toContain('shortener');
});

test.each([',', ';', '|'])('finds a bare link that follows another after %j', (separator) => {
  const result = checkMessage(`See example.org/a${separator}example.net/b`);
  expect(getHosts(result)).toEqual(['example.org', 'example.net']);
});

test.each([
  ['Your parcel: royalmail.delivery', ['royalmail.delivery']],
  ['Track: usps.parcels.help', ['usps.parcels.help']],
  ['watching netflix.so good', []],
])('a brand before an everyday ending in %j gives the hosts %j', (text, expectedHosts) => {
  expect(getHosts(checkMessage(text))).toEqual(expectedHosts);
});
