// The package root of whatwg-url throws at load on Hermes, and the global URL there has no IDNA.
import urlStateMachine from 'whatwg-url/lib/url-state-machine.js';

import { createErrorResult } from '../inputError.js';
import { normalizeInput } from './normalizeInput.js';

const { parseURL, serializeHost, serializePath, serializeURL } = urlStateMachine;

// The URL standard accepts empty labels and punctuation that no registry allows in a domain.
const INVALID_DOMAIN = /^\.|\.\.|\.$|[^\w.-][^.]*(?:\.[^.]*)?$/;

// A URL that the parser would return unchanged: a lower-case ASCII name that cannot be an IPv4
// address, no userinfo, port or fragment, and no character that needs escaping.
const CANONICAL_URL =
  /^(https?):\/\/((?:[a-z\d-]+\.)+[a-z]+)(?:\/([\w.~!$&()*+,;=:@%/-]*)(?:\?([\w.~!$&()*+,;=:@%/?-]*))?)?$/;
const PUNYCODE_OR_DOT_SEGMENT = /xn--|\/(?:\.|%2e)/i;

// Parsing is half the cost of a check, and most links are canonical already.
function parseUrlRecord(urlText) {
  const match = CANONICAL_URL.exec(urlText);
  if (match === null || PUNYCODE_OR_DOT_SEGMENT.test(urlText)) return parseURL(urlText);

  const [, scheme, host, path = '', query = null] = match;
  return {
    scheme,
    username: '',
    password: '',
    host,
    port: null,
    path: path.split('/'),
    query,
    fragment: null,
  };
}

/** Parses typed or pasted `input` as a web address. Returns `{ urlParts }` or `{ error }`. */
export function parseUrl(input) {
  const normalized = normalizeInput(input);
  if (normalized.error) return normalized;

  const record = parseUrlRecord(normalized.urlText);
  if (record === null) return createErrorResult('invalid_host');

  const isIp = typeof record.host !== 'string';
  if (!isIp) {
    // The root label's dot would hide a domain from every list.
    if (record.host.endsWith('.')) record.host = record.host.slice(0, -1);
    if (!record.host.includes('.')) return createErrorResult('no_host');
    if (INVALID_DOMAIN.test(record.host)) return createErrorResult('invalid_host');
  }

  const path = serializePath(record);
  const url = serializeURL(record);
  const isOriginOnly = path === '/' && record.query === null && record.fragment === null;
  return {
    urlParts: {
      url: isOriginOnly ? url.slice(0, -1) : url,
      scheme: record.scheme,
      hasUserinfo: record.username !== '' || record.password !== '',
      host: serializeHost(record.host),
      isIp,
      path,
      query: record.query ?? '',
      fragment: record.fragment ?? '',
    },
  };
}
