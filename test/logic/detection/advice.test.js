import { i18n } from '@/i18n/index.js';
import messageReasons from '@/i18n/locales/en/messageReasons.json';
import qrPayload from '@/i18n/locales/en/qrPayload.json';
import { selectAdvice } from '@/lib/detection/advice.js';

const PAYPAL = { name: 'PayPal', domain: 'paypal.com' };
const DEFAULT_RESULT = {
  kind: 'sms',
  verdict: 'suspicious',
  reasonCodes: [],
  organization: null,
  payloadType: null,
  isShortener: false,
};

function getAdviceCodes(overrides) {
  return selectAdvice({ ...DEFAULT_RESULT, ...overrides }).map((advice) => advice.code);
}

test.each([
  ['family_new_number', 'call_old_number'],
  ['code_request', 'keep_code_private'],
  ['parcel_lure', 'track_parcel_yourself'],
  ['toll_lure', 'check_charge_yourself'],
  ['callback_lure', 'use_known_number'],
  ['ai_finding', 'do_not_respond'],
])('a text flagged for %s leads with %s', (reasonCode, expectedCode) => {
  expect(getAdviceCodes({ reasonCodes: ['urgency', reasonCode] })[0]).toBe(expectedCode);
});

test('a flagged text says how to report it', () => {
  expect(getAdviceCodes({ reasonCodes: ['parcel_lure'], organization: PAYPAL })).toContain(
    'report_text',
  );
});

test('a safe text gets a reminder and no warning', () => {
  expect(getAdviceCodes({ verdict: 'safe' })).toEqual(['safe_message']);
});

test.each(['safe', 'suspicious', 'dangerous'])(
  'a %s QR link says to look for a sticker',
  (verdict) => {
    expect(getAdviceCodes({ kind: 'qr', verdict })).toContain('look_for_sticker');
  },
);

test('a safe short link says that its destination is hidden', () => {
  expect(getAdviceCodes({ kind: 'url', verdict: 'safe', isShortener: true })).toContain(
    'hidden_destination',
  );
});

test("advice gives the named organization's real domain", () => {
  const sentences = selectAdvice({ ...DEFAULT_RESULT, organization: PAYPAL }).map(
    ({ code, params }) => i18n.t(`advice:${code}`, params),
  );
  expect(sentences).toContain('To reach PayPal, type paypal.com into your browser yourself.');
});

test('every result gets one to four distinct steps that have wording', () => {
  const reasonCodes = [
    ...Object.keys(messageReasons),
    'punycode_host',
    'shortener',
    'web_risk_match',
  ];
  const judgedResults = ['url', 'qr', 'sms'].flatMap((kind) =>
    ['safe', 'dangerous'].flatMap((verdict) =>
      reasonCodes.map((code) => ({ kind, verdict, reasonCodes: [code], organization: PAYPAL })),
    ),
  );
  const payloadResults = Object.keys(qrPayload.types).map((payloadType) => ({
    kind: 'qr',
    verdict: 'not_a_link',
    payloadType,
  }));

  for (const result of [...judgedResults, ...payloadResults]) {
    const codes = getAdviceCodes(result);
    expect([1, 2, 3, 4]).toContain(codes.length);
    expect([...new Set(codes)].filter((code) => i18n.exists(`advice:${code}`))).toEqual(codes);
  }
});
