import { create as createAxios, isCancel } from 'axios';

import { runMutation } from './queryClient';
import { runWithTimeout } from './requestTimeout';

const RETRY_DELAY_MS = 300;

/** `code` is 'unconfigured', 'network', 'timeout' or 'refused'; the last has `status` and `body`. */
class BackendError extends Error {
  constructor(code, response) {
    super(`Backend request failed: code=${code} status=${response?.status}`);
    this.code = code;
    this.status = response?.status;
    this.body = response?.data;
  }
}

// An axios error holds the request's body and token, so it must not leave this module.
function toBackendError(error) {
  if (error.response) return new BackendError('refused', error.response);
  return new BackendError(isCancel(error) ? 'timeout' : 'network');
}

export function createBackendClient({ baseUrl, queryClient }) {
  const httpClient = createAxios({
    baseURL: baseUrl,
    // The system's HTTP cache and cookie store outlive a wipe.
    headers: { 'Cache-Control': 'no-store' },
    withCredentials: false,
  });

  async function sendRequest(path, body, headers) {
    if (!baseUrl) throw new BackendError('unconfigured');
    try {
      const response = await runWithTimeout((signal) =>
        httpClient.post(path, body, { headers, signal }),
      );
      return response.data;
    } catch (error) {
      throw toBackendError(error);
    }
  }

  return {
    postJson: (path, body, headers) =>
      runMutation(queryClient, {
        mutationFn: () => sendRequest(path, body, headers),
        retry: (retryCount, error) => retryCount === 0 && error.code === 'network',
        retryDelay: RETRY_DELAY_MS,
      }),
  };
}
