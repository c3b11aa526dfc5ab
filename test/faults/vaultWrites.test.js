import * as fc from 'fast-check';

import { FILE_NAMES } from '@/lib/storage/keys';

import {
  createServicesWithVault,
  createVaultServices,
  decryptEntries,
  openVault,
  readEntriesAfterRestart,
  SAMPLE_ENTRIES,
} from '../support/vaultServices';

const SEED = 20270108;
const NEW_ENTRY = { label: 'Shop', password: 'shop-password' };
// The share of a failing write that reaches the disk. Null leaves the file as it was.
const WRITTEN_FRACTIONS = [null, 0, 0.02, 0.5, 0.99, 1];

// Each operation acts on the first entry. `applyToModel` gives the entries after it succeeds.
const OPERATIONS = {
  save: {
    run: (vault, entry) => vault.addEntry(entry),
    applyToModel: (entries, entry) => [entry, ...entries],
  },
  rename: {
    run: (vault, { label }) => vault.renameEntry(vault.entries[0].id, label),
    applyToModel: ([first, ...rest], { label }) => [{ ...first, label }, ...rest],
  },
  delete: {
    run: (vault) => vault.removeEntry(vault.entries[0].id),
    applyToModel: (entries) => entries.slice(1),
  },
};

/**
 * Wraps the file and keystore writes of `services`. After `setFault`, `failureCount` writes fail,
 * starting at `writeIndex`. After a crash, no later write has any effect.
 */
function createFaultyServices(services) {
  let fault = null;
  let writeCount = 0;

  function wrapWrite(write, isAtomic) {
    return async (name, text) => {
      const offset = fault ? writeCount++ - fault.writeIndex : -1;
      if (offset > 0 && fault.isCrash) throw new Error('Process terminated');
      if (offset < 0 || offset >= fault.failureCount) return write(name, text);

      const { writtenFraction } = fault;
      const isWritten = isAtomic ? writtenFraction === 1 : writtenFraction !== null;
      if (isWritten) await write(name, text.slice(0, text.length * writtenFraction));
      throw new Error('ENOSPC');
    };
  }

  return {
    ...services,
    files: { ...services.files, writeText: wrapWrite(services.files.writeText, false) },
    keystore: { ...services.keystore, setItem: wrapWrite(services.keystore.setItem, true) },
    setFault(nextFault) {
      fault = nextFault;
      writeCount = 0;
    },
  };
}

function listFaults(writeIndexes) {
  return [true, false].flatMap((isCrash) =>
    writeIndexes.flatMap((writeIndex) =>
      WRITTEN_FRACTIONS.map((writtenFraction) => ({
        failureCount: Infinity,
        isCrash,
        writeIndex,
        writtenFraction,
      })),
    ),
  );
}

async function expectRestartToShowOneOf(services, acceptableStates) {
  const store = await openVault(services);
  expect(store.getState().status).toBe('ready');
  expect(acceptableStates).toContainEqual(await decryptEntries(store));
  return store;
}

describe.each([
  { name: 'first save', operation: OPERATIONS.save, entries: [], writeIndexes: [0, 1, 2] },
  ...Object.entries(OPERATIONS).map(([name, operation]) => ({
    name,
    operation,
    entries: SAMPLE_ENTRIES,
    writeIndexes: [0, 1],
  })),
])('an interrupted $name', ({ entries, operation, writeIndexes }) => {
  test.each(listFaults(writeIndexes))(
    'loses nothing: isCrash=$isCrash writeIndex=$writeIndex writtenFraction=$writtenFraction',
    async (fault) => {
      const services = await createServicesWithVault(entries);
      const faultyServices = createFaultyServices(services);
      const store = await openVault(faultyServices);
      faultyServices.setFault(fault);

      await expect(operation.run(store.getState(), NEW_ENTRY)).rejects.toThrow();

      await expectRestartToShowOneOf(services, [
        entries,
        operation.applyToModel(entries, NEW_ENTRY),
      ]);
    },
  );
});

describe('a save whose second copy does not fit', () => {
  let services;
  let store;
  let saveError;

  beforeEach(async () => {
    services = createFaultyServices(await createServicesWithVault());
    store = await openVault(services);
    services.setFault({ failureCount: 1, writeIndex: 1, writtenFraction: 0.5 });
    saveError = await store
      .getState()
      .addEntry(NEW_ENTRY)
      .catch((error) => error);
  });

  test('rejects with writeFailed', () => {
    expect(saveError.code).toBe('writeFailed');
  });

  test('is not listed', async () => {
    expect(await decryptEntries(store)).toEqual(SAMPLE_ENTRIES);
  });

  test.each(FILE_NAMES.vault)('is rolled back, so that %s is dispensable', async (fileName) => {
    services.files.items.delete(fileName);
    expect(await readEntriesAfterRestart(services)).toEqual(SAMPLE_ENTRIES);
  });

  test('is stored once when it is retried', async () => {
    await store.getState().addEntry(NEW_ENTRY);
    expect(await readEntriesAfterRestart(services)).toEqual([NEW_ENTRY, ...SAMPLE_ENTRIES]);
  });
});

test('1,000 random sequences of operations, faults and restarts lose no confirmed entry', async () => {
  const faultArbitrary = fc.option(
    fc.record({
      failureCount: fc.integer({ min: 1, max: 3 }),
      isCrash: fc.boolean(),
      writeIndex: fc.nat(2),
      writtenFraction: fc.constantFrom(...WRITTEN_FRACTIONS),
    }),
    { freq: 3 },
  );
  const stepArbitrary = fc.record({
    operationName: fc.constantFrom('save', 'save', 'rename', 'delete'),
    fault: faultArbitrary,
    repairFault: faultArbitrary,
    shouldRestart: fc.boolean(),
  });

  async function runSequence(steps) {
    const services = createFaultyServices(createVaultServices());
    let store = await openVault(services);
    let confirmedEntries = [];
    // A change that was reported as failed may still have reached the disk whole.
    let unconfirmedStates = [];

    for (const [index, { fault, operationName, repairFault, shouldRestart }] of steps.entries()) {
      const operation = OPERATIONS[confirmedEntries.length > 0 ? operationName : 'save'];
      const entry = { label: `Label ${index}`, password: `password-${index}` };
      const nextEntries = operation.applyToModel(confirmedEntries, entry);

      services.setFault(fault);
      try {
        await operation.run(store.getState(), entry);
        confirmedEntries = nextEntries;
        unconfirmedStates = [];
      } catch {
        expect(fault).not.toBeNull();
        unconfirmedStates.push(nextEntries);
      }

      if (shouldRestart || fault?.isCrash || index === steps.length - 1) {
        services.setFault(repairFault);
        store = await expectRestartToShowOneOf(services, [confirmedEntries, ...unconfirmedStates]);
        confirmedEntries = await decryptEntries(store);
        unconfirmedStates = [];
      }
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }), runSequence),
    { numRuns: 1000, seed: SEED },
  );
});
