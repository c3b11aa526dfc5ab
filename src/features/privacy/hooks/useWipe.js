import { useState } from 'react';

import { useLifecycle } from '@/features/startup/hooks/useLifecycle';

import { useServerDeletion } from './useServerDeletion';

/** The state of the wipe dialog. A wipe that starts unmounts the caller. */
export function useWipe() {
  const wipeLocalData = useLifecycle((state) => state.wipeLocalData);
  const serverDeletion = useServerDeletion();
  const [status, setStatus] = useState('closed');

  function confirmWipe() {
    setStatus('starting');
    wipeLocalData().catch(() => setStatus('failed'));
  }

  function closeDialog() {
    if (status !== 'starting') setStatus('closed');
  }

  return {
    hasFailed: status === 'failed',
    isDialogOpen: status !== 'closed',
    isStarting: status === 'starting',
    serverDeletion,
    closeDialog,
    confirmWipe,
    openDialog: () => setStatus('open'),
  };
}
