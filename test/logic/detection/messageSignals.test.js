import { DANGEROUS_MIN_SCORE, sumWeights } from '@/lib/detection/verdict.js';

import {
  checkMessage,
  describeMessageRule,
  findMessageReason,
} from '../../support/messageAnalysis.js';

describeMessageRule('code_request', {
  weight: 40,
  matches: [
    'Can you send me the code you just got?',
    'Reply with the 6 digit code to cancel',
    'I sent my code to you by mistake',
    'Enter your recovery phrase to continue',
  ],
  nonMatches: [
    'Your code is 481920. Do not share it',
    'We will never ask you to tell us your PIN',
    'Give the driver PIN 4410 at the door',
    'Send me the code for the gate',
    'Text me your post code',
    'Reply with your zip code to find a store',
  ],
});

describeMessageRule('link_activation', {
  weight: 40,
  matches: [
    'example.net/a (Reply Y, then exit this text and open it again)',
    'Reply Y to open the link example.net/a',
    'Copy the link into Safari: example.net/a',
  ],
  nonMatches: [
    'Reply Y to confirm your visit, or see example.net/a',
    'Reply C to confirm or click the link example.net/a',
  ],
});

describeMessageRule('money_transfer_request', {
  weight: 40,
  matches: [
    'Move your savings to a safe account',
    'I need you to buy four Apple gift cards',
    'Pay the balance in bitcoin today',
  ],
  nonMatches: [
    'We will never ask you to move money to a safe account',
    'Gift cards are now in stock',
  ],
});

describeMessageRule('family_money_request', {
  weight: 25,
  matches: ['Hi mum, this is my new number. Can you pay a bill for me?'],
  nonMatches: ['Hi mum, this is my new number', 'Hi mum, can you pay a bill for me?'],
});

describeMessageRule('disguised_text', {
  weight: 20,
  matches: ['Your acc\u043eunt', 'Yo\u200bur acc\u200bount', 'Your acc0unt', 'News from PayPaI'],
  nonMatches: [
    'Привет, see you at six',
    'Café at six? 👨\u200d👩\u200d👧',
    'Your booking is AB1CDE',
    'Take 50μg daily',
  ],
});

describeMessageRule('unrelated_site', {
  weight: 10,
  matches: ['Have a look: example.net/a', 'Delivery update: deliverydesk.com/a'],
  nonMatches: [
    'Have a look: wikipedia.org/wiki/Otter',
    'Quillbrook Dental: book at quillbrookdental.com',
    'Quillbrook Dental: book at qbd.co/a',
    'Have a look: bit.ly/x1',
  ],
});

test('unrelated_site does not call a well-known host of user content unfamiliar', () => {
  expect(findMessageReason('Look: drive.google.com/file/d/1', 'unrelated_site').message).toBe(
    'Links to drive.google.com, where anyone can publish a page or a file.',
  );
});

describeMessageRule('sender_lookalike', {
  weight: 20,
  matches: ['Chase: see chase-quillbrook.com', 'UPS: see quillbrook7-ups.com'],
  nonMatches: [
    'Chase: see chase.com/help',
    'Our walk: cannock-chase-quillbrook.org',
    'Chase: see purchase-quillbrook.com',
  ],
});

describeMessageRule('throwaway_site', {
  weight: 15,
  matches: ['Look: k8zq7.info/Tq81', 'Look: vqljxq.com/a'],
  nonMatches: ['Look: way2quill.com/a', 'Look: qlbrk.io/a', 'Quillbrook Dental: qllbrk.com/a'],
});

describe('scam_wording', () => {
  const LEARNED_CODES = ['learned_pattern', 'random_name', 'scam_wording'];
  const SCAM_WORDING =
    'Your account has been locked due to unusual activity. Please verify your information';

  test('adds 35 for strong scam wording beside an unverified link', () => {
    expect(findMessageReason(`${SCAM_WORDING} at example.net`, 'scam_wording')).toMatchObject({
      weight: 35,
      message: 'Is worded very much like known scam texts.',
    });
  });

  test.each([
    ['has no link or contact', SCAM_WORDING],
    ['links only to a known organization', `${SCAM_WORDING} at amazon.com`],
    [
      'shares a folder',
      'The holiday photos are here, pick yours: drive.google.com/drive/folders/1',
    ],
    [
      'is an ordinary reminder',
      'See you on Tuesday at 3pm for your haircut. Directions: example.net/map',
    ],
    [
      'is ordinary marketing',
      'Autumn sale: 25% off coats until Sunday. Shop bit.ly/x1 Text STOP to opt out',
    ],
  ])('is silent when the text %s', (_, text) => {
    expect(findMessageReason(text, 'scam_wording')).toBeUndefined();
  });

  test('counts a phone number beside a link to a known organization', () => {
    const text = `${SCAM_WORDING} at amazon.com or call 202-555-0143`;
    expect(findMessageReason(text, 'scam_wording')).toBeDefined();
  });

  test('with the learned link reasons, stays below the Dangerous score', () => {
    const { reasons } = checkMessage(`${SCAM_WORDING} at xqzkvbtw.qjxzvk.top/login.php`);
    const learnedReasons = reasons.filter(({ code }) => LEARNED_CODES.includes(code));
    expect(learnedReasons).toContainEqual(expect.objectContaining({ code: 'learned_pattern' }));
    expect(sumWeights(learnedReasons)).toBeLessThan(DANGEROUS_MIN_SCORE);
  });
});
