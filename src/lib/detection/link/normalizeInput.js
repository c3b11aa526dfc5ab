import { createErrorResult } from '../inputError.js';

// Joiners (U+200C, U+200D) are part of the spelling in some scripts, so only those beside ASCII go.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\u200c\u200d](?![^\0-\x7f])/g;
const CLOSING_BY_OPENING_DELIMITER = new Map(
  ['""', "''", '``', '**', '<>', '()', '[]', '“”', '‘’', '„“', '«»', '「」'].map((pair) => [
    ...pair,
  ]),
);
const SENTENCE_PUNCTUATION = '.,;:!?…。';
const QUOTES_AND_ANGLE_BRACKETS = '"<>“”‘’«»';
const HOST_TRAILING_PUNCTUATION = `${SENTENCE_PUNCTUATION}${QUOTES_AND_ANGLE_BRACKETS}')`;

// Also matches a repeated scheme and the typing errors "http:/", "https//" and "http;//".
const WEB_SCHEME = /^(?:(https?)(?::[/\\]*|;?\/\/) *)+/i;
// Without "//", a dotted name before the colon is a host.
const OTHER_SCHEME = /^(?:[a-z][a-z\d+.-]{0,39}(?=:\/\/)|[a-z][a-z\d+-]{0,39}(?=:\S))/i;
const WORD_WITH_PORT = /^(?!tel:|sms:)[\w-]+:\d{1,5}(?:\/|$)/i;
// "paypal.com@example.net" is a disguised link, not an e-mail address.
const EMAIL_ADDRESS =
  /^(?!www\.|[^@]*\.(?:com|net|org|gov|co)(?:\.[a-z]{2})?@)[\w.+-]+@[a-z][a-z\d.-]*$/i;
const IPV6_LITERAL = /^\[[\da-f]*:[\da-f.]*:[\da-f:.]*\]/i;
// Without a scheme, only a path or a common ending tells a host from a file name.
const SECOND_LINK =
  /\s(?:https?:\/\/|www\.|(?:[a-z\d-]+\.)+(?:[a-z]{2,}\/|(?:com|net|org)(?!\S)))/i;
const AUTHORITY_END = /[/\\?#]/;
const INLINE_SPACE = /[^\S\r\n]/;
const LINE_BREAK = /[\r\n]/;
// The URL standard reads "12345" and "3.14" as IPv4 addresses.
const NUMBER = /^\d+(?:\.\d+){0,2}(?::|$)/;

// DNS allows 253 characters. The margin is for percent escapes; IDNA encoding takes quadratic time.
const MAX_RAW_HOST_LENGTH = 1024;

function trimEndCharacters(text, characters) {
  let end = text.length;
  while (end > 0 && characters.includes(text[end - 1])) end -= 1;
  return text.slice(0, end);
}

function removeOuterDelimiters(input) {
  let text = input.trim();
  while (CLOSING_BY_OPENING_DELIMITER.has(text[0]) && !IPV6_LITERAL.test(text)) {
    const unpunctuated = trimEndCharacters(text, SENTENCE_PUNCTUATION);
    const isClosed = unpunctuated.endsWith(CLOSING_BY_OPENING_DELIMITER.get(text[0]));
    text = unpunctuated.slice(1, isClosed ? -1 : undefined).trim();
  }
  return trimEndCharacters(text, QUOTES_AND_ANGLE_BRACKETS);
}

function findSchemelessError(text) {
  const scheme = OTHER_SCHEME.exec(text)?.[0].toLowerCase();
  if (scheme && !WORD_WITH_PORT.test(text)) {
    return createErrorResult('unsupported_scheme', { scheme });
  }
  if (EMAIL_ADDRESS.test(text)) return createErrorResult('email_address');
  return null;
}

// The parser drops line breaks. That mends a wrapped path, but would join a host to the next line.
function hasExtraLine(authority, pathAndQuery) {
  return (
    LINE_BREAK.test(authority) || (LINE_BREAK.test(pathAndQuery) && INLINE_SPACE.test(pathAndQuery))
  );
}

/** Converts typed or pasted `input` to `{ urlText }` with an http(s) scheme, or `{ error }`. */
export function normalizeInput(input) {
  const text = removeOuterDelimiters(input.replace(INVISIBLE_CHARACTERS, ''));
  const schemeMatch = WEB_SCHEME.exec(text);
  const schemelessError = schemeMatch ? null : findSchemelessError(text);
  if (schemelessError) return schemelessError;

  const remainder = schemeMatch ? text.slice(schemeMatch[0].length) : text.replace(/^:?\/\//, '');
  const pathIndex = remainder.search(AUTHORITY_END);
  const pathAndQuery = pathIndex < 0 ? '' : remainder.slice(pathIndex);
  const authority =
    pathIndex < 0
      ? trimEndCharacters(remainder, HOST_TRAILING_PUNCTUATION)
      : remainder.slice(0, pathIndex);
  const rawHost = authority.slice(authority.lastIndexOf('@') + 1);

  if (rawHost === '' || (!schemeMatch && NUMBER.test(rawHost))) return createErrorResult('no_host');
  if (INLINE_SPACE.test(schemeMatch ? rawHost : authority)) return createErrorResult('has_spaces');
  if (SECOND_LINK.test(remainder)) return createErrorResult('multiple_links');
  if (hasExtraLine(authority, pathAndQuery)) return createErrorResult('multiple_lines');
  if (rawHost.length > MAX_RAW_HOST_LENGTH) return createErrorResult('invalid_host');
  return { urlText: `${schemeMatch?.[1] ?? 'https'}://${authority}${pathAndQuery}` };
}
