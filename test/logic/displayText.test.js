import { toDisplayText } from '@/utils/displayText';

test.each(['\u0000', '\u001B', '\u0085', '\u200F', '\u202E', '\u2066'])(
  'replaces %j',
  (character) => {
    expect(toDisplayText(`a${character}b`)).toBe('a\uFFFDb');
  },
);

test.each(['line one\r\nline\ttwo', 'שלום', '👩‍👩‍👧'])('keeps %j', (text) => {
  expect(toDisplayText(text)).toBe(text);
});
