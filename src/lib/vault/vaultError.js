/** `code` is 'unavailable', 'keyLost', 'damaged', 'newerVersion' or 'writeFailed'. */
export class VaultError extends Error {
  constructor(code) {
    super(`Vault operation failed: code=${code}`);
    this.code = code;
  }
}

/** Any other error comes from a device service, and is worth a retry. */
export function getVaultErrorCode(error) {
  return error instanceof VaultError ? error.code : 'unavailable';
}
