import { FILE_NAMES } from './keys';

const ENCRYPTED_FILE_NAMES = Object.values(FILE_NAMES).flat();

export async function hasEncryptedFiles(files, fileNames = ENCRYPTED_FILE_NAMES) {
  const results = await Promise.all(fileNames.map((fileName) => files.hasFile(fileName)));
  return results.includes(true);
}

export async function removeEncryptedFiles(files) {
  for (const fileName of ENCRYPTED_FILE_NAMES) await files.removeFile(fileName);
}

/** Reads each item back, because the iOS keychain adapter does not report a failed deletion. */
export async function removeKeystoreItems(keystore, keys) {
  for (const key of keys) {
    await keystore.removeItem(key);
    if ((await keystore.getItem(key)) !== null) {
      throw new Error(`Keystore item ${key} still exists after removeItem`);
    }
  }
}
