import { Buffer } from 'node:buffer';

import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { KEYSTORE_KEYS } from '@/lib/storage/keys';
import { cipher } from '@/services/cipher';
import { crypto } from '@/services/crypto';
import { files } from '@/services/files';
import { keystore } from '@/services/keystore';

import { decryptValue } from '../support/vaultReference';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

// getRandomBytes is absent on purpose: it can fall back to Math.random.
jest.mock('expo-crypto', () => {
  const { createHash, getRandomValues } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: jest.requireActual('expo-crypto').CryptoDigestAlgorithm,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    getRandomValues,
  };
});

// The native conversions take and return an ArrayBuffer, never a view.
jest.mock('react-native-quick-crypto', () => {
  const { Buffer: NodeBuffer } = jest.requireActual('node:buffer');
  return {
    subtle: jest.requireActual('node:crypto').webcrypto.subtle,
    stringToBuffer: (text, encoding) => new Uint8Array(NodeBuffer.from(text, encoding)).buffer,
    bufferToString(buffer, encoding) {
      if (ArrayBuffer.isView(buffer)) throw new TypeError('buffer must be an ArrayBuffer');
      return NodeBuffer.from(buffer).toString(encoding);
    },
  };
});

describe('cipher', () => {
  let key;
  let encrypted;

  beforeEach(async () => {
    key = await cipher.createKey();
    encrypted = await cipher.encrypt(key, '"Grünkohl"', 'entry-id');
  });

  test('creates a 256-bit key', () => {
    expect(Buffer.from(key, 'base64')).toHaveLength(32);
  });

  test("produces AES-256-GCM that Node's crypto decrypts", () => {
    expect(decryptValue(key, encrypted, 'entry-id')).toBe('Grünkohl');
  });

  test('decrypts its own output', async () => {
    expect(await cipher.decrypt(key, encrypted, 'entry-id')).toBe('"Grünkohl"');
  });

  test('draws a new nonce for each encryption', async () => {
    expect((await cipher.encrypt(key, '"Grünkohl"', 'entry-id')).nonce).not.toBe(encrypted.nonce);
  });

  test('rejects other associated data', async () => {
    await expect(cipher.decrypt(key, encrypted, 'other-id')).rejects.toMatchObject({
      name: 'OperationError',
    });
  });
});

describe('crypto', () => {
  test.each([
    ['hashSha1', 'Grünkohl-été7', '024c8c041e10473954f3e925b2a37adaabf62825'],
    ['hashSha256', 'abc', 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'],
  ])('%s selects its algorithm', async (methodName, text, expectedDigest) => {
    expect(await crypto[methodName](text)).toBe(expectedDigest);
  });
});

describe('keystore', () => {
  test('stores an item for this device only, without biometric binding', async () => {
    await keystore.setItem('name', 'value');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });

  test('resolves to null for an absent item', async () => {
    SecureStore.getItemAsync.mockResolvedValue(null);
    expect(await keystore.getItem('name')).toBeNull();
  });

  test('propagates a read error', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
    await expect(keystore.getItem('name')).rejects.toThrow('User interaction');
  });

  test.each(Object.values(KEYSTORE_KEYS))('%s is a name that the library accepts', (name) => {
    expect(name).toMatch(/^[\w.-]+$/);
  });
});

describe('files', () => {
  afterEach(() => jest.restoreAllMocks());

  test('reads a missing file as null', async () => {
    expect(await files.readText('missing.json')).toBeNull();
  });

  test('writes to the document directory, which the system never purges', async () => {
    await files.writeText('written.json', 'text');
    expect(await new File(Paths.document, 'written.json').text()).toBe('text');
  });

  test('replaces the whole contents', async () => {
    await files.writeText('replaced.json', 'longer text');
    await files.writeText('replaced.json', 'short');
    expect(await files.readText('replaced.json')).toBe('short');
  });

  test('turns a synchronous write error into a rejection', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await expect(files.writeText('full.json', 'text')).rejects.toThrow('ENOSPC');
  });

  test('removes a file, and tolerates a second removal', async () => {
    await files.writeText('removed.json', 'text');
    await files.removeFile('removed.json');
    await files.removeFile('removed.json');
    expect(await files.hasFile('removed.json')).toBe(false);
  });

  test("clears the image picker's cache", async () => {
    const directory = new Directory(Paths.cache, 'ImagePicker');
    directory.create();
    await files.clearImageCache();
    expect(directory.exists).toBe(false);
  });
});
