import { checkMessage, describeMessageRule } from '../../support/messageAnalysis.js';

const LINK = 'https://example.net/a';

describeMessageRule('parcel_lure', {
  weight: 25,
  matches: [
    'Postage of 30p is missing: example.net/a',
    `Your package can't be delivered. ${LINK}`,
    `We have an incomplete street address for you ${LINK}`,
    'A customs fee is due: bit.ly/x1',
  ],
  nonMatches: [
    `Your package was delivered. Photo: ${LINK}`,
    'We tried to deliver your parcel. Rebook at royalmail.com/redelivery',
    `Example Florists: we tried to deliver today. ${LINK}`,
    'They tried to deliver while I was out',
  ],
});

describeMessageRule('toll_lure', {
  weight: 25,
  matches: [
    `You have an unpaid toll of $4.15 ${LINK}`,
    `Your parking ticket is now overdue ${LINK}`,
    `We will suspend your vehicle registration ${LINK}`,
  ],
  nonMatches: [
    'You have an unpaid toll. Pay at www.gov.uk/pay-dartford-crossing-charge',
    `Toll of $4.15 paid. Receipt: ${LINK}`,
  ],
});

describeMessageRule('account_threat', {
  weight: 25,
  matches: [
    'We put a hold on your card: example.net/a',
    `Your account has been locked ${LINK}`,
    `Y0ur acc0unt is l0cked ${LINK}`,
    'Your card ending 4410 is blocked: http://192.0.2.7/a',
    `We saw unusual activity ${LINK}`,
    `Your KYC has expired ${LINK}`,
  ],
  nonMatches: [
    'Your account is locked. Reset it at amazon.com/help',
    `As you asked, your card ending 4410 is blocked. ${LINK}`,
    'My account is locked again, so annoying',
  ],
});

describeMessageRule('activity_alert', {
  weight: 20,
  matches: [
    'An unknown phone was paired with you: example.net/a',
    `A new payee was added ${LINK}`,
    `If this wasn't you, go to ${LINK}`,
  ],
  nonMatches: [
    "If this wasn't you, go to paypal.com/security",
    `Rs 500 spent on card XX4410. Not you? ${LINK}`,
  ],
});

describeMessageRule('billing_lure', {
  weight: 25,
  matches: [`Your last payment was declined ${LINK}`, `We were unable to renew your plan ${LINK}`],
  nonMatches: [
    'Your payment was declined. See netflix.com/account',
    `Payment received. Receipt: ${LINK}`,
  ],
});

describeMessageRule('refund_lure', {
  weight: 25,
  matches: [
    `You are eligible for a £210 rebate ${LINK}`,
    `Claim your refund ${LINK}`,
    `Apply for the winter heating allowance ${LINK}`,
  ],
  nonMatches: [
    'Open shift on Friday. Claim it at example.net/a',
    `We have sent your refund of $20. ${LINK}`,
    'Track your tax refund at irs.gov/refunds',
  ],
});

describeMessageRule('prize_lure', {
  weight: 25,
  matches: [
    'You came 2nd in our spring raffle: example.net/a',
    `You've been chosen! ${LINK}`,
    `Claim your free gift card ${LINK}`,
    `Here is a little gift for you ${LINK}`,
  ],
  nonMatches: [
    'You came 41st! Race times: example.net/a',
    `Enter for a chance to win a hamper ${LINK}`,
    'Claim your free gift with any purchase: bit.ly/x1',
    'You won! Rematch on Friday?',
    `You won't believe the view ${LINK}`,
  ],
});

describeMessageRule('lottery_lure', {
  weight: 35,
  matches: [
    'Your mobile number has won £500,000. Email agent@example.com',
    'A $900 cash prize is yours. To claim call 2025550143',
  ],
  nonMatches: [
    'Our quiz team won £50 last night',
    "You've won a prize. See national-lottery.co.uk/account",
  ],
});

