import { VaultError } from './vaultError';
import { hasNewerVersion, isPartialFirstRevision, parseEnvelope } from './vaultFormat';

/** A higher version number on a copy that otherwise matches a current one is a damaged byte. */
function isFromNewerRelease(copies) {
  const [first, second] = copies.map((copy) => copy.envelope);
  const newerCount = [first, second].filter(hasNewerVersion).length;
  const isSameContent = Boolean(first?.cipherText) && first.cipherText === second?.cipherText;
  return newerCount === 2 || (newerCount === 1 && !isSameContent);
}

/** Copy 1 is created last, so without it no change has ever been confirmed. */
function isUninitialized([first, second]) {
  if (first.isUnreadable || second.isUnreadable || second.text !== null) return false;
  return first.text === null || isPartialFirstRevision(first.text);
}

/**
 * Keeps encrypted entries in the two files `fileNames`, because a write is not atomic. At every
 * instant one of them is intact and holds each confirmed change. Calls must not overlap.
 */
export function createVaultFile({ codec, fileNames, files }) {
  let revision = 0;
  let intactIndex = 1;

  async function readCopy(fileName, index) {
    try {
      const text = await files.readText(fileName);
      return { index, text, envelope: parseEnvelope(text), isUnreadable: false };
    } catch {
      // iOS also rejects a file in which a damaged byte is not valid UTF-8.
      return { index, text: null, envelope: null, isUnreadable: true };
    }
  }

  async function findNewestValidCopy(key, copies) {
    const [first, second] = copies;
    const isSecondNewer = second.envelope?.revision > first.envelope?.revision;
    for (const copy of isSecondNewer ? [second, first] : copies) {
      const entries = await codec.decryptEntries(key, copy.envelope);
      if (entries) return { ...copy, entries };
    }
    throw new VaultError(copies.some((copy) => copy.isUnreadable) ? 'unavailable' : 'damaged');
  }

  async function writeRevision(key, entries) {
    const nextRevision = revision + 1;
    const text = await codec.serializeFile(key, { revision: nextRevision, entries });
    for (const index of [1 - intactIndex, intactIndex]) {
      await files.writeText(fileNames[index], text);
      revision = nextRevision;
      intactIndex = index;
    }
  }

  return {
    /** `readKey` resolves to the key, or to null if the keystore has none. */
    async readEntries(readKey) {
      const copies = await Promise.all(fileNames.map(readCopy));
      if (isUninitialized(copies)) return [];
      if (isFromNewerRelease(copies)) throw new VaultError('newerVersion');

      const key = await readKey();
      if (key === null) {
        throw new VaultError(copies.some((copy) => copy.text !== null) ? 'keyLost' : 'unavailable');
      }

      const { entries, envelope, index, text } = await findNewestValidCopy(key, copies);
      revision = envelope.revision;
      intactIndex = index;
      if (copies[1 - index].text !== text) {
        // If this repair fails, the next write replaces the same copy first.
        await files.writeText(fileNames[1 - index], text).catch(() => {});
      }
      return entries;
    },

    /** Resolves once both copies hold `entries`. */
    async writeEntries(key, entries, previousEntries) {
      try {
        await writeRevision(key, entries);
      } catch {
        // The previous entries fitted before, so a rollback usually restores two intact copies.
        await writeRevision(key, previousEntries).catch(() => {});
        throw new VaultError('writeFailed');
      }
    },

    async removeCopies() {
      for (const fileName of fileNames) await files.removeFile(fileName);
    },
  };
}
