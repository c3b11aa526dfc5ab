import { Buffer } from 'node:buffer';
import { createCipheriv, createHash } from 'node:crypto';

/** Returns a deterministic `getRandomValues` that reads an AES-CTR keystream derived from `seed`. */
export function createSeededRandomValues(seed) {
  const key = createHash('sha256').update(seed).digest();
  const keystream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  return (bytes) => {
    bytes.set(keystream.update(Buffer.alloc(bytes.length)));
    return bytes;
  };
}
