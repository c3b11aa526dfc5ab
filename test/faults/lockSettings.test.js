import { createInstallService } from '@/features/install/install.service';
import { createAppearanceStore } from '@/features/settings/appearance.store';
import { createVaultStore } from '@/features/vault/vault.store';
import { KEYSTORE_KEYS, STORAGE_KEYS } from '@/lib/storage/keys';

import fixture from '../fixtures/settingsVersion1.json';
import {
  createAppServices,
  createLockedServices,
  launchApp,
  PIN,
  rejectCalls,
} from '../support/appServices';
import { createCrashingServices } from '../support/crashingServices';
import { getStoredData, readEntriesAfterRestart, SAMPLE_ENTRIES } from '../support/vaultServices';

async function getStatusAtLaunch(services) {
  return (await launchApp(services)).getLock().status;
}

describe('the version 1 format', () => {
  let app;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-08T12:00:10.000Z') });
    const services = createAppServices();
    for (const serviceName of ['keystore', 'storage']) {
      for (const [key, record] of Object.entries(fixture[serviceName])) {
        await services[serviceName].setItem(key, JSON.stringify(record));
      }
    }
    app = await launchApp(services);
  });

  afterEach(() => jest.useRealTimers());

  test('keeps its lock settings', () => {
    expect(app.getLock().settings).toEqual(fixture.keystore[KEYSTORE_KEYS.lockSettings].data);
  });

  test('accepts its PIN once its lockout has ended', async () => {
    expect(await app.getLock().unlockWithPin(fixture.pin)).toBe(false);
    jest.advanceTimersByTime(20_000);
    expect(await app.getLock().unlockWithPin(fixture.pin)).toBe(true);
  });

  test('keeps its appearance', () => {
    expect(app.resolve(createAppearanceStore).getState().appearance).toBe('dark');
  });

  test('keeps its installId', async () => {
    expect(await app.resolve(createInstallService).getInstallId()).toBe(
      fixture.storage[STORAGE_KEYS.installId].data,
    );
  });
});

test('equal PINs are stored with different hashes', async () => {
  const firstApp = await launchApp(await createLockedServices());
  const secondApp = await launchApp(await createLockedServices());

  expect(firstApp.getLock().settings.pinHash).not.toBe(secondApp.getLock().settings.pinHash);
});

describe('unreadable settings', () => {
  test('a keystore error keeps the app closed until a retry succeeds', async () => {
    const services = await createLockedServices();
    const fault = rejectCalls(services.keystore, 'getItem');
    const app = await launchApp(services);
    expect(app.getLock().status).toBe('unreadable');

    fault.mockRestore();
    await app.getLock().load();
    expect(app.getLock().status).toBe('locked');
  });

  test('a keystore error does not block a user whose lock is off', async () => {
    const services = createAppServices();
    const app = await launchApp(services);
    await app.resolve(createVaultStore).getState().addEntry(SAMPLE_ENTRIES[0]);
    rejectCalls(services.keystore, 'getItem');

    expect(await getStatusAtLaunch(services)).toBe('unlocked');
  });

  test('a keystore error does not block a first launch', async () => {
    const services = createAppServices();
    rejectCalls(services.keystore, 'getItem');

    expect(await getStatusAtLaunch(services)).toBe('unlocked');
  });

  test.each([
    ['missing', null],
    ['truncated', '{"version":1,"data":{"lockEn'],
    ['empty', '{"version":1,"data":{}}'],
    ['newer', '{"version":2,"data":{"lockEnabled":false}}'],
  ])('a record that is %s keeps the app closed and is not overwritten', async (_, recordText) => {
    const services = await createLockedServices();
    services.keystore.items.set(KEYSTORE_KEYS.lockSettings, recordText);
    const storedData = getStoredData(services);

    expect(await getStatusAtLaunch(services)).toBe('unreadable');
    expect(getStoredData(services)).toEqual(storedData);
  });

  test('a false flag in AsyncStorage does not override the keystore', async () => {
    const services = await createLockedServices();
    await services.storage.setItem(STORAGE_KEYS.lockEnabled, '{"version":1,"data":false}');

    expect(await getStatusAtLaunch(services)).toBe('locked');
  });
});

describe('an interrupted change', () => {
  async function interruptChange(services, writeCount, changeSettings) {
    const crashingServices = createCrashingServices(services);
    const app = await launchApp(crashingServices);
    crashingServices.crashAfter(writeCount);
    await Promise.allSettled([changeSettings(app.getLock())]);
  }

  test.each([
    [0, 'unlocked'],
    [1, 'unlocked'],
    [2, 'unlocked'],
    [3, 'locked'],
  ])('turning the lock on, stopped after %i writes, launches %s', async (writeCount, status) => {
    const services = createAppServices();
    await interruptChange(services, writeCount, (lock) => lock.savePin(PIN));

    expect(await getStatusAtLaunch(services)).toBe(status);
  });

  test.each([
    [0, 'locked'],
    [1, 'unlocked'],
    [2, 'unlocked'],
  ])('turning the lock off, stopped after %i writes, launches %s', async (writeCount, status) => {
    const services = await createLockedServices();
    await interruptChange(services, writeCount, (lock) => lock.disableLock());

    expect(await getStatusAtLaunch(services)).toBe(status);
  });
});

describe('a keychain without AsyncStorage', () => {
  async function createRestoredServices() {
    const services = await createLockedServices();
    const app = await launchApp(services);
    await app.resolve(createVaultStore).getState().addEntry(SAMPLE_ENTRIES[0]);
    services.storage.items.clear();
    return services;
  }

  test('a restore keeps the lock on', async () => {
    expect(await getStatusAtLaunch(await createRestoredServices())).toBe('locked');
  });

  test('a restore keeps the vault key', async () => {
    const services = await createRestoredServices();
    await launchApp(services);

    expect(await readEntriesAfterRestart(services)).toEqual([SAMPLE_ENTRIES[0]]);
  });

  test('a restore stays closed on a keystore error', async () => {
    const services = await createRestoredServices();
    rejectCalls(services.keystore, 'getItem');

    expect(await getStatusAtLaunch(services)).toBe('unreadable');
  });

  test('a file system error removes no keychain item', async () => {
    const services = await createRestoredServices();
    rejectCalls(services.files, 'hasFile');
    await launchApp(services);

    expect(services.keystore.items.size).toBe(2);
  });

  test('a reinstall removes the previous keychain items', async () => {
    const services = await createRestoredServices();
    services.files.items.clear();

    expect(await getStatusAtLaunch(services)).toBe('unlocked');
    expect(services.keystore.items.size).toBe(0);
  });
});

test('a PIN set after a keystore error at first launch survives a restart', async () => {
  const services = createAppServices();
  const removeItem = rejectCalls(services.keystore, 'removeItem');
  const app = await launchApp(services);
  removeItem.mockRestore();

  await app.getLock().savePin(PIN);

  expect(await getStatusAtLaunch(services)).toBe('locked');
});
