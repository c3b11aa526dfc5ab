import { setImmediate as flushPromises } from 'node:timers/promises';

import { createChecksStore } from '@/features/checks/checks.store';
import { createRemoteCheckService } from '@/features/checks/remoteCheck.service';
import { createClipboardService } from '@/features/clipboard/clipboard.service';
import { createHistoryStore } from '@/features/history/history.store';
import { createInstallService } from '@/features/install/install.service';
import { createPlanStore } from '@/features/plan/plan.store';
import { createAppearanceStore } from '@/features/settings/appearance.store';
import { createUsageStore } from '@/features/usage/usage.store';
import { createVaultStore } from '@/features/vault/vault.store';
import { KEYSTORE_KEYS, STORAGE_KEYS } from '@/lib/storage/keys';

import {
  createLockedServices,
  launchApp,
  rejectCalls,
  suspendNextCall,
} from '../support/appServices';
import { createCrashingServices } from '../support/crashingServices';
import { resolvePremiumHistory } from '../support/passwordHistory';
import { getStoredData, SAMPLE_ENTRIES } from '../support/vaultServices';

const FIRST_LAUNCH_KEYS = [STORAGE_KEYS.installId, STORAGE_KEYS.lockEnabled];

function listStoredKeys(services) {
  return [...Object.keys(getStoredData(services)), ...services.files.cachedImages].sort();
}

/** Launches a premium app that has every kind of stored data. */
async function launchWithData(services) {
  const app = await launchApp(services);
  await app.resolve(createVaultStore).getState().addEntry(SAMPLE_ENTRIES[0]);
  await resolvePremiumHistory(app).getState().recordPassword('generated-password');
  await app.resolve(createHistoryStore).getState().addRecord({ id: 'first', createdAt: '2027' });
  await app.resolve(createAppearanceStore).getState().setAppearance('dark');
  await app.resolve(createClipboardService).copySecret('copied-password');
  app.resolve(createUsageStore).getState().consumeCheck();
  services.files.cachedImages.add('picked.png');
  return app;
}

/** Returns the services left by a wipe that was stopped after each of its writes in turn. */
async function interruptWipeAtEachStep() {
  const interruptedServices = [];
  for (let writeCount = 1; ; writeCount += 1) {
    const services = await createLockedServices();
    const crashingServices = createCrashingServices(services);
    const app = await launchWithData(crashingServices);
    crashingServices.crashAfter(writeCount);
    await app.getLifecycle().wipeLocalData();
    if (!crashingServices.hasCrashed()) return interruptedServices;
    interruptedServices.push(services);
  }
}

describe('a wipe stopped at each step', () => {
  test('finishes at the next launch', async () => {
    const interruptedServices = await interruptWipeAtEachStep();
    expect(interruptedServices.length).toBeGreaterThan(10);

    for (const services of interruptedServices) {
      const app = await launchApp(services);
      expect(listStoredKeys(services)).toEqual(FIRST_LAUNCH_KEYS);
      expect(app.getLock().status).toBe('unlocked');
    }
  });

  test('never removes the lock before the data', async () => {
    const keysWithoutLock = (await interruptWipeAtEachStep())
      .map(listStoredKeys)
      .filter((keys) => !keys.includes(KEYSTORE_KEYS.lockSettings))
      .flat();

    expect(new Set(keysWithoutLock)).toEqual(
      new Set([...FIRST_LAUNCH_KEYS, STORAGE_KEYS.wipeMarker]),
    );
  });
});

