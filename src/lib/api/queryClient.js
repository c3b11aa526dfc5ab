import { MutationObserver, QueryClient } from '@tanstack/react-query';

// The library's defaults would queue an offline request and cache its input for five minutes.
const REQUEST_OPTIONS = { gcTime: 0, networkMode: 'always', retry: false };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: { mutations: REQUEST_OPTIONS, queries: REQUEST_OPTIONS },
  });
}

/** Runs a mutation outside React, so that it outlives the screen that started it. */
export async function runMutation(queryClient, options) {
  const observer = new MutationObserver(queryClient, options);
  try {
    return await observer.mutate();
  } finally {
    // Detaching the observer lets the cache drop the mutation.
    observer.reset();
  }
}
