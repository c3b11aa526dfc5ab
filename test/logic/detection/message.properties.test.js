import * as fc from 'fast-check';

import { maskSecrets } from '@/lib/detection/index.js';

import { checkMessage, checkQr, getHosts } from '../../support/messageAnalysis.js';

const RUN_OPTIONS = { seed: 48_192, numRuns: 500 };

function createStringArbitrary(units, minLength, maxLength) {
  return fc.string({ unit: fc.constantFrom(...units), minLength, maxLength, size: 'max' });
}

const hostileText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  createStringArbitrary(
    [
      ...' \n.:;/\\@#?&=%-…ﷺ\u200b\u202e\ud800',
      'https://',
      'example.org',
      '192.0.2.7',
      'code ',
      '481920',
      'WIFI:',
      'P:',
      'otpauth://',
      'secret=',
      'BEGIN:VCARD',
      'mailto:',
      'constructor',
    ],
    1,
    20,
  ),
);
const prose = fc
  .array(
    fc.constantFrom(
      'your',
      'parcel',
      'account',
      'is',
      'held',
      'locked',
      'verify',
      'within',
      'hours',
      'pay',
      'fee',
      'PayPal',
      'call',
    ),
    { maxLength: 8 },
  )
  .map((words) => words.join(' '));
const oneTimeCode = fc.oneof(
  createStringArbitrary('0123456789', 4, 8),
  createStringArbitrary('KQXZ2679', 6, 8),
  createStringArbitrary('KQXZ', 5, 6),
);
const wifiPassword = createStringArbitrary('SPTabc123;:,\\"#@. ', 8, 20);

function createWifiPayload(password) {
  return `WIFI:T:WPA;P:${password.replace(/[\\;:,"]/g, '\\$&')};S:Loft;;`;
}

test('masking never lengthens a text', () => {
  fc.assert(
    fc.property(hostileText, (text) => {
      expect(maskSecrets(text).length).toBeLessThanOrEqual(text.length);
    }),
    RUN_OPTIONS,
  );
});

test('any accepted QR payload is a link or has a field to show', () => {
  fc.assert(
    fc.property(hostileText, (text) => {
      const { error, link, payload } = checkQr(text);
      fc.pre(!error && !link);
      expect(payload.fields.length).toBeGreaterThan(0);
    }),
    RUN_OPTIONS,
  );
});

test('a one-time code never survives masking', () => {
  fc.assert(
    fc.property(prose, oneTimeCode, prose, (before, code, after) => {
      expect(maskSecrets(`${before} code: ${code} ${after}`)).not.toContain(code);
    }),
    RUN_OPTIONS,
  );
});

test('no reason quotes a one-time code', () => {
  fc.assert(
    fc.property(prose, oneTimeCode, prose, (before, code, after) => {
      const { reasons } = checkMessage(`${before} ${code} ${after} example.net/a`);
      expect(JSON.stringify(reasons).toUpperCase()).not.toContain(code);
    }),
    RUN_OPTIONS,
  );
});

test('a link is found wherever an invisible character is inserted', () => {
  const link = 'https://choir.example.org/rota';
  const invisibleCharacter = fc.constantFrom(...'\u00ad\u200b\u200d\u2060\u202e\ufeff');
  fc.assert(
    fc.property(prose, fc.nat(link.length), invisibleCharacter, (words, index, character) => {
      const text = `${words} ${link.slice(0, index)}${character}${link.slice(index)} ${words}`;
      expect(getHosts(checkMessage(text))).toEqual(['choir.example.org']);
    }),
    RUN_OPTIONS,
  );
});

test('an escaped Wi-Fi password is read back exactly', () => {
  fc.assert(
    fc.property(wifiPassword, (password) => {
      const { fields } = checkQr(createWifiPayload(password)).payload;
      expect(fields).toContainEqual({ name: 'password', value: password, isSecret: true });
    }),
    RUN_OPTIONS,
  );
});

test('a masked Wi-Fi payload is the same for every password', () => {
  fc.assert(
    fc.property(wifiPassword, (password) => {
      expect(maskSecrets(createWifiPayload(password))).toBe('WIFI:T:WPA;P:••••••;S:Loft;;');
    }),
    RUN_OPTIONS,
  );
});