describe('a wipe', () => {
  let services;
  let app;

  beforeEach(async () => {
    services = await createLockedServices();
    app = await launchWithData(services);
  });

  test('leaves only what a first launch stores', async () => {
    await app.getLifecycle().wipeLocalData();

    expect(listStoredKeys(services)).toEqual(FIRST_LAUNCH_KEYS);
  });

  test('resets the in-memory state', async () => {
    await app.getLifecycle().wipeLocalData();

    expect(app.getLock().settings.lockEnabled).toBe(false);
    expect(app.resolve(createAppearanceStore).getState().appearance).toBe('system');
    expect(app.resolve(createHistoryStore).getState().records).toEqual([]);
    expect(app.resolve(createPlanStore).getState().tier).toBe('free');
    expect(app.resolve(createUsageStore).getState().count).toBe(0);
    expect(app.resolve(createVaultStore).getState().entries).toEqual([]);
  });

  test('replaces the installId', async () => {
    const previousId = await app.resolve(createInstallService).getInstallId();
    await app.getLifecycle().wipeLocalData();

    expect(await app.resolve(createInstallService).getInstallId()).not.toBe(previousId);
  });

  test('clears a copied password', async () => {
    await app.getLifecycle().wipeLocalData();

    expect(await services.clipboard.readText()).toBe('');
  });

  test('keeps storage keys outside the prefix', async () => {
    await services.storage.setItem('library.setting', 'value');
    await app.getLifecycle().wipeLocalData();

    expect(await services.storage.getItem('library.setting')).toBe('value');
  });

  test('changes nothing if its marker cannot be written', async () => {
    const storedData = getStoredData(services);
    rejectCalls(services.storage, 'setItem');

    await expect(app.getLifecycle().wipeLocalData()).rejects.toThrow('setItem failed');
    expect(app.getLifecycle().status).toBe('ready');
    expect(getStoredData(services)).toEqual(storedData);
  });

  test('fails if the keystore silently keeps an item', async () => {
    jest.spyOn(services.keystore, 'removeItem').mockResolvedValue();
    await app.getLifecycle().wipeLocalData();

    expect(app.getLifecycle().status).toBe('wipeFailed');
  });

  test('finishes on a retry after a failure', async () => {
    const fault = rejectCalls(services.files, 'removeFile');
    await app.getLifecycle().wipeLocalData();
    fault.mockRestore();
    await app.getLifecycle().retryWipe();

    expect(listStoredKeys(services)).toEqual(FIRST_LAUNCH_KEYS);
  });

  test('waits for a write under way, and removes it', async () => {
    const resumeWrite = suspendNextCall(services.storage, 'setItem');
    const save = app.resolve(createAppearanceStore).getState().setAppearance('light');
    const wipe = app.getLifecycle().wipeLocalData();
    await flushPromises();
    resumeWrite();
    await Promise.all([save, wipe]);

    expect(listStoredKeys(services)).toEqual(FIRST_LAUNCH_KEYS);
  });

  test('rejects a vault save that finishes afterwards', async () => {
    const resumeSave = suspendNextCall(services.cipher, 'encrypt');
    const save = app.resolve(createVaultStore).getState().addEntry(SAMPLE_ENTRIES[1]);
    await app.getLifecycle().wipeLocalData();
    resumeSave();

    await expect(save).rejects.toThrow();
    expect(listStoredKeys(services)).toEqual(FIRST_LAUNCH_KEYS);
  });

  test('keeps a late server reply out of History', async () => {
    const checksStore = app.resolve(createChecksStore);
    const resumeReply = suspendNextCall(app.resolve(createRemoteCheckService), 'completeResult');
    const { resultId } = await checksStore
      .getState()
      .runCheck({ kind: 'url', input: 'example.org' });
    await app.getLifecycle().wipeLocalData();
    resumeReply();
    await new Promise((resolve) => {
      checksStore.subscribe(({ results }) => results.get(resultId).hasHistoryError && resolve());
    });

    expect(listStoredKeys(services)).toEqual(FIRST_LAUNCH_KEYS);
  });
});

test('the app does not start while the wipe marker is unreadable', async () => {
  const services = await createLockedServices();
  rejectCalls(services.storage, 'getItem');

  expect((await launchApp(services)).getLifecycle().status).toBe('startFailed');
});
