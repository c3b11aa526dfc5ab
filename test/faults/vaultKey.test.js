import { createVaultStore } from '@/features/vault/vault.store';
import { createContainer } from '@/lib/container';
import { KEYSTORE_KEYS } from '@/lib/storage/keys';

import { resolvePremiumHistory } from '../support/passwordHistory';
import { createSampleEntries } from '../support/vaultSeed';
import {
  createServicesWithVault,
  createVaultServices,
  decryptEntries,
  getStoredData,
  openVault,
  readEntriesAfterRestart,
  SAMPLE_ENTRIES,
} from '../support/vaultServices';

const NEW_ENTRY = { label: 'Shop', password: 'shop-password' };

describe.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])('a keystore that throws %i times', (errorCount) => {
  let services;
  let store;

  beforeEach(async () => {
    services = await createServicesWithVault();
    const getItem = jest.spyOn(services.keystore, 'getItem');
    for (let index = 0; index < errorCount; index++) {
      getItem.mockRejectedValueOnce(new Error('Keystore unavailable'));
    }
    store = createContainer(services).resolve(createVaultStore);
  });

  test('is retried until the vault opens whole', async () => {
    for (let attempt = 0; attempt < errorCount; attempt++) {
      expect(await store.getState().load()).toBe('unavailable');
    }
    await store.getState().load();

    expect(await decryptEntries(store)).toEqual(SAMPLE_ENTRIES);
  });

  test('fails each save without replacing the key or the files', async () => {
    const expectedData = getStoredData(services);

    for (let attempt = 0; attempt < errorCount; attempt++) {
      await expect(store.getState().addEntry(NEW_ENTRY)).rejects.toThrow();
    }

    expect(getStoredData(services)).toEqual(expectedData);
  });
});

describe('a missing key beside a vault file', () => {
  let services;
  let store;
  let keyRecordText;
  let dataWithoutKey;

  beforeEach(async () => {
    services = await createServicesWithVault();
    keyRecordText = services.keystore.items.get(KEYSTORE_KEYS.vaultKey);
    services.keystore.items.clear();
    dataWithoutKey = getStoredData(services);
    store = await openVault(services);
  });

  test('is reported as lost', () => {
    expect(store.getState().status).toBe('keyLost');
  });

  test('makes a save fail without writing', async () => {
    await expect(store.getState().addEntry(NEW_ENTRY)).rejects.toThrow('code=keyLost');
    expect(getStoredData(services)).toEqual(dataWithoutKey);
  });

  test('is not replaced by the password history', async () => {
    const history = resolvePremiumHistory(createContainer(services));
    await expect(history.getState().recordPassword('generated')).rejects.toThrow('code=keyLost');
    expect(getStoredData(services)).toEqual(dataWithoutKey);
  });

  test('allows a new vault after a reset', async () => {
    await store.getState().resetStore();
    await store.getState().addEntry(NEW_ENTRY);
    expect(await readEntriesAfterRestart(services)).toEqual([NEW_ENTRY]);
  });

  test('cancels a reset if the key has returned', async () => {
    services.keystore.items.set(KEYSTORE_KEYS.vaultKey, keyRecordText);
    await store.getState().resetStore();
    expect(await decryptEntries(store)).toEqual(SAMPLE_ENTRIES);
  });
});

describe('first use', () => {
  test('50 concurrent saves make one key and 50 entries', async () => {
    const services = createVaultServices();
    const setItem = jest.spyOn(services.keystore, 'setItem');
    const entries = createSampleEntries(50);
    const { addEntry } = createContainer(services).resolve(createVaultStore).getState();

    await Promise.all(entries.map(addEntry));

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(await readEntriesAfterRestart(services)).toEqual(entries.toReversed());
  });

  test('the vault and the password history agree on one key', async () => {
    const container = createContainer(createVaultServices());
    const setItem = jest.spyOn(container.services.keystore, 'setItem');

    await Promise.all([
      container.resolve(createVaultStore).getState().addEntry(NEW_ENTRY),
      resolvePremiumHistory(container).getState().recordPassword('generated'),
    ]);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('no file is written with a key that the keystore silently dropped', async () => {
    const services = createVaultServices();
    services.keystore.setItem = async () => {};
    const store = await openVault(services);

    await expect(store.getState().addEntry(NEW_ENTRY)).rejects.toThrow('code=unavailable');

    expect(services.files.items.size).toBe(0);
  });
});
