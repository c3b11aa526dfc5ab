const SALT_BYTE_COUNT = 16;

export const PIN_LENGTH = { min: 4, max: 6 };

function hashPin(crypto, pin, pinSalt) {
  return crypto.hashSha256(pinSalt + pin);
}

export async function createPinFields(crypto, pin) {
  const saltBytes = crypto.getRandomValues(new Uint8Array(SALT_BYTE_COUNT));
  const pinSalt = Array.from(saltBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return { pinHash: await hashPin(crypto, pin, pinSalt), pinSalt };
}

export async function matchesPin(crypto, pin, { pinHash, pinSalt }) {
  return (await hashPin(crypto, pin, pinSalt)) === pinHash;
}
