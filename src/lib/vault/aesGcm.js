const ALGORITHM = 'AES-GCM';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;

/**
 * AES-256-GCM over a WebCrypto `subtle`. Keys, nonces and ciphertexts are base64 strings.
 * `toBytes(text, encoding)` and `toText(arrayBuffer, encoding)` convert 'utf8' and 'base64'.
 */
export function createAesGcmCipher({ subtle, getRandomValues, toBytes, toText }) {
  function createRandomBase64(byteCount) {
    return toText(getRandomValues(new Uint8Array(byteCount)).buffer, 'base64');
  }

  function importKey(key, usage) {
    return subtle.importKey('raw', toBytes(key, 'base64'), { name: ALGORITHM }, false, [usage]);
  }

  function getParameters(nonce, associatedData) {
    return {
      name: ALGORITHM,
      iv: toBytes(nonce, 'base64'),
      additionalData: toBytes(associatedData, 'utf8'),
    };
  }

  return {
    createKey: async () => createRandomBase64(KEY_BYTE_COUNT),

    async encrypt(key, plaintext, associatedData) {
      const nonce = createRandomBase64(NONCE_BYTE_COUNT);
      const cipherBytes = await subtle.encrypt(
        getParameters(nonce, associatedData),
        await importKey(key, 'encrypt'),
        toBytes(plaintext, 'utf8'),
      );
      return { nonce, cipherText: toText(cipherBytes, 'base64') };
    },

    /** Rejects if the authentication tag does not match. */
    async decrypt(key, { nonce, cipherText }, associatedData) {
      const plainBytes = await subtle.decrypt(
        getParameters(nonce, associatedData),
        await importKey(key, 'decrypt'),
        toBytes(cipherText, 'base64'),
      );
      return toText(plainBytes, 'utf8');
    },
  };
}
