import { KEYSTORE_KEYS, STORAGE_KEYS } from '@/lib/storage/keys';
import { readRecord, writeRecord } from '@/lib/storage/records';
import { hasEncryptedFiles } from '@/lib/storage/secrets';

import { NO_FAILURES } from './lockout';

export const DEFAULT_LOCK_SETTINGS = {
  lockEnabled: false,
  biometricEnabled: false,
  pinHash: null,
  pinSalt: null,
  ...NO_FAILURES,
};

/**
 * Persists the lock settings in the keystore. `lockEnabled` is mirrored as a flag in AsyncStorage,
 * which decides only when the keystore gives no record. Writes are ordered so that, after any
 * interruption, a false flag means that the lock is off and a true flag that a record exists.
 */
export function createLockSettingsService({ services: { files, keystore, storage } }) {
  const readFlag = () => readRecord(storage, STORAGE_KEYS.lockEnabled);
  const writeFlag = (lockEnabled) => writeRecord(storage, STORAGE_KEYS.lockEnabled, lockEnabled);
  const writeSettings = (settings) => writeRecord(keystore, KEYSTORE_KEYS.lockSettings, settings);

  async function syncFlag(lockEnabled) {
    try {
      if ((await readFlag()) !== lockEnabled) await writeFlag(lockEnabled);
    } catch {
      // The keystore record is authoritative, and the next launch syncs the flag again.
    }
  }

  async function readSettings() {
    const settings = await readRecord(keystore, KEYSTORE_KEYS.lockSettings);
    if (settings === null && (await readFlag()) !== true) return DEFAULT_LOCK_SETTINGS;
    if (typeof settings?.lockEnabled !== 'boolean') {
      throw new Error(`Keystore item ${KEYSTORE_KEYS.lockSettings} is missing or malformed`);
    }
    return settings;
  }

  async function isLockKnownToBeOff() {
    const flag = await readFlag();
    // Encrypted files without a flag come from an iOS restore, where the lock may be on.
    return flag === null ? !(await hasEncryptedFiles(files)) : flag === false;
  }

  return {
    /** Rejects if the settings are unreadable and the lock may be on. */
    async loadSettings() {
      try {
        const settings = await readSettings();
        await syncFlag(settings.lockEnabled);
        return settings;
      } catch (error) {
        if (await isLockKnownToBeOff()) return DEFAULT_LOCK_SETTINGS;
        throw error;
      }
    },

    async saveSettings(settings, previousSettings) {
      if (settings.lockEnabled && !previousSettings.lockEnabled) {
        await writeSettings(previousSettings);
        await writeFlag(true);
      }
      await writeSettings(settings);
      if (!settings.lockEnabled) await syncFlag(false);
    },
  };
}
