const GAP = / \.\.\. /g;
const MAX_GAP_WORD_COUNT = 5;
const GAP_PATTERN = `((?: [^ .]+){0,${MAX_GAP_WORD_COUNT}}?) `;
const NEGATION_WINDOW_LENGTH = 120;

// "Never share" and "we will not ask you to share" negate a phrase. "If you do not pay" does not.
const NEGATION =
  /(?:(?<! if you (?:do|have)| if) (?:no|not|never|no need|nobody will)(?: to| ever| be| been)?| (?:never|not|no one will|nobody will)(?: ever)? (?:ask|call|text|phone|request|require|contact|send)s?(?: [^ .]+)*| (?:beware|scammers|fraudsters|(?:links?|calls?|anyone) asking|if (?:anyone|someone) (?:asks|calls|tells))(?: [^ .]+)*)$/;

/**
 * Compiles `list`, which has one phrase on each line.
 * A phrase is a regular expression over the words of tokenize. " ... " stands for up to five
 * other words of the same sentence.
 */
export function compilePhrases(list) {
  const source = list
    .trim()
    .replace(/\n/g, '|')
    .replace(/\((?!\?)/g, '(?:')
    .replace(GAP, GAP_PATTERN);
  return new RegExp(` (?:${source})(?= )`, 'g');
}

/** Gaps and placeholders become "…", so evidence cannot contain a code or a password. */
function formatEvidence([matchedText, ...gaps]) {
  return gaps
    .filter(Boolean)
    .reduce((text, gap) => text.replace(`${gap} `, ' … '), matchedText)
    .replace(/ \./g, '')
    .replace(/(?: (?:[A-Z]+|…))+/g, ' …')
    .replace(/ i /g, ' I ')
    .replace(/ can not/g, ' cannot')
    .trim();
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
