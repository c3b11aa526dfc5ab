// The organisation tables are template strings, so loading them allocates nothing per entry.
// They are model-written: no entry has been checked against a domain registry.
//
// Table syntax:
// - One row per line, with cells separated by " | ". A line indented by two spaces continues a row.
// - Domains and host words are separated by one space, and the main domain comes first.
// - A row's domains include those of subsidiaries and of licensees that trade under its name.
// - Message names are separated by commas, and written in the Latin script.
// - A trailing "?" marks a host word or message name as ambiguous: an everyday word, a common name
//   or a short acronym that unrelated sites and texts use too.

/** Returns the whitespace-separated words of `text`. */
export function parseWords(text) {
  return text.match(/\S+/g) ?? [];
}

/** Returns the comma-separated phrases of `text`. */
export function parsePhrases(text) {
  return text
    .split(',')
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase !== '');
}

/** Returns each row of `table` as one line, with its continuation lines joined. */
export function parseRows(table) {
  return table.trim().replaceAll('\n  ', ' ').split('\n');
}

/** Returns the trimmed cells of `row`. */
export function parseCells(row) {
  return row.split('|').map((cell) => cell.trim());
}

/** Returns the domains in the last cell of `row`, without parsing the other cells. */
export function parseDomains(row) {
  return row.slice(row.lastIndexOf('| ') + '| '.length).split(' ');
}
