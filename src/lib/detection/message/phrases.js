const GAP = ' ... ';
const MAX_GAP_WORD_COUNT = 5;
const GAP_PATTERN = `(?: [^ .]+){0,${MAX_GAP_WORD_COUNT}}? `;
const NEGATION_WINDOW_LENGTH = 120;

// "Never share" and "we will not ask you to share" negate a phrase. "If you do not pay" does not.
const NEGATION =
  /(?:(?<! if you (?:do|have)| if) (?:not|never|no need|nobody will)(?: to| ever| be| been)?| (?:never|not|no one will|nobody will)(?: ever)? (?:ask|call|text|phone|request|require|contact|send)s?(?: [^ .]+)*| (?:beware|scammers|fraudsters|if (?:anyone|someone) (?:asks|calls|tells))(?: [^ .]+)*)$/;

/**
 * Compiles `list`, which has one phrase on each line; an indented line continues the one above.
 * A phrase is a regular expression over the words of tokenize. " ... " stands for up to five
 * other words of the same sentence, and must not be inside brackets.
 */
export function compilePhrases(list) {
  const alternatives = list
    .trim()
    .replace(/\n +/g, '')
    .replace(/\((?!\?)/g, '(?:')
    .split('\n')
    .map((phrase) => `(${phrase.split(GAP).join(`)${GAP_PATTERN}(`)})`);
  return new RegExp(` (?:${alternatives.join('|')})(?= )`, 'g');
}

/** Only the list's own words are quoted, so evidence cannot contain a code or a password. */
function formatEvidence(match) {
  return match
    .slice(1)
    .filter((part) => part !== undefined)
    .join(' … ')
    .replace(/ \./g, '')
    .replace(/(?:[A-Z]+|…)(?: (?:[A-Z]+|…))*/g, '…');
}

/** Returns the first of `phrases` that `words` contains and does not negate, or null. */
export function findPhrase(words, phrases) {
  phrases.lastIndex = 0;
  for (let match = phrases.exec(words); match; match = phrases.exec(words)) {
    const windowStart = Math.max(0, match.index - NEGATION_WINDOW_LENGTH);
    if (!NEGATION.test(words.slice(windowStart, match.index))) return formatEvidence(match);
  }
  return null;
}
