import { createAesGcmCipher } from '@/lib/vault/aesGcm';

// String.fromCharCode takes its input as arguments, whose count is limited.
const CHUNK_BYTE_COUNT = 8192;

function decodeBase64(text) {
  const binary = atob(text);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

function encodeBase64(buffer) {
  const bytes = new Uint8Array(buffer);
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    binary += String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return btoa(binary);
}

export const cipher = createAesGcmCipher({
  subtle: crypto.subtle,
  getRandomValues: (typedArray) => crypto.getRandomValues(typedArray),
  toBytes: (text, encoding) =>
    encoding === 'base64' ? decodeBase64(text) : new TextEncoder().encode(text),
  toText: (buffer, encoding) =>
    encoding === 'base64' ? encodeBase64(buffer) : new TextDecoder().decode(buffer),
});
