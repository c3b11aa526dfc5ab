// An implementation of docs/vault-format.md that shares no code with the app.
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

const TAG_BYTE_COUNT = 16;

const decodeBase64 = (text) => Buffer.from(text, 'base64');

function encryptValue(key, value, associatedData) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', decodeBase64(key), nonce);
  cipher.setAAD(Buffer.from(associatedData));
  const parts = [cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
  return { nonce: nonce.toString('base64'), cipherText: Buffer.concat(parts).toString('base64') };
}

export function decryptValue(key, { nonce, cipherText }, associatedData) {
  const bytes = decodeBase64(cipherText);
  const decipher = createDecipheriv('aes-256-gcm', decodeBase64(key), decodeBase64(nonce));
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  const parts = [decipher.update(bytes.subarray(0, -TAG_BYTE_COUNT)), decipher.final()];
  return JSON.parse(Buffer.concat(parts).toString());
}

/** Returns the entries of `fileText`, each with its `password`. */
export function decryptFile({ keyRecordText, fileText, storeName = 'vault' }) {
  const { key } = JSON.parse(keyRecordText).data;
  const file = JSON.parse(fileText);
  const entries = decryptValue(key, file, `hookless:${storeName}:${file.version}:${file.revision}`);
  return entries.map((entry) => ({ ...entry, password: decryptValue(key, entry, entry.id) }));
}

/** Encrypts `entries`, each with a `label` and a `password`, under a new key. */
export function encryptVault(entries) {
  const key = randomBytes(32).toString('base64');
  const fingerprintSalt = randomUUID();
  const storedEntries = entries.map(({ password, ...fields }) => {
    const id = randomUUID();
    return {
      id,
      ...encryptValue(key, password, id),
      fingerprint: createHash('sha256')
        .update(fingerprintSalt + password)
        .digest('hex'),
      createdAt: '2026-11-05T12:00:00.000Z',
      lastBreachCount: null,
      lastBreachCheckedAt: null,
      ...fields,
    };
  });

  return {
    keyRecordText: JSON.stringify({ version: 1, data: { key, fingerprintSalt } }),
    fileText: JSON.stringify({
      version: 1,
      revision: 1,
      ...encryptValue(key, storedEntries, 'hookless:vault:1:1'),
    }),
  };
}
