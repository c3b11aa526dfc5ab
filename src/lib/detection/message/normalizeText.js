const NON_ASCII_CHARACTER = /[\ud800-\udbff][\udc00-\udfff]|[^\n -~]/g;
const INVISIBLE_CHARACTER =
  /[\0-\b\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u034f\u061c\u180b-\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff]|\udb40[\udc00-\uddef]/;
const LINE_BREAK = /[\r\v\f\x85\u2028\u2029]/;
const BLANK_CHARACTER = /[\s\u115f\u1160\u2800\u3164\uffa0\ufffc]/;
const COMBINING_MARK = /[\u0300-\u036f]/g;

function invertVariants(variantsByCharacter) {
  return new Map(
    Object.entries(variantsByCharacter).flatMap(([character, variants]) =>
      [...variants].map((variant) => [variant, character]),
    ),
  );
}

const ASCII_PUNCTUATION = invertVariants({ "'": '‘’‚‛ʼ´′', '"': '“”„‟«»″', '-': '‐‑‒−' });

// Cyrillic, Greek, Armenian and small-capital letters that pass for Latin ones.
const LATIN_LETTERS = invertVariants({
  a: 'аαɑᴀ',
  b: 'ьвʙ',
  c: 'сϲᴄ',
  d: 'ԁđᴅ',
  e: 'еєεᴇ',
  f: 'ꜰ',
  g: 'ɡցɢ',
  h: 'һհнʜ',
  i: 'іιıɪ',
  j: 'јᴊ',
  k: 'кκᴋ',
  l: 'ӏłʟ',
  m: 'мᴍ',
  n: 'пηոɴ',
  o: 'оοσօøᴏ',
  p: 'рρᴘ',
  q: 'ԛ',
  r: 'гʀ',
  s: 'ѕꜱ',
  t: 'тτᴛ',
  u: 'υսᴜ',
  v: 'νѵᴠ',
  w: 'ԝωшᴡ',
  x: 'хχ',
  y: 'уγʏ',
  z: 'ᴢ',
  A: 'АΑ',
  B: 'ВΒ',
  C: 'С',
  E: 'ЕΕ',
  H: 'НΗ',
  I: 'ІΙӀ',
  J: 'Ј',
  K: 'КΚ',
  M: 'МΜ',
  N: 'Ν',
  O: 'ОΟØ',
  P: 'РΡ',
  S: 'Ѕ',
  T: 'ТΤ',
  U: 'Ս',
  X: 'ХΧ',
  Y: 'УΥ',
  Z: 'Ζ',
});

function cleanCharacter(character) {
  if (INVISIBLE_CHARACTER.test(character)) return '';
  if (LINE_BREAK.test(character)) return '\n';
  if (BLANK_CHARACTER.test(character)) return ' ';
  const replacement = ASCII_PUNCTUATION.get(character) ?? character.normalize('NFKC');
  return replacement.length <= character.length ? replacement : character;
}

/**
 * Removes invisible characters and converts unusual spaces, curly quotes and styled letters to
 * ASCII. The result is never longer than `text`. Letters of other scripts stay, because they
 * decide which host a link points to.
 */
export function cleanText(text) {
  return text.replace(/\r\n/g, '\n').replace(NON_ASCII_CHARACTER, cleanCharacter);
}

/** Removes accents and converts look-alike letters to Latin. For wording only, never for links. */
export function foldLookalikes(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARK, '')
    .replace(NON_ASCII_CHARACTER, (character) => LATIN_LETTERS.get(character) ?? character);
}
