import { find } from 'linkifyjs';

import { isBareLink } from './bareHosts.js';

// A run of characters that a link can contain: no spaces, quotes, dashes, symbols or emoji.
const CHUNK = /[^\s"<>\u2012-\u2bff\u3000-\u303f\ud800-\udfff]+/g;
const SCHEME = /h(?:tt|xx)p(s?)(?::[/\\]*|;?\/\/:?)/gi;
const LEADING_SCHEME = new RegExp(`^${SCHEME.source}`, 'i');
// A bare host with a path can follow another link without a space.
const LINK_START = new RegExp(`${SCHEME.source}|(?<=[,;|])(?:[a-z\\d-]+\\.)+[a-z]{2,}/`, 'gi');
const HAS_PATH = /\.[^./?#]+[/?#]/;
const LINK_SEPARATOR = /[,;|([]$/;
const OCTET = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const IPV4_ADDRESS = new RegExp(`(?<![\\w.-])${OCTET}(?:\\.${OCTET}){3}(?![\\w-]|\\.\\w)`);
const VERSION_LABEL = /\b(?:v|ver|version|build|firmware|update|section|clause)\.?:? $/i;
const NON_WEB_SCHEME = /^(?:mailto|file|ftps?):/i;
const CJK_TEXT = /[\u3040-\u9fff\uac00-\ud7af]/g;
const TEXT_AFTER_HOST = /^([^/?#@\\]+?\.[a-z\d]+)[,;!'()*|\u3040-\u9fff\uac00-\ud7af][^@.]*$/i;
const SENTENCE_AFTER_HOST = /^([^/?#@\\]+\.(?:com|org|net|gov|edu|uk|au|nz))\.+[A-Z][a-z]*$/;
const CONTEXT_LENGTH = 20;
const DEFAULT_SCHEME = 'https://';

const LINK_REPAIRS = [
  [/ ?(?:\[\.\]|\(\.\)|\[dot\]|\(dot\)) ?/gi, '.'],
  [/\[:\]\/\//g, '://'],
  [/(https?:) ?(\/\/) ?(?=[\w-]+\.\w)/gi, '$1$2'],
  [/\bwww\. (?=[\w-]+\.\w)/gi, 'www.'],
  [/(\w)(?: \.| dot |。)(com|net|org|info|xyz)\b/gi, '$1.$2'],
];

/** Joins links that were broken up to evade filters. The result is never longer than `text`. */
export function repairLinks(text) {
  return LINK_REPAIRS.reduce(
    (repaired, [pattern, replacement]) => repaired.replace(pattern, replacement),
    text,
  );
}

function getTextBefore(text, index) {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

/** Splits `chunk` before each link, except a link inside an earlier link's path or query. */
function splitBeforeLinks(chunk) {
  const segments = [];
  let startIndex = 0;
  for (const { index } of chunk.matchAll(LINK_START)) {
    const segment = chunk.slice(startIndex, index);
    if (segment !== '' && (!HAS_PATH.test(segment) || LINK_SEPARATOR.test(chunk[index - 1]))) {
      segments.push(segment);
      startIndex = index;
    }
  }
  return [...segments, chunk.slice(startIndex)];
}

/** Returns the host, port and path at the start of `text`, without the prose that follows. */
function readAddress(text) {
  const [match] = find(DEFAULT_SCHEME + text, 'url');
  // linkifyjs does not accept a bracketed IPv6 host.
  if (match?.start !== 0) return /^\[[\da-f:.]+\](?:\S*[\w/])?/i.exec(text)?.[0] ?? '';
  return match.value
    .slice(DEFAULT_SCHEME.length)
    .replace(TEXT_AFTER_HOST, '$1')
    .replace(SENTENCE_AFTER_HOST, '$1');
}

function findLinkWithScheme(segment, [schemeText, secureSuffix]) {
  const address = readAddress(segment.slice(schemeText.length));
  if (address === '') return [];
  const end = schemeText.length + address.length;
  return [{ start: 0, end, address, scheme: secureSuffix ? 'https://' : 'http://' }];
}

function findBareHosts(segment, precedingText) {
  // Chinese, Japanese and Korean put no space between a word and a link.
  const spacedSegment = segment.replace(CJK_TEXT, ' ');
  return find(spacedSegment).flatMap(({ type, value, start, end }) => {
    if (NON_WEB_SCHEME.test(value)) return [];
    // An "e-mail address" followed by a path is a link with userinfo.
    const hasUserinfo = type === 'email' && /^\/[^@]*$/.test(segment.slice(end));
    if (type === 'email' && !hasUserinfo) return [];
    const address = hasUserinfo
      ? readAddress(spacedSegment.slice(start))
      : value.replace(SENTENCE_AFTER_HOST, '$1');
    const context = (precedingText + getTextBefore(segment, start)).slice(-CONTEXT_LENGTH);
    if (!isBareLink(address, context)) return [];
    return [{ start, end: start + address.length, address, scheme: '' }];
  });
}

function findBareIpAddress(segment, precedingText) {
  const start = segment.search(IPV4_ADDRESS);
  if (start === -1) return [];
  const address = readAddress(segment.slice(start));
  if (!address.includes('/') && VERSION_LABEL.test(precedingText)) return [];
  return [{ start, end: start + address.length, address, scheme: '' }];
}

function findInSegment(segment, precedingText) {
  const schemeMatch = LEADING_SCHEME.exec(segment);
  if (schemeMatch) return findLinkWithScheme(segment, schemeMatch);
  if (!/[^.]\.[^.]/.test(segment)) return [];
  const hosts = findBareHosts(segment, precedingText);
  const [ipAddress] = findBareIpAddress(segment, precedingText);
  return ipAddress && !hosts.some(({ start }) => start <= ipAddress.start) ? [ipAddress] : hosts;
}

/**
 * Finds the web links in `text`, which has been through cleanText and repairLinks.
 * Returns `{ start, end, scheme, address }` for each, in order. `scheme` is 'http://', 'https://'
 * or ''; `address` is the rest of the link as written, and ends at `end`.
 */
export function findLinks(text) {
  const links = [];
  for (const chunk of text.matchAll(CHUNK)) {
    if (!/[.:]./.test(chunk[0])) continue;
    let offset = chunk.index;
    for (const segment of splitBeforeLinks(chunk[0])) {
      const precedingText = getTextBefore(text, offset);
      for (const link of findInSegment(segment, precedingText)) {
        links.push({ ...link, start: offset + link.start, end: offset + link.end });
      }
      offset += segment.length;
    }
  }
  return links;
}

/** Returns `text` with each span, which has `start` and `end`, replaced by `replaceSpan(span)`. */
export function replaceSpans(text, spans, replaceSpan) {
  let result = '';
  let offset = 0;
  for (const span of spans) {
    result += text.slice(offset, span.start) + replaceSpan(span);
    offset = span.end;
  }
  return result + text.slice(offset);
}
