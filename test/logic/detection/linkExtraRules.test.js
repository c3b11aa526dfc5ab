import { checkUrl, describeLinkRule, findLinkReason } from '../../support/linkAnalysis.js';

describe.each([
  {
    code: 'lookalike_brand',
    weight: 35,
    matches: [
      'paypa1.com',
      'paypai.test',
      'arnazon.test',
      'g00gle.test',
      'app1e.test',
      'p\u0430ypal.test',
      'pàypal.test',
      'netfliix.test',
      'netflx.test',
      'amazom.test',
      'wellsfrago.test',
      'uspss.test',
      'mypaypa1login.test',
      'micros0ft.example.net',
      'klanra-login.test',
    ],
    nonMatches: [
      'paypal.com',
      'paypal.example.net',
      'finance.test',
      'cloud-login.test',
      'goggle.test',
      'qcloud.test',
      'wallart.test',
      'apply.test',
      'phase.test',
      'mastercare.test',
      'pnbank.test',
      'arena-login.test',
      'delivery.example.org',
    ],
  },
  {
    code: 'false_ending',
    weight: 25,
    matches: [
      'quillbank.com.example.net',
      'quillpost.com-track.test',
      'tax.gov.uk.example.net',
      'quillcard.co.jp.example.net',
      'licence-gov.test',
    ],
    nonMatches: [
      'quillbrook.com.au',
      'quillbrook.gov.uk',
      'telecom-news.test',
      'governors.example.org',
      'quill-com.test',
    ],
  },
  {
    code: 'installer_file',
    weight: 25,
    matches: ['example.net/update.APK', 'example.net/vpn.mobileconfig?v=2'],
    nonMatches: ['example.net/apk-guide', 'example.net/?file=a.apk', 'www.whatsapp.com/a.apk'],
  },
  {
    code: 'brand_in_path',
    weight: 25,
    matches: [
      'example.net/paypal/login.php',
      'example.net/www.netflix.com/signin',
      'sites.google.com/view/paypal-verify',
    ],
    nonMatches: [
      'example.net/pay/paypal',
      'example.net/login/google',
      'example.net/users/auth/facebook',
      'example.net/login-with-google',
      'example.net/how-to-reset-a-netflix-password',
      'example.net/apple/login',
      'www.paypal.com/paypal/login',
    ],
  },
  {
    code: 'cms_path',
    weight: 25,
    matches: ['example.net/wp-includes/js/a/index.php', 'example.net/wp-content/plugins/a/'],
    nonMatches: ['example.net/wp-content/uploads/2025/menu.PDF', 'example.net/wp-admin/'],
  },
  {
    code: 'free_hosting',
    weight: 10,
    matches: ['quillbrook.pages.dev', 'www.quillbrook.weebly.com', 'quillbrook.duckdns.org'],
    nonMatches: ['weebly.com', 'www.weebly.com', 'quillweebly.com'],
  },
  {
    code: 'lure_words',
    weight: 10,
    matches: ['secure-payments.test', 'parceltracking.test'],
    nonMatches: ['secure.login.example.org', 'quillbrook-security.test', 'paid-payroll.test'],
  },
  {
    code: 'lure_words',
    weight: 25,
    matches: ['verify-account.test', 'unpaid-toll.test'],
    nonMatches: ['verify.example.org', 'quillverify.test'],
  },
  {
    code: 'random_name',
    weight: 10,
    matches: ['xkqzjwvp.test', 'qzvxjkwfq.example.net'],
    nonMatches: ['quillbrook.test', 'strzyzenie-psow.test', 'zmrzlina.test', 'fjhbuilders.test'],
  },
  {
    code: 'many_digits',
    weight: 10,
    matches: ['case-48213.test', 'a1b2c3d4e5.example.net'],
    nonMatches: ['fair2026.test', 'example.org/123456', '192.0.2.77', 'quill-102938.square.site'],
  },
  {
    code: 'random_path',
    weight: 5,
    matches: ['example.net/aB3xK9', 'example.net/q7Zt2Lm/'],
    nonMatches: [
      'example.net/TABLE7',
      'example.net/WineList2',
      'example.net/menu12',
      'bit.ly/aB3xK9',
    ],
  },
])('$code', describeLinkRule);

describe('learned_pattern', () => {
  const SCAM_PATH = '/wp-includes/secure/verify/login.php';

  test.each([
    'secure-wallet-restore.pages.dev',
    'webmail-upgrade-0931.weebly.com',
    'qzkxwvj.cn/jp',
    `quillbrook-mail.top${SCAM_PATH}`,
  ])('matches %s', (input) => {
    expect(findLinkReason(input, 'learned_pattern')).toBeDefined();
  });

  test('weighs less than a dangerous score at its strongest', () => {
    const { weight } = findLinkReason(`qzkxwvj-48213.top${SCAM_PATH}`, 'learned_pattern');
    expect(weight).toBe(40);
  });

  test.each([
    'paypal.com',
    'amzn.to',
    'bbc.co.uk',
    'qzkxwvj.gov.uk',
    'bit.ly',
    'qzkxwvj.example.com',
    'qzkxwvj.test',
  ])('is silent on %s', (host) => {
    expect(findLinkReason(host + SCAM_PATH, 'learned_pattern')).toBeUndefined();
  });

  test('gives user content no trust for its owner’s name', () => {
    const input = `qzkxwvj.s3.amazonaws.com${SCAM_PATH}`;
    expect(findLinkReason(input, 'learned_pattern')).toBeDefined();
  });
});

test.each([
  'quillbrookpineapple.com',
  'thequillandkettle.pub/menu?table=4',
  'trattoriadaquillo.it/menu-digitale',
  'pay.quillparking.com/zone/4471',
  'secure.quillgateparking.co.uk/pcn/pay?ref=HG1234567',
  'portal.quillsmilesortho.com/login',
  'onlinebanking.firstquillbank.com/login.aspx',
  'track.quillcouriers.ie/SC123456789',
  'book.hotelquillavista.es/reservas?checkin=2026-05-01',
  'account.quillwindenergy.co.uk/verify-email?token=abc123def456',
  'pay.chasequilldental.co.uk',
  'quills-taqueria.square.site',
  'quillbrookscouts.wordpress.com',
  'docs.google.com/forms/d/e/1FAIpQLSdX9a8b7c6d5e4f3g2h1i0jKlMnOpQrStUvWxYz/viewform',
])('the small-business link %s is safe', (input) => {
  expect(checkUrl(input).verdict).toBe('safe');
});
