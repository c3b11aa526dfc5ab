const REQUEST_TIMEOUT_MS = 8000;

/**
 * Calls `sendRequest(signal)` and aborts the signal after 8 s. Android reports axios's own timeout
 * as a network error, which would be retried.
 */
export async function runWithTimeout(sendRequest) {
  const controller = new AbortController();
  const timerId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await sendRequest(controller.signal);
  } finally {
    clearTimeout(timerId);
  }
}
