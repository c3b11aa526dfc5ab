// docs/vault-format.md describes this format.

const FORMAT_VERSION = 1;
const FIRST_REVISION_HEADER = `{"version":${FORMAT_VERSION},"revision":1,`;

function getAssociatedData(name, revision) {
  return `hookless:${name}:${FORMAT_VERSION}:${revision}`;
}

/** Returns null if `text` is not JSON. */
export function parseEnvelope(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function hasNewerVersion(envelope) {
  return envelope?.version > FORMAT_VERSION;
}

/** Whether `text` is what an interrupted write of revision 1 leaves behind. */
export function isPartialFirstRevision(text) {
  const header = text.slice(0, FIRST_REVISION_HEADER.length);
  return FIRST_REVISION_HEADER.startsWith(header) && parseEnvelope(text) === null;
}

/** Encrypts and decrypts the contents of the store `name`. */
export function createVaultCodec({ cipher, name }) {
  // JSON escapes a lone surrogate, which UTF-8 alone would replace.
  const encryptJson = (key, value, associatedData) =>
    cipher.encrypt(key, JSON.stringify(value), associatedData);
  const decryptJson = async (key, encrypted, associatedData) =>
    JSON.parse(await cipher.decrypt(key, encrypted, associatedData));

  return {
    encryptPassword: (key, entryId, password) => encryptJson(key, password, entryId),
    decryptPassword: (key, entry) => decryptJson(key, entry, entry.id),

    async serializeFile(key, { revision, entries }) {
      const encrypted = await encryptJson(key, entries, getAssociatedData(name, revision));
      return JSON.stringify({ version: FORMAT_VERSION, revision, ...encrypted });
    },

    /** Resolves to null for a damaged `envelope` or a wrong `key`. Rejects if the cipher fails. */
    async decryptEntries(key, envelope) {
      if (envelope?.version !== FORMAT_VERSION) return null;
      try {
        return await decryptJson(key, envelope, getAssociatedData(name, envelope.revision));
      } catch {
        // The library gives a wrong tag no error type of its own, so a round trip rules out a
        // cipher failure, which must never lead to a reset.
        await decryptJson(key, await encryptJson(key, [], name), name);
        return null;
      }
    },
  };
}
