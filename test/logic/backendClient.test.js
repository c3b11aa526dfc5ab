import axios from 'axios';

import { createBackendClient } from '@/lib/api/backendClient';
import { createQueryClient } from '@/lib/api/queryClient';

/** Resolves to the request configuration that axios hands to its network adapter. */
async function captureRequestConfig() {
  const adapter = jest.fn(async () => ({ status: 200, data: {} }));
  axios.defaults.adapter = adapter;
  const client = createBackendClient({
    baseUrl: 'http://localhost',
    queryClient: createQueryClient(),
  });
  await client.postJson('/usage', {}, {});
  return adapter.mock.lastCall[0];
}

test('a request forbids caching', async () => {
  expect((await captureRequestConfig()).headers.get('Cache-Control')).toBe('no-store');
});

test('a request uses no cookies', async () => {
  expect((await captureRequestConfig()).withCredentials).toBe(false);
});
