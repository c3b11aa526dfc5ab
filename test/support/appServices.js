import { createInstallService } from '@/features/install/install.service';
import { createLockStore } from '@/features/lock/lock.store';
import { createLifecycleStore } from '@/features/startup/lifecycle.store';
import { createContainer } from '@/lib/container';

import { createVaultServices } from './vaultServices';

export const PIN = '2468';
export const WRONG_PIN = '1357';

const lifecycleStoresByAppState = new WeakMap();

function createMemoryClipboard() {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,
    async writeText(text) {
      clipboardText = text;
    },
  };
}

/** Every service that the whole app needs. The biometric prompt is cancelled by default. */
export function createAppServices(overrides) {
  return createVaultServices({
    backgroundTimer: { schedule: () => () => {} },
    biometrics: { authenticate: jest.fn(async () => false), isAvailable: async () => true },
    browser: { openUrl: jest.fn(async () => {}) },
    clipboard: createMemoryClipboard(),
    haptics: { playImpact: async () => {} },
    scanner: {
      Preview: jest.fn(() => null),
      getPermission: async () => ({ granted: true }),
      requestPermission: async () => ({ granted: true }),
    },
    screenCapture: { block: jest.fn(async () => {}), unblock: jest.fn(async () => {}) },
    ...overrides,
  });
}

/** Returns services whose stored settings have the lock on, with PIN. */
export async function createLockedServices({ biometricEnabled = false } = {}) {
  const services = createAppServices();
  const container = createContainer({
    ...services,
    biometrics: { authenticate: async () => true },
  });
  const lock = container.resolve(createLockStore).getState();
  await lock.savePin(PIN);
  if (biometricEnabled) await lock.enableBiometrics();
  await container.resolve(createInstallService).getInstallId();
  return services;
}

/** Starts the app without its UI. A second call with the same services is a restart. */
export async function launchApp(services) {
  await lifecycleStoresByAppState.get(services.appState)?.getState().stop();
  const lifecycleStore = createLifecycleStore(services);
  lifecycleStoresByAppState.set(services.appState, lifecycleStore);
  await lifecycleStore.getState().start();

  const resolve = (factory) => lifecycleStore.getState().container.resolve(factory);
  return {
    getLifecycle: lifecycleStore.getState,
    getLock: () => resolve(createLockStore).getState(),
    resolve,
  };
}

/** Holds the next call to `service[methodName]` until the returned function is called. */
export function suspendNextCall(service, methodName) {
  const method = service[methodName];
  let resumeCall;
  const resumed = new Promise((resolve) => {
    resumeCall = resolve;
  });
  service[methodName] = async (...args) => {
    service[methodName] = method;
    await resumed;
    return method(...args);
  };
  return resumeCall;
}

/** Makes every call to `service[methodName]` reject until `mockRestore()` of the result. */
export function rejectCalls(service, methodName) {
  return jest.spyOn(service, methodName).mockRejectedValue(new Error(`${methodName} failed`));
}
