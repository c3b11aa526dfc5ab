import { EventEmitter } from 'node:events';

import { Pool } from 'undici';

import { ProviderError } from '../errors.js';

// An abort signal does not interrupt a TCP or TLS handshake, so that phase has its own timeout.
const CONNECT_TIMEOUT_MS = 3_000;
const MAX_RESPONSE_BYTES = 256 * 1024;

/**
 * Creates a function that sends one request and returns `parseReply` of the JSON reply. Any
 * failure becomes a ProviderError with no cause, because the original error can quote the input.
 */
export function createJsonClient({ providerName, baseUrl, headers, timeoutMs, parseReply }) {
  const { origin, pathname } = new URL(baseUrl);
  const basePath = pathname.replace(/\/$/, '');
  const pool = new Pool(origin, {
    connect: { timeout: CONNECT_TIMEOUT_MS },
    maxResponseSize: MAX_RESPONSE_BYTES,
  });

  async function sendRequest({ method, path, body }) {
    // undici accepts an EventEmitter as a signal, which is cheaper to create than an AbortSignal.
    const signal = new EventEmitter();
    let hasTimedOut = false;
    // An idle timeout would not end a response that arrives slowly.
    const timer = setTimeout(() => {
      hasTimedOut = true;
      signal.emit('abort');
    }, timeoutMs);
    try {
      const response = await pool.request({ method, path: basePath + path, headers, body, signal });
      return { status: response.statusCode, text: await response.body.text() };
    } catch (error) {
      const reason = hasTimedOut ? `timeout after ${timeoutMs} ms` : (error.code ?? error.name);
      throw new ProviderError(providerName, reason);
    } finally {
      clearTimeout(timer);
    }
  }

  return async function requestJson(options) {
    const { status, text } = await sendRequest(options);
    if (status !== 200) throw new ProviderError(providerName, `status ${status}`, status);
    try {
      return parseReply(JSON.parse(text));
    } catch {
      throw new ProviderError(providerName, 'malformed response');
    }
  };
}
