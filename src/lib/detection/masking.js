import { findCodes, hasCodeContext } from './message/findCodes.js';
import { findLinks, repairLinks, replaceSpans } from './message/findLinks.js';
import { cleanText } from './message/normalizeText.js';

const MASK = '••••••';

// The value runs to the next Wi-Fi key, since some generators do not escape a semicolon.
const WIFI_PASSWORD = /((?:WIFI:|;)\s*P:)((?:\\[^]|(?!;\s*(?:[TSHEAIRK]|PH2):|;{1,2}\s*$)[^])+)/gi;
const AUTHENTICATOR_SECRET = /([?&;](?:secret|data)=)([^&\n]+)/gi;
const LINK_SECRET = /([?&](?:[\w-]{0,20}(?:code|otp|password|secret|token)|pin|pwd)=)([^&]+)/gi;
const PATH_OR_QUERY_VALUE = /(?<=[/=])[a-z\d-]+/gi;
const NUMERIC_CODE = /^\d{4,8}$/;
const USERINFO = /^[^/?#\\]*@/;
// In a contact or bookmark payload, the next field follows a link without a space.
const FRAGMENT = /#.*?(?=;(?:ADR|BODY|EMAIL|N|NOTE|ORG|SUB|TEL|TITLE|TO):|$)/i;
const ENCODED_ADDRESS = /(?<=%3A%2F%2F)(?:(?!%20|%0A)[^\s&])+/gi;
// Userinfo that findLinks does not cover: after a scheme such as ftp, or before a bare host.
const OTHER_USERINFO = /(?<=:\/\/)[^\s/?#]*@|(?<!\S)[\w.-]+:[^\s/@]+@(?=[\w.-]+\/)/g;

/** The mask has a fixed length, to hide that of `secret`, unless `secret` is shorter. */
function createMask(secret) {
  return MASK.slice(0, secret.length);
}

function maskLabeledValues(text, pattern) {
  return text.replace(pattern, (_, label, secret) => label + createMask(secret));
}

function maskPayloadSecrets(text) {
  const maskedText = /WIFI:/i.test(text) ? maskLabeledValues(text, WIFI_PASSWORD) : text;
  return /otpauth/i.test(text) ? maskLabeledValues(maskedText, AUTHENTICATOR_SECRET) : maskedText;
}

function maskAddress(address, isCode) {
  const publicAddress = address.replace(USERINFO, '').replace(FRAGMENT, '');
  return maskLabeledValues(publicAddress, LINK_SECRET).replace(PATH_OR_QUERY_VALUE, (value) =>
    isCode(value) ? createMask(value) : value,
  );
}

/** Covers a percent-encoded link, as in a redirect's query or the body of a mailto: payload. */
function removeEmbeddedPrivateParts(text) {
  return text
    .replace(OTHER_USERINFO, '')
    .replace(ENCODED_ADDRESS, (address) => address.replace(/^(?:(?!%2F).)*%40|%23.*/gi, ''));
}

function maskCodesAndLinks(text) {
  const links = findLinks(text);
  const textWithoutLinks = replaceSpans(text, links, ({ start, end }) =>
    MASK[0].repeat(end - start),
  );
  const codeSpans = findCodes(textWithoutLinks);
  const codes = new Set(codeSpans.map(({ start, end }) => text.slice(start, end)));
  const isAboutCode = hasCodeContext(textWithoutLinks);
  // A sign-in link often carries the code in its path.
  const isCode = (value) => isAboutCode && (codes.has(value) || NUMERIC_CODE.test(value));
  const spans = [...links, ...codeSpans].sort((first, second) => first.start - second.start);
  return replaceSpans(text, spans, ({ start, end, address }) =>
    address
      ? text.slice(start, end - address.length) + maskAddress(address, isCode)
      : createMask(text.slice(start, end)),
  );
}

/**
 * Returns `input` with one-time codes, passwords and authenticator secrets masked, and without
 * the userinfo and fragment of its links. The result is never longer than `input`. Messages and
 * QR payloads are treated alike, because either can contain the other.
 */
export function maskSecrets(input) {
  const payloadText = maskPayloadSecrets(input);
  // Invisible characters inside a code or a link would otherwise hide it.
  const cleanedText = repairLinks(cleanText(payloadText));
  const maskedText = maskCodesAndLinks(removeEmbeddedPrivateParts(cleanedText));
  return maskedText === cleanedText ? payloadText : maskedText;
}
