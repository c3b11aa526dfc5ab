import { createAesGcmCipher } from '@/lib/vault/aesGcm';

import { crypto } from './crypto';

// The library is large, so it is loaded on first use rather than at launch.
async function loadCipher() {
  const { bufferToString, stringToBuffer, subtle } = await import('react-native-quick-crypto');
  return createAesGcmCipher({
    subtle,
    getRandomValues: crypto.getRandomValues,
    // Native conversions: Hermes would otherwise interpret a loop over every byte of the vault.
    toBytes: stringToBuffer,
    toText: bufferToString,
  });
}

export const cipher = {
  createKey: async () => (await loadCipher()).createKey(),
  encrypt: async (...args) => (await loadCipher()).encrypt(...args),
  decrypt: async (...args) => (await loadCipher()).decrypt(...args),
};
