import {
  checkMessage,
  describeMessageRule,
  findMessageReason,
  getHosts,
} from '../../support/messageAnalysis.js';

describeMessageRule('urgency', {
  weight: 20,
  matches: [
    'URGENT: read this',
    'Your parcel is held',
    'Final notice about your plan',
    'Respond immediately',
    'Confirm your place within 24 hours',
    'Your account will be suspended',
    'Ur\u200bgent: read this',
    'Urg\u0435nt: read this',
    'ÚRGÉNT: read this',
    '𝐔𝐫𝐠𝐞𝐧𝐭: read this',
    'Act\u00a0\u2003now',
  ],
  nonMatches: [
    'Please book a non-urgent appointment',
    "It isn't urgent",
    'It isn’t urgent',
    'Our urgent care clinic opens at 8',
    'No action is needed',
    'The fair is held on Saturday',
    'Please pay within 30 days',
    '$80 spent on card ending 4410. If not you, report it immediately',
  ],
});

describeMessageRule('institution_request', {
  weight: 25,
  matches: [
    'PayPal: please confirm your password',
    'HMRC: pay the outstanding amount today',
    'Royal Mail: pay a £2 fee at example.net',
    'Your bank needs you to verify your account',
    'Netflix: if you do not update your payment details we will close your plan',
    'URGENT: Chase account locked. Verify your password',
    'WELLS.FARGO: log in at example.net',
    'PayPaI: confirm your password',
    'PayPal: confirm your password at paypal.com or example.net',
    'Google: confirm your password at docs.google.com/forms/d/1',
  ],
  nonMatches: [
    'Please confirm your password',
    'Barclays: your code is 481920. Never share this code',
    'HSBC will never ask you to confirm your PIN or share your password',
    "Chase: don't share your password with anyone",
    'Use 481920 to verify your Instagram account',
    'Airtel: your bill is due. Pay now, or ignore if already paid',
    'Vodafone: payment received, thank you',
    'PayPal: confirm your password at https://www.paypal.com/signin',
    'Netflix: update your payment details in the Netflix app',
    'I will chase them up, can you send me your bank details',
  ],
});

describeMessageRule('sender_mismatch', {
  weight: 15,
  matches: [
    'USPS: see example.net/a',
    '[U.S.P.S] see example.net/a',
    'Chase: see example.net/a',
    'This is Barclays. See example.net/a',
    'News about your Netflix account: example.net/a',
    'See example.net/a for news. -HSBC',
    'PayPal: see paypal.com and example.net/a',
    'PayPal: see our partner Example at example.net/a',
    'PayPal: urgent, see bit.ly/x1',
  ],
  nonMatches: [
    'USPS: see tools.usps.com/track',
    'HMRC: see www.gov.uk/self-assessment',
    'USPS: your item was delivered',
    'PayPal: Ana shared paypal.me/quillbrook',
    'Good article about Netflix: example.net/a',
    'Apple pie recipe: example.net/a',
    'Example Books: your UPS parcel has left us, see example.net/a',
    'Walmart: new autumn range bit.ly/x1',
  ],
});

test('a held-parcel text is flagged and lists its link', () => {
  const result = checkMessage('Your parcel is held, pay fee at bit.ly/x1');
  expect(['suspicious', 'dangerous']).toContain(result.verdict);
  expect(getHosts(result)).toEqual(['bit.ly']);
});

test.each([
  ['urgency', 'Pushes you to act before you think: “immediately”.'],
  [
    'institution_request',
    'Names PayPal and asks for your details or a payment: “confirm your password”.',
  ],
  ['sender_mismatch', 'Claims to be from PayPal, but links to example.net instead of paypal.com.'],
])('the %s reason names its evidence', (code, expectedMessage) => {
  const text = 'PayPal: confirm your password immediately at www.example.net';
  expect(findMessageReason(text, code).message).toBe(expectedMessage);
});

test.each([
  ['the sender', 'PayPal: we paid Netflix for you'],
  ['the brand that a link imitates', 'See paypal-help.example.net'],
])('the organization is %s', (_, text) => {
  expect(checkMessage(text).organization).toEqual({ name: 'PayPal', domain: 'paypal.com' });
});

test('a text that names no institution has no organization', () => {
  expect(checkMessage('See you at six').organization).toBeNull();
});
