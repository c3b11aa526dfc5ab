// Every persisted name is declared here, so that a wipe can enumerate them.

export const STORAGE_KEY_PREFIX = 'hookless.';

export const STORAGE_KEYS = {
  appearance: `${STORAGE_KEY_PREFIX}appearance`,
  historyPrefix: `${STORAGE_KEY_PREFIX}history.`,
  installId: `${STORAGE_KEY_PREFIX}installId`,
  lockEnabled: `${STORAGE_KEY_PREFIX}lockEnabled`,
  usage: `${STORAGE_KEY_PREFIX}usage`,
  wipeMarker: `${STORAGE_KEY_PREFIX}wipeMarker`,
};

export const KEYSTORE_KEYS = {
  clipboardClear: 'hookless.clipboardClear',
  lockSettings: 'hookless.lockSettings',
  vaultKey: 'hookless.vaultKey',
};

export const FILE_NAMES = {
  passwordHistory: ['password-history.0.json', 'password-history.1.json'],
  vault: ['vault.0.json', 'vault.1.json'],
};
