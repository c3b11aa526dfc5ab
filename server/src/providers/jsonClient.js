import { create as createAxios } from 'axios';

import { ProviderError } from '../errors.js';

const MAX_RESPONSE_BYTES = 256 * 1024;

/**
 * Creates a function that sends one request and returns `parseReply` of the JSON reply. Any
 * failure becomes a ProviderError with no cause, as the original error holds the key and the input.
 */
export function createJsonClient({ providerName, baseUrl, headers, timeoutMs, parseReply }) {
  const httpClient = createAxios({
    baseURL: baseUrl,
    headers,
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
    responseType: 'text',
    validateStatus: null,
  });

  async function sendRequest(options) {
    // A socket timeout would not end a response that arrives slowly.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await httpClient.request({ ...options, signal: controller.signal });
    } catch (error) {
      const reason = controller.signal.aborted ? `timeout after ${timeoutMs} ms` : error.code;
      throw new ProviderError(providerName, reason);
    } finally {
      clearTimeout(timer);
    }
  }

  return async function requestJson(options) {
    const { status, data } = await sendRequest(options);
    if (status !== 200) throw new ProviderError(providerName, `status ${status}`);
    try {
      return parseReply(JSON.parse(data));
    } catch {
      throw new ProviderError(providerName, 'malformed response');
    }
  };
}
