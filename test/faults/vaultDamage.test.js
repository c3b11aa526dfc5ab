import { FILE_NAMES } from '@/lib/storage/keys';

import {
  createServicesWithVault,
  decryptEntries,
  getStoredData,
  openVault,
  readEntriesAfterRestart,
  SAMPLE_ENTRIES,
} from '../support/vaultServices';

function createBitFlip(mask) {
  return (text, offset) =>
    text.slice(0, offset) +
    String.fromCharCode(text.charCodeAt(offset) ^ mask) +
    text.slice(offset + 1);
}

const CORRUPTIONS = [
  { name: 'truncated', corruptText: (text, offset) => text.slice(0, offset) },
  { name: 'flipped in bit 0', corruptText: createBitFlip(0b01) },
  // Turns the version number 1 into 3.
  { name: 'flipped in bit 1', corruptText: createBitFlip(0b10) },
];

let services;
let intactText;

function setBothCopies(text) {
  FILE_NAMES.vault.forEach((fileName) => services.files.items.set(fileName, text));
}

function failReads(failingFileNames) {
  const { readText } = services.files;
  services.files.readText = (fileName) =>
    failingFileNames.includes(fileName) ? Promise.reject(new Error('EIO')) : readText(fileName);
}

beforeEach(async () => {
  services = await createServicesWithVault();
  intactText = services.files.items.get(FILE_NAMES.vault[0]);
});

describe.each(CORRUPTIONS)('$name at every byte', ({ corruptText }) => {
  test.each(FILE_NAMES.vault)('%s is served by the other copy', async (fileName) => {
    for (let offset = 0; offset < intactText.length; offset++) {
      setBothCopies(intactText);
      services.files.items.set(fileName, corruptText(intactText, offset));

      expect(await readEntriesAfterRestart(services)).toEqual(SAMPLE_ENTRIES);
    }
  });

  test('two damaged copies never give a wrong password or an empty vault', async () => {
    for (let offset = 0; offset < intactText.length; offset++) {
      setBothCopies(corruptText(intactText, offset));

      const store = await openVault(services);

      // A change to the unused bits of a base64 string leaves its bytes intact.
      const { status } = store.getState();
      const outcome = status === 'ready' ? await decryptEntries(store) : status;
      expect(['damaged', 'newerVersion', SAMPLE_ENTRIES]).toContainEqual(outcome);
    }
  });
});

describe.each(FILE_NAMES.vault)('%s', (fileName) => {
  test.each(['', 'null', '[]', '7', '{}'])('is repaired when it holds %j', async (text) => {
    services.files.items.set(fileName, text);
    await openVault(services);
    expect(services.files.items.get(fileName)).toBe(intactText);
  });

  test('is served by the other copy when it is missing', async () => {
    services.files.items.delete(fileName);
    expect(await readEntriesAfterRestart(services)).toEqual(SAMPLE_ENTRIES);
  });

  test('is served by the other copy when reading it throws', async () => {
    failReads([fileName]);
    expect(await readEntriesAfterRestart(services)).toEqual(SAMPLE_ENTRIES);
  });

  test('is ignored when it holds an older revision', async () => {
    const { entries, removeEntry } = (await openVault(services)).getState();
    await removeEntry(entries[0].id);
    services.files.items.set(fileName, intactText);

    expect(await readEntriesAfterRestart(services)).toEqual(SAMPLE_ENTRIES.slice(1));
  });
});

test('read errors on both copies are reported as temporary', async () => {
  failReads(FILE_NAMES.vault);
  expect((await openVault(services)).getState().status).toBe('unavailable');
});

test('a damaged vault is not overwritten by a save', async () => {
  setBothCopies('damaged');
  const store = await openVault(services);

  await expect(store.getState().addEntry(SAMPLE_ENTRIES[0])).rejects.toThrow('code=damaged');

  expect([...services.files.items.values()]).toEqual(['damaged', 'damaged']);
});

test('a damaged vault is empty and ready after a reset', async () => {
  setBothCopies('damaged');
  const store = await openVault(services);
  await store.getState().resetStore();
  expect(store.getState()).toMatchObject({ status: 'ready', entries: [] });
});

describe.each([
  {
    name: 'both copies',
    upgradeFiles: () => setBothCopies(intactText.replace('"version":1', '"version":2')),
  },
  {
    name: 'one copy',
    upgradeFiles: () => services.files.items.set(FILE_NAMES.vault[0], '{"version":2,"pages":[]}'),
  },
])('a newer format version in $name', ({ upgradeFiles }) => {
  beforeEach(() => {
    upgradeFiles();
  });

  test('is refused', async () => {
    expect((await openVault(services)).getState().status).toBe('newerVersion');
  });

  test.each(['addEntry', 'resetStore'])('is left untouched by %s', async (actionName) => {
    const expectedData = getStoredData(services);
    const store = await openVault(services);

    await expect(store.getState()[actionName](SAMPLE_ENTRIES[0])).rejects.toThrow('newerVersion');

    expect(getStoredData(services)).toEqual(expectedData);
  });
});

describe('an intact vault whose cipher fails', () => {
  beforeEach(() => {
    jest.spyOn(services.cipher, 'decrypt').mockRejectedValue(new Error('Module failed to load'));
  });

  test('is reported as unavailable, not as damaged', async () => {
    expect((await openVault(services)).getState().status).toBe('unavailable');
  });

  test('is left untouched by a reset', async () => {
    const expectedData = getStoredData(services);
    const store = await openVault(services);

    await Promise.allSettled([store.getState().resetStore()]);

    expect(getStoredData(services)).toEqual(expectedData);
  });
});
