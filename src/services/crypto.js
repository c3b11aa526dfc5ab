import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

// Both digests hash the UTF-8 bytes of `text` and resolve to lowercase hex.
export const crypto = {
  createUuid: () => randomUUID(),
  getRandomValues: (typedArray) => getRandomValues(typedArray),
  hashSha1: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA1, text),
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
