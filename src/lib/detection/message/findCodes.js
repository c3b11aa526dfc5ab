// Western, Arabic-Indic, Persian, Devanagari, Bengali and Thai digits.
const DIGIT = '[\\d\\u0660-\\u0669\\u06f0-\\u06f9\\u0966-\\u096f\\u09e6-\\u09ef\\u0e50-\\u0e59]';

const PUBLIC_CODE_TYPE =
  '(?:promo|promotion|discount|coupon|offer|post|postal|zip|area|sort|qr|bar|dress|error)';
const SECRET_NOUN = `(?:(?<!${PUBLIC_CODE_TYPE} ?)code|otp|pin|password|passwd|pwd|passphrase|token)`;

const PASSWORD_NOUN =
  '(?:password|passwd|\\bpwd?\\b|passphrase|passcode|passwort|kennwort|wachtwoord|contraseña|mot de passe|senha|hasło|heslo|lösenord|şifre(?:niz)?|kata sandi|пароль|密[码碼]|パスワード|비밀번호)';
const COPULA = '(?:is|ist|lautet|es|est|é|è)';
const IDENTIFIER_LABEL =
  '(?:order|booking|invoice|ticket|case|ref|reference|parcel|tracking|policy|account|id|rs|inr)';

// Six digits on their own are a code in any language, unless a label says otherwise.
const UNLABELED_CODE = `(?=${DIGIT}{6})(?<![\\w.,/=#$£€₹¥₦*+-]|${DIGIT}|\\b${IDENTIFIER_LABEL}(?: no| number)?(?: is)?[ .:#]{1,3})${DIGIT}{6}(?!\\w|[.,/-]?${DIGIT})`;

const CODE_CONTEXT = new RegExp(
  [
    `(?<!${PUBLIC_CODE_TYPE} ?)codes?(?![a-z])`,
    '(?<![a-z])(?:o\\.?t\\.?p|m?pin|(?:m|sms|push)?tan|tac|pac|stac|2fa|mfa|pass|pwd?|token|key|enter|cod(?:ul)?|clave)(?![a-z])',
    'k[oó]d(?:[aeu]|as|en|ja|s|unuz)?(?![a-z])|koodi|msimbo|xac (?:thuc|nhan|minh)|sifre',
    PASSWORD_NOUN,
    UNLABELED_CODE,
    'one.?time|verif|authenticat|authori[sz]|activation|security n|(?:log|sign).?(?:in|on)\\b',
    'to (?:confirm|approve|reset|access|complete)\\b|\\buse \\d{4}',
    "(?:never|not|n't) (?:share|disclose)|(?:valid for|expires in) \\d+ ?(?:min|sec)",
    // A text that is nothing but a number, with or without a sender's name.
    '^(?:[^:\\d]{1,20}:)? ?\\d{3,4}[ -]?\\d{1,4}\\.?\\s*$',
    'c[oó]digo|codice|mã |код|κωδικ|קוד|رمز|كود|کد',
    'कोड|ओटीपी|কোড|குறியீடு|รหัส|[证證验驗态態認认][码碼]|コード|認証|確認番号|인증',
  ].join('|'),
  'i',
);

// Numbers that a reader needs in order to judge the message.
const PUBLIC_NUMBER = [
  '(?:[$£€₹¥₦]|(?:rs|inr|usd|gbp|eur|aud|cad|aed|sgd|ksh|ngn)\\.?) ?\\d[\\d,]*(?:\\.\\d\\d?(?!\\d))?',
  '\\d{1,9}\\.\\d\\d(?!\\d)',
  '\\d{1,2}[-/.](?:\\d{1,2}|[a-z]{3})[-/.](?:20)?\\d\\d(?!\\d)|20\\d\\d[-/]\\d\\d[-/]\\d\\d(?!\\d)',
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6} (?:\\d\\d?,? )?20\\d\\d(?!\\d)',
  '\\+\\d{1,3}(?:[ -]\\(?\\d{1,4}\\)?){1,2}[ -]\\d{3,6}(?!\\d)|(?:1[ .-])?\\(?\\d{3}\\)?[ .-]\\d{3}[ .-]\\d{4}(?!\\d)',
  '(?:0\\d{2,4}|1[38]00)[ -]\\d{3,4}[ -]?\\d{3,4}(?!\\d)',
  '(?:ending(?: in| with)? ?|[x*]{2,16})\\d{3,4}(?![a-z\\d*])|(?:stop|help) to \\d{4,6}',
  '\\d{1,3}-?(?:st|nd|rd|th|am|pm|sec|second|min|minute|hr|hour|day|digit|step|factor|[gm]b)s?(?![a-z\\d])',
].join('|');

