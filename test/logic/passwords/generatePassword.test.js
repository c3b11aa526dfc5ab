import {
  CHARACTER_SETS,
  DEFAULT_OPTIONS,
  generatePassword,
  getEntropyBits,
} from '@/lib/passwords/generatePassword';
import { getStrength } from '@/lib/passwords/strength';

import { createSeededRandomValues } from '../../support/seededRandom';

const SET_NAMES = Object.keys(CHARACTER_SETS);
// Chi-square critical values at p = 0.001, by degrees of freedom.
const CRITICAL_VALUES = { 7: 24.32, 9: 27.88, 25: 52.62 };

function generatePasswords(count, options) {
  const getRandomValues = createSeededRandomValues('generator');
  return Array.from({ length: count }, () =>
    generatePassword({ ...DEFAULT_OPTIONS, ...options }, getRandomValues),
  );
}

function expectUniform(counts) {
  const mean = counts.reduce((sum, count) => sum + count) / counts.length;
  const chiSquare = counts.reduce((sum, count) => sum + (count - mean) ** 2 / mean, 0);
  expect(chiSquare).toBeLessThan(CRITICAL_VALUES[counts.length - 1]);
}

test.each([8, 16, 64])('a password has the requested length %i', (length) => {
  expect(generatePasswords(1, { length })[0]).toHaveLength(length);
});

test('each of 2,000 short passwords uses all four sets', () => {
  const usesAllSets = /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[^a-zA-Z\d])/;
  const passwords = generatePasswords(2000, { length: 8 });
  expect(passwords.filter((password) => !usesAllSets.test(password))).toEqual([]);
});

describe.each(SET_NAMES)('the %s set alone', (setName) => {
  const options = { length: 64, setNames: [setName] };

  test('uses exactly its characters', () => {
    const usedCharacters = new Set(generatePasswords(200, options).join(''));
    expect(usedCharacters).toEqual(new Set(CHARACTER_SETS[setName]));
  });

  test('uses all but the look-alikes when they are excluded', () => {
    const passwords = generatePasswords(200, { ...options, excludesLookalikes: true });
    const expected = [...CHARACTER_SETS[setName]].filter(
      (character) => !'0Oo1Il|'.includes(character),
    );
    expect(new Set(passwords.join(''))).toEqual(new Set(expected));
  });
});

describe('in 20,000 passwords of length 8', () => {
  const passwords = generatePasswords(20_000, { length: 8 });

  test.each(SET_NAMES)('every character of the %s set is equally frequent', (setName) => {
    const text = passwords.join('');
    expectUniform(
      [...CHARACTER_SETS[setName]].map((character) => text.split(character).length - 1),
    );
  });

  test.each(SET_NAMES)('the %s set is equally frequent at every position', (setName) => {
    const countAtIndex = (index) =>
      passwords.filter((password) => CHARACTER_SETS[setName].includes(password[index])).length;
    expectUniform(Array.from({ length: 8 }, (_, index) => countAtIndex(index)));
  });
});

test('bytes that would cause modulo bias are rejected', () => {
  const bytes = [250, 255, 249, 0, 1, 2, 3, 4, 5, 6];
  const getRandomValues = (array) => array.map(() => bytes.shift());
  expect(generatePassword({ length: 8, setNames: ['digits'] }, getRandomValues)).toBe('90123456');
});

test.each([{ length: 7 }, { length: 65 }, { length: 8.5 }, { setNames: [] }])(
  'the options %j are rejected',
  (options) => {
    expect(() => generatePasswords(1, options)).toThrow(RangeError);
  },
);

test.each([
  [false, 66.44],
  [true, 60],
])('20 digits with excludesLookalikes=%s have %f bits', (excludesLookalikes, expectedBits) => {
  expect(getEntropyBits({ length: 20, setNames: ['digits'], excludesLookalikes })).toBeCloseTo(
    expectedBits,
  );
});

test.each([
  [49.8, 'weak'],
  [50, 'fair'],
  [79.9, 'fair'],
  [80, 'strong'],
  [119.9, 'strong'],
  [120, 'veryStrong'],
])('%f bits is %s', (entropyBits, expectedStrength) => {
  expect(getStrength(entropyBits)).toBe(expectedStrength);
});
