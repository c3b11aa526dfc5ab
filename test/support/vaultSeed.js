import { encryptVault } from './vaultReference.js';

/** Returns entries labeled 'Account 1' to 'Account <entryCount>', with distinct passwords. */
export function createSampleEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) => ({
    label: `Account ${index + 1}`,
    password: `sample-password-${index + 1}`,
  }));
}

/** Returns the localStorage items, as an object, of a browser vault that holds `entries`. */
export function toVaultStorageItems(entries) {
  const { fileText, keyRecordText } = encryptVault(entries);
  return {
    'file:vault.0.json': fileText,
    'file:vault.1.json': fileText,
    'keystore:hookless.vaultKey': keyRecordText,
  };
}

export function createVaultStorageItems(entryCount) {
  return toVaultStorageItems(createSampleEntries(entryCount));
}
