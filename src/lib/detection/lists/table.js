// The lists are template strings, so loading a module allocates nothing per entry.
//
// Table syntax:
// - One row per line, with cells separated by "|". An indented line continues the row above.
// - Domains and host words are separated by whitespace, and the main domain comes first.
// - Message names are separated by commas.
// - A trailing "?" marks a host word or message name as ambiguous: an everyday word, a common name
//   or a short acronym that unrelated sites and texts use too.

const ROW_SEPARATOR = /\n(?! )/;

/** Returns the whitespace-separated words of `text`. */
export function parseWords(text) {
  return text.match(/\S+/g) ?? [];
}

/** Returns each row of `table` as an array of untrimmed cells. */
export function parseRows(table) {
  return table
    .trim()
    .split(ROW_SEPARATOR)
    .map((row) => row.split('|'));
}