const CODE = [
  `${DIGIT}{3,4}(?:(?: - |[ .-])${DIGIT}{3,4}){1,2}`,
  `\\d\\d(?:[ -]\\d\\d){1,3}|\\d(?:[ -]\\d){3,7}`,
  `${DIGIT}{4,9}`,
  // Letters and digits, in one group or several.
  '(?=[a-z-]{0,14}\\d)[a-z\\d]{3,5}(?:-[a-z\\d]{3,5}){1,3}',
  '(?=[a-z]{0,9}\\d)(?=\\d{0,9}[a-z])[a-z\\d]{4,10}',
].join('|');

// In a QR payload, a word can follow a percent escape.
const WORD_START = '(?:(?<![a-z\\d%])|(?<=%[023][\\da-f]))';
const NUMBER_OR_CODE = new RegExp(`${WORD_START}(?:${PUBLIC_NUMBER}|(${CODE})(?![a-z\\d]))`, 'gi');

// In "your code is valid" and the like, the word after "is" is not the secret.
const ORDINARY_WORD =
  '(?:[a-z]+(?:ed|ing)|a|about|an|below|case|confidential|correct|due|for|good|in|incorrect|invalid|no|not|now|on|only|personal|private|ready|reset|same|secret|sent|set|still|strictly|the|to|too|valid|weak|wrong|your)(?![^\\s.,!?])';

// Each pattern ends with its one capture group, the secret.
const LABELED_SECRETS = [
  /^(?:wi-?fi |network )?(?:pass(?:word|phrase)?|pwd?|key) ?[:=] ?([^\n•]+)$/gim,
  new RegExp(
    `${PASSWORD_NOUN}(?: for(?: [^\\s:=]{1,30}){1,3}?)?(?:(?: ${COPULA})? ?[:=]\\s{0,3}| ${COPULA} (?!${ORDINARY_WORD})| (?=[a-z]{1,30}\\d))([^\\s•]*[^\\s•.,])`,
    'gi',
  ),
  new RegExp(
    `${SECRET_NOUN}(?:(?: is)? ?[:=]\\s{0,3}| is (?!${ORDINARY_WORD})| ?(?=\\d{4}))["']?([a-z\\d][a-z\\d-]{2,30}[a-z\\d])`,
    'gi',
  ),
  /(?<![Pp]romo |iscount )(?:[Cc]ode|OTP|PIN)(?: [^.\n]{1,60} is:?)? ([A-Z]{5,8}|[A-Z]{3,4}-[A-Z]{3,4})\b/g,
  new RegExp(
    `\\b(?!(?:this|that|here|what|below|above|following|which) )([a-z\\d][a-z\\d-]{3,15})(?= is (?:your|the) (?:\\S{1,30} ){0,4}(?:pass)?${SECRET_NOUN})`,
    'gi',
  ),
];

function findCapturedSpans(text, pattern) {
  return [...text.matchAll(pattern)]
    .filter((match) => match[1] !== undefined)
    .map((match) => {
      const end = match.index + match[0].length;
      return { start: end - match[1].length, end };
    });
}

function mergeOverlappingSpans(spans) {
  const mergedSpans = [];
  for (const span of [...spans].sort((first, second) => first.start - second.start)) {
    const previousSpan = mergedSpans[mergedSpans.length - 1];
    if (previousSpan && span.start <= previousSpan.end) {
      previousSpan.end = Math.max(previousSpan.end, span.end);
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

export function hasCodeContext(text) {
  return CODE_CONTEXT.test(text);
}

/**
 * Returns the `{ start, end }` spans of the one-time codes and passwords in `text`, in order.
 * Once a text mentions a code, anything shaped like one counts wherever it stands, because
 * masking an order number by mistake costs less than missing a code.
 */
export function findCodes(text) {
  if (!hasCodeContext(text)) return [];
  const patterns = [NUMBER_OR_CODE, ...LABELED_SECRETS];
  return mergeOverlappingSpans(patterns.flatMap((pattern) => findCapturedSpans(text, pattern)));
}
