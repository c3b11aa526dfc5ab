import { i18n } from '@/i18n/index.js';

import { checkQr, getHosts } from '../../support/messageAnalysis.js';

function getFieldValues({ fields }) {
  return Object.fromEntries(fields.map(({ name, value }) => [name, value]));
}

const PAYLOADS = [
  [
    'WIFI:T:WPA;S:Barn\\;Loft;P:hay\\;bale42;;',
    'wifi',
    { network: 'Barn;Loft', password: 'hay;bale42', security: 'WPA' },
  ],
  ['wifi:p:a\\\\;s:b\\:c\\,d;;', 'wifi', { network: 'b:c,d', password: 'a\\' }],
  ['WIFI:S:Loft;P:hay;bale;;', 'wifi', { network: 'Loft', password: 'hay;bale' }],
  ['WIFI:S:Cafe;T:nopass;P:;;', 'wifi', { network: 'Cafe', security: 'nopass' }],
  ['TEL:+12025550143', 'phone', { phone: '+12025550143' }],
  ['SMSTO:80010:JOIN: now?', 'sms', { phone: '80010', message: 'JOIN: now?' }],
  ['sms:+12025550143?body=100%25%20in', 'sms', { phone: '+12025550143', message: '100% in' }],
  [
    'mailto:a@example.org?subject=50%&body=%FF',
    'email',
    { email: 'a@example.org', subject: '50%', message: '%FF' },
  ],
  [
    'MATMSG:TO:a@example.org;SUB:Hi;BODY:Lunch?;;',
    'email',
    { email: 'a@example.org', subject: 'Hi', message: 'Lunch?' },
  ],
  ['garden.team@example.org', 'email', { email: 'garden.team@example.org' }],
  ['MECARD:N:Lee,Ana;TEL:2025550143;;', 'contact', { name: 'Lee,Ana', phone: '2025550143' }],
  [
    'BEGIN:VCARD\r\nN:Lee;Ana\r\nFN:Ana\r\n  Lee\r\nitem1.TEL;TYPE=CELL:2025550143\r\nADR:;;1 Elm St;Leeds\r\nEND:VCARD',
    'contact',
    { name: 'Ana Lee', phone: '2025550143', address: '1 Elm St, Leeds' },
  ],
  [
    'BEGIN:VEVENT\nSUMMARY:Quiz\\, round 2\nDTSTART:20270314T183000Z\nEND:VEVENT',
    'calendar',
    { title: 'Quiz, round 2', start: '2027-03-14 18:30 UTC' },
  ],
  [
    'otpauth://totp/ana%40example.org?secret=JBSWY3DP&issuer=Mail',
    'authenticator',
    { issuer: 'Mail', account: 'ana@example.org', secret: 'JBSWY3DP' },
  ],
  ['otpauth-migration://offline?data=CjEKCkhl', 'authenticator', { secret: 'CjEKCkhl' }],
  [
    'upi://pay?pa=shop@bank&pn=Tea%20Stall&am=40',
    'payment',
    { payee: 'Tea Stall', account: 'shop@bank', amount: '40' },
  ],
  ['bitcoin:bc1qexample?amount=0.1', 'payment', { account: 'bc1qexample', amount: '0.1' }],
  [
    'BCD\n002\n1\nSCT\n\nChoir Fund\nDE02100100100000000000\nEUR12.50',
    'payment',
    { payee: 'Choir Fund', account: 'DE02100100100000000000', amount: 'EUR12.50' },
  ],
  [
    '00020154049.505909Tea Stall6004Pune6304A1B2',
    'payment',
    { payee: 'Tea Stall', amount: '9.50', place: 'Pune' },
  ],
  [
    'MEBKM:TITLE:Gym;URL:https\\://example.org;;',
    'bookmark',
    { title: 'Gym', website: 'https://example.org' },
  ],
  ['geo:53.8,-1.55?q=Town%20Hall', 'location', { coordinates: '53.8,-1.55', place: 'Town Hall' }],
];

test.each([
  ['HTTPS://MENU.EXAMPLE.ORG/TABLE7', 'menu.example.org'],
  ['Https://Menu.Example.org', 'menu.example.org'],
  ['https://www.quillbrookpineapple.com/', 'www.quillbrookpineapple.com'],
  [' https://example.org/lunch menu.pdf\n', 'example.org'],
  ['\ufeffhttps://example.org', 'example.org'],
  ['example.org', 'example.org'],
  ['WWW.EXAMPLE.ORG/MENU', 'www.example.org'],
])('%j is a safe link', (input, expectedHost) => {
  expect(checkQr(input)).toMatchObject({
    verdict: 'safe',
    link: { host: expectedHost },
    payload: null,
  });
});

test.each([
  'HELLO',
  'Tea 20% off on Fridays',
  '%',
  'menu.pdf',
  '3.14',
  'https://',
  'WIFI:',
  'javascript:alert(1)',
  'intent://scan/#Intent;end',
  'Menu at https://example.org',
  'https://example.org is our menu',
  'https://example.org/a\nTable 7',
])('%j is plain text with nothing to open', (input) => {
  expect(checkQr(input)).toMatchObject({
    verdict: 'not_a_link',
    score: 0,
    normalizedUrl: null,
    payload: { type: 'text', fields: [{ name: 'text', value: input, isSecret: false }] },
  });
});

test.each(PAYLOADS)('parses %j as %s', (input, expectedType, expectedFields) => {
  const result = checkQr(input);
  expect(result).toMatchObject({
    verdict: 'not_a_link',
    normalizedUrl: null,
    payload: { type: expectedType },
  });
  expect(getFieldValues(result.payload)).toEqual(expectedFields);
});

test('every type and field has wording', () => {
  const keys = PAYLOADS.flatMap(([, type, fields]) => [
    `types.${type}`,
    ...Object.keys(fields).map((name) => `fields.${name}`),
  ]);
  expect(keys.filter((key) => !i18n.exists(`qrPayload:${key}`))).toEqual([]);
});

test.each([
  ['WIFI:S:Loft;P:haybale42;;', 'password'],
  ['OTPAUTH://TOTP/ANA?SECRET=JBSWY3DP', 'secret'],
])('marks only the secret field of %s', (input, expectedName) => {
  const secretFields = checkQr(input).payload.fields.filter((field) => field.isSecret);
  expect(secretFields.map((field) => field.name)).toEqual([expectedName]);
});

test.each([
  'MEBKM:TITLE:Gym;URL:https\\://gym.example.org/hours;;',
  'MECARD:N:Ana;URL:https\\://gym.example.org/hours;EMAIL:ana@example.net;;',
  'BEGIN:VCARD\nFN:Ana\nURL:https://gym.exam\n ple.org/hours\nEND:VCARD',
  'BEGIN:VCARD\nFN:Ana\nX-SOCIALPROFILE:https://gym.example.org/hours\nEND:VCARD',
  'BEGIN:VEVENT\nDESCRIPTION:Times:\\nhttps://gym.example.org/hours\\nBring a towel\nEND:VEVENT',
  'sms:80010?body=See%20https%3A%2F%2Fgym.example.org%2Fhours',
  'URL:https://gym.example.org/hours',
  'Opening times: gym.example.org/hours.',
])('lists the link inside %j', (input) => {
  expect(checkQr(input)).toMatchObject({
    verdict: 'not_a_link',
    links: [{ url: 'https://gym.example.org/hours' }],
  });
});

test('a Wi-Fi password that looks like a host is not listed as a link', () => {
  expect(getHosts(checkQr('WIFI:S:Loft;P:haybale.com;;'))).toEqual([]);
});
