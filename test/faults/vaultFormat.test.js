import { Buffer } from 'node:buffer';

import { createPasswordHistoryStore } from '@/features/generator/passwordHistory.store';
import { createContainer } from '@/lib/container';

import version1 from '../fixtures/vaultVersion1.json' with { type: 'json' };
import { resolvePremiumHistory } from '../support/passwordHistory';
import { decryptFile } from '../support/vaultReference';
import { createSampleEntries } from '../support/vaultSeed';
import {
  createServicesWithVault,
  createVaultServices,
  decryptEntries,
  getStoredData,
  openVault,
  readEntriesAfterRestart,
} from '../support/vaultServices';

function decryptStoredFile({ files, keystore }, fileName, storeName) {
  const keyRecordText = keystore.items.get('hookless.vaultKey');
  return decryptFile({ keyRecordText, fileText: files.items.get(fileName), storeName });
}

describe('a vault of 1,000 entries', () => {
  const entries = createSampleEntries(1000);
  let services;

  beforeAll(async () => {
    services = await createServicesWithVault(entries);
  });

  afterEach(() => jest.restoreAllMocks());

  test.each(['vault.0.json', 'vault.1.json'])('%s decrypts as documented', (fileName) => {
    expect(decryptStoredFile(services, fileName, 'vault')).toMatchObject(entries);
  });

  test('has a distinct 12-byte nonce for each entry', () => {
    const nonces = decryptStoredFile(services, 'vault.0.json', 'vault').map(({ nonce }) => nonce);
    const validNonces = nonces.filter((nonce) => Buffer.from(nonce, 'base64').length === 12);
    expect(new Set(validNonces).size).toBe(1000);
  });

  test('opens with one decryption', async () => {
    const decrypt = jest.spyOn(services.cipher, 'decrypt');
    await openVault(services);
    expect(decrypt).toHaveBeenCalledTimes(1);
  });

  test('saves with two encryptions', async () => {
    const encrypt = jest.spyOn(services.cipher, 'encrypt');
    jest.spyOn(services.files, 'writeText').mockResolvedValue();
    await (await openVault(services)).getState().addEntry(entries[0]);
    expect(encrypt).toHaveBeenCalledTimes(2);
  });
});

describe('a marker label and password', () => {
  let services;

  beforeAll(async () => {
    services = await createServicesWithVault([
      { label: 'MARKER-label', password: 'MARKER-password' },
    ]);
    await resolvePremiumHistory(createContainer(services))
      .getState()
      .recordPassword('MARKER-generated');
  });

  test('appear in no stored value, as text or as base64', () => {
    const storedText = JSON.stringify(getStoredData(services));
    const decodedRuns = storedText.match(/[\w+/]{8,}/g).map((run) => Buffer.from(run, 'base64'));
    expect([storedText, ...decodedRuns].join()).not.toContain('MARKER');
  });

  test('leave no password in the state of the store', async () => {
    const store = await openVault(services);
    await decryptEntries(store);
    expect(JSON.stringify(store.getState())).not.toContain('MARKER-password');
  });

  test('decrypt from the password history as documented', () => {
    expect(decryptStoredFile(services, 'password-history.0.json', 'passwordHistory')).toMatchObject(
      [{ password: 'MARKER-generated' }],
    );
  });
});

test.each([
  ' plum kettle 48 ',
  'Grünkohl-été7',
  'e\u0301',
  '\uFEFFbom',
  'nul\0',
  '🔑"\\\n',
  '\uD83D',
])('the password %j is stored unchanged', async (password) => {
  const entries = [{ label: 'Mail', password }];
  expect(await readEntriesAfterRestart(await createServicesWithVault(entries))).toEqual(entries);
});

describe('the version 1 fixture', () => {
  let services;

  beforeEach(() => {
    services = createVaultServices();
    for (const storeName of ['files', 'keystore']) {
      for (const [name, text] of Object.entries(version1[storeName])) {
        services[storeName].items.set(name, text);
      }
    }
  });

  test('opens with every label and password', async () => {
    const expectedEntries = version1.vaultEntries.map(({ label, password }) => ({
      label,
      password,
    }));
    expect(await readEntriesAfterRestart(services)).toEqual(expectedEntries);
  });

  test('opens with every date and breach result', async () => {
    const expectedEntries = version1.vaultEntries.map(({ password, ...fields }) => fields);
    expect((await openVault(services)).getState().entries).toMatchObject(expectedEntries);
  });

  test('opens with its password history', async () => {
    const history = createContainer(services).resolve(createPasswordHistoryStore);
    await history.getState().load();
    expect(await decryptEntries(history)).toEqual(version1.historyEntries);
  });
});
