// The package root of whatwg-url throws at load on Hermes, and the global URL there has no IDNA.
import urlStateMachine from 'whatwg-url/lib/url-state-machine.js';

import { createErrorResult } from '../inputError.js';
import { normalizeInput } from './normalizeInput.js';

const { parseURL, serializeHost, serializePath, serializeURL } = urlStateMachine;

// The URL standard accepts empty labels and punctuation that no registry allows in a domain.
const INVALID_DOMAIN = /^\.|\.\.|\.$|[^\w.-][^.]*(?:\.[^.]*)?$/;

/** Parses typed or pasted `input` as a web address. Returns `{ urlParts }` or `{ error }`. */
export function parseUrl(input) {
  const normalized = normalizeInput(input);
  if (normalized.error) return normalized;

  const record = parseURL(normalized.urlText);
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
