export const MIN_LENGTH = 8;
export const MAX_LENGTH = 64;

export const CHARACTER_SETS = {
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
  // Quotes, backslash and angle brackets are left out: keyboards alter them and sites reject them.
  symbols: '!#$%&()*+,-./:;=?@[]^_{|}~',
};

const LOOKALIKE_CHARACTERS = /[0Oo1Il|]/g;

export const DEFAULT_OPTIONS = {
  length: 16,
  setNames: Object.keys(CHARACTER_SETS),
  excludesLookalikes: false,
};

const BYTE_VALUE_COUNT = 256;

function getEnabledSets({ setNames, excludesLookalikes }) {
  const sets = setNames.map((setName) => CHARACTER_SETS[setName]);
  return excludesLookalikes ? sets.map((set) => set.replace(LOOKALIKE_CHARACTERS, '')) : sets;
}

function sampleCharacters(pool, count, getRandomValues) {
  // A byte at or above the last multiple of the pool size would favor the first characters.
  const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % pool.length);
  const characters = [];
  while (characters.length < count) {
    for (const byte of getRandomValues(new Uint8Array(count - characters.length))) {
      if (byte < byteLimit) characters.push(pool[byte % pool.length]);
    }
  }
  return characters;
}

/** Returns a uniform choice among the passwords that use every enabled set. */
export function generatePassword(options, getRandomValues) {
  const { length, setNames } = options;
  if (setNames.length === 0) throw new RangeError('options.setNames must not be empty');
  if (!Number.isInteger(length) || length < MIN_LENGTH || length > MAX_LENGTH) {
    throw new RangeError(`options.length must be ${MIN_LENGTH} to ${MAX_LENGTH}; got ${length}`);
  }

  const sets = getEnabledSets(options);
  // Rejecting a whole candidate leaves no position or set more likely than another.
  while (true) {
    const characters = sampleCharacters(sets.join(''), length, getRandomValues);
    const isUsed = (set) => characters.some((character) => set.includes(character));
    if (sets.every(isUsed)) return characters.join('');
  }
}

export function getEntropyBits(options) {
  return options.length * Math.log2(getEnabledSets(options).join('').length);
}
