import { createStore } from 'zustand';

import { hasWipeMarker, removeLocalData, writeWipeMarker } from '@/features/privacy/wipe.service';
import { createTaskQueue } from '@/utils/taskQueue';

import { createRuntime } from './runtime';

/** The only store outside the container: it starts the container, and replaces it in a wipe. */
export function createLifecycleStore(services) {
  const enqueue = createTaskQueue();
  let runtime = createRuntime(services);

  return createStore((set, get) => {
    async function startRuntime() {
      await runtime.start();
      set({ container: runtime.container, status: 'ready' });
    }

    async function finishWipe() {
      set({ status: 'wiping', wipeCount: get().wipeCount + 1 });
      try {
        await runtime.prepareForWipe();
        await removeLocalData(services);
      } catch {
        set({ status: 'wipeFailed' });
        return;
      }
      runtime = createRuntime(services);
      await startRuntime();
    }

    async function start() {
      set({ status: 'starting' });
      let isWipePending;
      try {
        isWipePending = await hasWipeMarker(services);
      } catch {
        // If an unread marker exists, the next launch would delete anything saved in the meantime.
        set({ status: 'startFailed' });
        return;
      }
      await (isWipePending ? finishWipe() : startRuntime());
    }

    async function wipeLocalData() {
      await writeWipeMarker(services);
      await finishWipe();
    }

    return {
      /** One of 'starting', 'startFailed', 'ready', 'wiping' and 'wipeFailed'. */
      status: 'starting',
      container: runtime.container,
      wipeCount: 0,

      start: () => enqueue(start),
      stop: () => enqueue(() => runtime.stop()),
      /** Rejects, with nothing deleted, if the marker cannot be written. */
      wipeLocalData: () => enqueue(wipeLocalData),
      retryWipe: () => enqueue(finishWipe),
    };
  });
}