describeMessageRule('job_lure', {
  weight: 35,
  matches: [
    'Part-time role, earn $300-$600 a day',
    'Work from home, no experience needed',
    'We are hiring. Daily salary 5000 rupees',
  ],
  nonMatches: [
    'I work from home on Fridays',
    'We are hiring a part-time baker. Ask in store',
    'Open shift on Saturday, $24 an hour',
  ],
});

describeMessageRule('investment_lure', {
  weight: 30,
  matches: [
    'Guaranteed returns with our crypto bot',
    'Join our free stock group today',
    'I turned $200 into $9,000 trading gold',
  ],
  nonMatches: [
    'Your investment statement is ready',
    'Join our walking group',
    'Beware of guaranteed returns on stocks',
  ],
});

describeMessageRule('loan_lure', {
  weight: 25,
  matches: [`Cash today with no credit check ${LINK}`, `Write off most of your debts ${LINK}`],
  nonMatches: [
    `Your loan statement is ready ${LINK}`,
    'Read about loan forgiveness at studentaid.gov',
  ],
});

describeMessageRule('device_threat', {
  weight: 25,
  matches: [
    'Your tablet has 9 viruses: example.net/a',
    `Your phone is infected ${LINK}`,
    `Your lost iPhone has been located ${LINK}`,
  ],
  nonMatches: ['I think my phone got hacked', 'Your iCloud storage is full. See apple.com/icloud'],
});

describeMessageRule('curiosity_lure', {
  weight: 20,
  matches: [
    'Look who died: example.net/a',
    `Is this you in the video? ${LINK}`,
    `You have a new voicemail ${LINK}`,
  ],
  nonMatches: ['You have a new voicemail. Call 121', 'Is that you in the photo on the fridge?'],
});

describeMessageRule('callback_lure', {
  weight: 25,
  matches: [
    'Your antivirus plan has been renewed for $389. Call 888-555-0143 to cancel',
    'Your card is blocked. Ring +44 7700 900123',
    'Your card is blocked. Call 202.555.0143',
    'Withdrawal requested. If this was not you, call (202) 555-0143',
  ],
  nonMatches: [
    '$80 spent on card ending 4410. Not you? Call 202-555-0143',
    'If this was not you, call 0800 555 0143',
    'Your card is blocked. Ring 020 7946 0143',
    'Your card is blocked. Call 202-555-0143 or the number on the back of your card',
    'If this was not you, call the number on your card',
    'Your plan has been renewed. Need help? Call 020 7946 0143',
    'To move your appointment call 202-555-0143',
  ],
});

describeMessageRule('family_new_number', {
  weight: 35,
  matches: [
    'Hi mum, new number',
    "Dad it's me, I'm on a friend's phone",
    'Mom I smashed my phone, can you send $400',
  ],
  nonMatches: [
    'Hi mum, what is your new number?',
    'Dad, I dropped my phone but it is fine',
    'The surgery has a new number from Monday',
    'Mum has a new number, I will send it over',
  ],
});

describeMessageRule('legal_threat', {
  weight: 30,
  matches: [
    'You missed jury duty and must pay today',
    'There is an arrest warrant on file',
    'Your Social Security number has been suspended',
    'Your electricity will be disconnected tonight',
  ],
  nonMatches: [
    'I missed jury duty last week',
    'Your court date is 4 May. Missing it can lead to a warrant',
    'Power will be off on Tuesday for repairs',
  ],
});

describeMessageRule('extortion', {
  weight: 60,
  matches: [
    'I hacked your camera. Pay $900',
    'Send bitcoin or I leak the video to all your contacts',
  ],
  nonMatches: [
    'I recorded you singing, so good',
    'I filmed you winning the £20',
    'Share this offer to your friends and get $10',
  ],
});

test('only one pretext counts in a message', () => {
  const { reasons } = checkMessage(`Your payment failed and your account is locked ${LINK}`);
  const codes = reasons.map((reason) => reason.code);
  expect(codes).toContain('account_threat');
  expect(codes).not.toContain('billing_lure');
});
