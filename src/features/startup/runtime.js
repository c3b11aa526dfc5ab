import { createClipboardService } from '@/features/clipboard/clipboard.service';
import { createInstallService } from '@/features/install/install.service';
import { createAutoLockService } from '@/features/lock/autoLock.service';
import { createLockStore } from '@/features/lock/lock.store';
import { createPlanStore } from '@/features/plan/plan.store';
import { createAppearanceStore } from '@/features/settings/appearance.store';
import { createUsageStore } from '@/features/usage/usage.store';
import { createContainer } from '@/lib/container';
import { createRevocableStores } from '@/lib/storage/revocableStores';

const STARTUP_SERVICES = [createAutoLockService, createClipboardService];
const STARTUP_STORES = [createAppearanceStore, createLockStore, createPlanStore, createUsageStore];

/** A container with its own storage handles and listeners. It lasts until the next wipe. */
export function createRuntime(services) {
  const { handles, revoke } = createRevocableStores(services);
  const container = createContainer({ ...services, ...handles });
  const { resolve } = container;
  let stopFunctions = [];

  async function start() {
    // A failed step leaves its default, so the tools still open.
    await Promise.allSettled([resolve(createInstallService).initializeInstall()]);
    stopFunctions = STARTUP_SERVICES.map((factory) => resolve(factory).start());
    await Promise.allSettled(STARTUP_STORES.map((factory) => resolve(factory).getState().load()));
  }

  function stop() {
    stopFunctions.forEach((stopService) => stopService());
    stopFunctions = [];
  }

  async function prepareForWipe() {
    await resolve(createClipboardService).clearPendingCopy();
    stop();
    await revoke();
  }

  return { container, prepareForWipe, start, stop };
}
