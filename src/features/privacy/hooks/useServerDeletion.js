import { useContext, useState } from 'react';

import { ContainerContext } from '@/hooks/useContainer';

async function sendDeletionRequest({ services, resolve }) {
  try {
    if (services.endpoints.apiUrl && (await services.network.isOffline())) return 'offline';
    // Imported on demand, so that the lock screen loads no HTTP client.
    const { createBackendApi } = await import('@/features/backend/backend.api');
    await resolve(createBackendApi).requestDeletion();
    return 'done';
  } catch (error) {
    return error.code === 'unconfigured' ? 'unconfigured' : 'failed';
  }
}

/** `status` is 'idle', 'pending', 'done', 'failed', 'offline' or 'unconfigured'. */
export function useServerDeletion() {
  const container = useContext(ContainerContext);
  const [status, setStatus] = useState('idle');

  async function requestDeletion() {
    setStatus('pending');
    setStatus(await sendDeletionRequest(container));
  }

  return { isPending: status === 'pending', status, requestDeletion };
}
