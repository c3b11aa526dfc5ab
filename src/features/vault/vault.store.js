import { createEncryptedStore } from './encryptedStore';

function toBreachFields(breachResult) {
  return {
    lastBreachCount: breachResult?.count ?? null,
    lastBreachCheckedAt: breachResult?.checkedAt ?? null,
  };
}

export function createVaultStore(container) {
  return createEncryptedStore(container, 'vault', ({ createEntry, updateEntries }) => {
    function updateEntry(entryId, fields) {
      return updateEntries((entries) =>
        entries.map((entry) => (entry.id === entryId ? { ...entry, ...fields } : entry)),
      );
    }

    return {
      addEntry: ({ label, password, breachResult }) =>
        updateEntries(async (entries, keyRecord) => {
          const entry = await createEntry(keyRecord, password);
          return [{ ...entry, label, ...toBreachFields(breachResult) }, ...entries];
        }),
      renameEntry: (entryId, label) => updateEntry(entryId, { label }),
      saveBreachResult: (entryId, breachResult) =>
        updateEntry(entryId, toBreachFields(breachResult)),
    };
  });
}
