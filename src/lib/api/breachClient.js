import { create as createAxios } from 'axios';

import { runWithTimeout } from './requestTimeout';

const PREFIX_LENGTH = 5;
const RANGE_ROW = /^[0-9A-F]{35}:\d+$/;

// The service requires a User-Agent, and a cached reply would leave its prefix on disk.
const DEFAULT_HEADERS = { 'Cache-Control': 'no-store', 'User-Agent': 'Hookless' };

/** Throws unless every row is well formed, so that a captive portal's page never counts as 0. */
function findBreachCount(rangeText, suffix) {
  const rows = rangeText.trimEnd().split(/\r?\n/);
  if (!rows.every((row) => RANGE_ROW.test(row))) {
    throw new Error('Range response has a row that is not SUFFIX:COUNT');
  }
  const matchingRow = rows.find((row) => row.startsWith(suffix));
  return matchingRow ? Number(matchingRow.slice(suffix.length + 1)) : 0;
}

export function createBreachClient({ baseUrl, headers = DEFAULT_HEADERS }) {
  const httpClient = createAxios({
    baseURL: baseUrl,
    headers: { ...headers, 'Add-Padding': 'true' },
    responseType: 'text',
    validateStatus: (status) => status === 200,
    // React Native sends cookies by default, which would link one user's prefixes together.
    withCredentials: false,
  });

  return {
    /** Sends the first five characters of the hex digest `sha1`, and compares the rest locally. */
    async fetchBreachCount(sha1) {
      const hash = sha1.toUpperCase();
      const response = await runWithTimeout((signal) =>
        httpClient.get(`/range/${hash.slice(0, PREFIX_LENGTH)}`, { signal }),
      );
      return findBreachCount(response.data, hash.slice(PREFIX_LENGTH));
    },
  };
}
