import { findReusedFingerprints, searchEntries } from '@/lib/vault/entrySearch';
import { labelSchema, passwordSchema } from '@/validation/password.schema';

import { createServicesWithVault, openVault } from '../../support/vaultServices';

const validateLabel = (label) => labelSchema.validateSync({ label }).label;
const validatePassword = (password) => passwordSchema.validateSync({ password }).password;

describe.each(['a', 'e\u0301', '🔑', '🇬🇧', '👩‍👩‍👧‍👦'])('a label made of %s', (character) => {
  test('may have 60 characters', () => {
    expect(validateLabel(character.repeat(60))).toBe(character.repeat(60));
  });

  test('may not have 61', () => {
    expect(() => validateLabel(character.repeat(61))).toThrow('Use 60 characters or fewer.');
  });
});

test('a label of one character with 5,000 accents is too long', () => {
  expect(() => validateLabel(`e${'\u0301'.repeat(5000)}`)).toThrow('60 characters');
});

test.each(['', '   ', '\u200B', '\n'])('the label %j counts as missing', (label) => {
  expect(() => validateLabel(label)).toThrow('Give it a label');
});

test('white space in a label is collapsed', () => {
  expect(validateLabel('  Work\n mail ')).toBe('Work mail');
});

test.each([' plum kettle 48 ', ' ', 'x'.repeat(1000)])('password %# is unchanged', (password) => {
  expect(validatePassword(password)).toBe(password);
});

test.each([
  ['', 'Type or paste a password.'],
  ['x'.repeat(1001), 'up to 1,000 characters'],
])('invalid password %# is refused with its cause', (password, expectedMessage) => {
  expect(() => validatePassword(password)).toThrow(expectedMessage);
});

test.each([
  [' ', ['Work mail', 'Café (old)', 'Mum’s bank']],
  ['MAIL work ', ['Work mail']],
  ['cafe', ['Café (old)']],
  ['(', ['Café (old)']],
  ["mum's", ['Mum’s bank']],
  ['.*', []],
])('searching for %j finds %j', (query, expectedLabels) => {
  const entries = ['Work mail', 'Café (old)', 'Mum’s bank'].map((label) => ({ label }));
  expect(searchEntries(entries, query).map((entry) => entry.label)).toEqual(expectedLabels);
});

test('only identical passwords count as reused', async () => {
  const services = await createServicesWithVault(
    ['same', 'Same', 'same ', 'same'].map((password) => ({ label: 'Mail', password })),
  );
  const { entries } = (await openVault(services)).getState();
  const reusedFingerprints = findReusedFingerprints(entries);
  expect(entries.map((entry) => reusedFingerprints.has(entry.fingerprint))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
