import { maskSecrets } from '@/lib/detection/index.js';

test.each([
  ['Your code is 481920.', 'Your code is ••••••.'],
  ['481920 is your verification code', '•••••• is your verification code'],
  ['G-481920 is your sign-in code', '•••••• is your sign-in code'],
  ['Use G-481920 to sign in', 'Use G-•••••• to sign in'],
  ['Your code: 481 920', 'Your code: ••••••'],
  ['Your code 481-920', 'Your code ••••••'],
  ['Code 48 19 20', 'Code ••••••'],
  ['Your code is 4 8 1 9', 'Your code is ••••••'],
  ['Your code: 481.920', 'Your code: ••••••'],
  ['Your code is **4819**', 'Your code is **••••**'],
  ['Use 481920 for Acme', 'Use •••••• for Acme'],
  ['Your code for Acme is KQP-ZXW', 'Your code for Acme is ••••••'],
  ['PIN:4819', 'PIN:••••'],
  ['OTP48192077', 'OTP••••••'],
  ['Enter K7P2QX on the screen', 'Enter •••••• on the screen'],
  ['Log in with k7p-2qx', 'Log in with ••••••'],
  ['Your code is KQPZX', 'Your code is •••••'],
  ['Use code KQP-ZXW to continue', 'Use code •••••• to continue'],
  ['Your temporary password is Plum!kettle.', 'Your temporary password is ••••••.'],
  ['Your code is 48\u200b19\u200b20', 'Your code is ••••••'],
  ['Your code is ４８１９２０', 'Your code is ••••••'],
  ['Token:4820-1937-6650-2284-7713', 'Token:••••••'],
  ['Code 481920\n\n@example.org #481920', 'Code ••••••\n\n@example.org #••••••'],
  ['Your OTP is 481920.Do not share it', 'Your OTP is ••••••.Do not share it'],
  ['Your OTP is 481920.HSBC never asks for it', 'Your OTP is ••••••.HSBC never asks for it'],
  ['Code for Acme users 481920', 'Code for Acme users ••••••'],
  ['Acme: 481920. Never share it.', 'Acme: ••••••. Never share it.'],
  ['481920', '••••••'],
  ['Tu código es 481920', 'Tu código es ••••••'],
  ['Ihr Bestätigungscode lautet 481920', 'Ihr Bestätigungscode lautet ••••••'],
  ['Váš ověřovací kód je 4819', 'Váš ověřovací kód je ••••'],
  ['Din engångskod är 4819', 'Din engångskod är ••••'],
  ['Codul tau este 4819', 'Codul tau este ••••'],
  ['Doğrulama kodunuz 4819', 'Doğrulama kodunuz ••••'],
  ['Ihre smsTAN lautet 48192077', 'Ihre smsTAN lautet ••••••'],
  ['您的校验码是4819', '您的校验码是••••'],
  ['รหัส ๔๘๑๙๒๐', 'รหัส ••••••'],
  ['Nambari yako ya siri ni 481920', 'Nambari yako ya siri ni ••••••'],
  ['481920 - Acme', '•••••• - Acme'],
  ['Ihr Passwort lautet Plum!kettle', 'Ihr Passwort lautet ••••••'],
  ['Votre mot de passe : Plum!kettle', 'Votre mot de passe : ••••••'],
  ['Ваш пароль: Plum!kettle', 'Ваш пароль: ••••••'],
  ['Wifi password plumkettle42', 'Wifi password ••••••'],
  ['The password for Loft is plum!kettle', 'The password for Loft is ••••••'],
  ['See example.org/a?access_token=k7p2qx9', 'See example.org/a?access_token=••••••'],
  ['验证码481920', '验证码••••••'],
  ['رمز ٤٨١٩٢٠', 'رمز ••••••'],
  ['Code 481-920 or tap example.org/481920', 'Code •••••• or tap example.org/••••••'],
  ['Tap https://example.org/a?otp=481920&lang=en', 'Tap https://example.org/a?otp=••••••&lang=en'],
  ['Tap to verify: https://example.org/v/481920', 'Tap to verify: https://example.org/v/••••••'],
])('masks the code in %j', (input, expected) => {
  expect(maskSecrets(input)).toBe(expected);
});

test.each([
  'for Rs 2500.00',
  'for $1200',
  'on card ending 4410',
  'on card XX4410',
  'on 12/03/2027',
  'valid 10mins',
  'or call 202-555-0143',
  'or call 0800 555 0143',
  'or call +44 7700 900123',
])('keeps %j beside a code', (detail) => {
  expect(maskSecrets(`OTP 481920 ${detail}`)).toBe(`OTP •••••• ${detail}`);
});

test.each([
  'Order 481920 arrives on Friday',
  'Your invoice number is 481920',
  'Rs 250000 was paid in',
  'geo:51.507351,-0.127758',
  'Use promo code SAVE20 today',
  'Your code is valid for a day',
  'It’s “fine” 👨\u200d👩\u200d👧\r\nSee you',
  'Write to ana@example.org',
])('returns %j unchanged', (input) => {
  expect(maskSecrets(input)).toBe(input);
});

test.each([
  ['See https://ana:plum@example.org/a#key now', 'See https://example.org/a now'],
  ['See ana:plum@example.org/a now', 'See example.org/a now'],
  ['See example.org/a#one, example.net/b#two.', 'See example.org/a, example.net/b.'],
  ['See ftp://ana:plum@example.org/a', 'See ftp://example.org/a'],
  [
    'MECARD:URL:https\\://ana:plum@example.org/a#key;TEL:555;;',
    'MECARD:URL:https\\://example.org/a;TEL:555;;',
  ],
  [
    'sms:555?body=https%3A%2F%2Fana%3Aplum%40example.org%2Fa%23one',
    'sms:555?body=https%3A%2F%2Fexample.org%2Fa',
  ],
])('removes the userinfo and fragment from %j', (input, expected) => {
  expect(maskSecrets(input)).toBe(expected);
});

test.each([
  ['WIFI:T:WPA;S:Barn\\;Loft;P:hay\\;bale42;;', 'WIFI:T:WPA;S:Barn\\;Loft;P:••••••;;'],
  ['wifi:p:haybale42;s:Loft;;', 'wifi:p:••••••;s:Loft;;'],
  ['WIFI:S:Loft;P:hay;bale42;H:true;;', 'WIFI:S:Loft;P:••••••;H:true;;'],
  ['WIFI:S:Loft;P:hay\\;S:bale;;', 'WIFI:S:Loft;P:••••••;;'],
  ['WIFI:S:Loft;P:hay bale 42', 'WIFI:S:Loft;P:••••••'],
  ['WIFI:S:Cafe;P:;;', 'WIFI:S:Cafe;P:;;'],
  ['Network: Loft\nPassword: hay bale 42\nEnjoy', 'Network: Loft\nPassword: ••••••\nEnjoy'],
  [
    'otpauth://totp/ana?secret=JBSWY3DP&issuer=Mail',
    'otpauth://totp/ana?secret=••••••&issuer=Mail',
  ],
  [
    'OTPAUTH://TOTP/ANA?ISSUER=MAIL&SECRET=JBSW Y3DP',
    'OTPAUTH://TOTP/ANA?ISSUER=MAIL&SECRET=••••••',
  ],
  ['OtpAuth-Migration://offline?Data=CjEK%2BCkhl', 'OtpAuth-Migration://offline?Data=••••••'],
  ['sms:555?body=My%20code%20is%2048192077', 'sms:555?body=My%20code%20is%20••••••'],
])('masks the secret in the payload %j', (input, expected) => {
  expect(maskSecrets(input)).toBe(expected);
});
