// A Cyrillic or Greek look-alike inside a Latin word.
const MIXED_SCRIPT_WORD = /[a-z][аеіорсухАЕОРСΑΕΟαο]+[a-z]|(?:^|\s)[АВСЕНКМОРТΑΒΕΝΟΡΤ][a-z]{3}/;
// Mail and chat apps insert one now and then to wrap a long word or link.
const INVISIBLE_IN_WORD = /[a-z][\u200b-\u200d\u2060-\u2064\ufeff]+(?=[a-z])/gi;
const MIN_INVISIBLE_COUNT = 2;
// One or two can be booking references.
const MIN_RESPELLED_COUNT = 3;
const FILTERED_WORD =
  /^(?:account|bank|blocked|card|claim|click|confirm|locked|login|password|payment|prize|refund|suspended|verify|winner)$/;

function isRespelled({ text, word }) {
  return (
    /^[a-z]+$/.test(word) && /[a-z]\d[a-z]|[a-z]{4}I$/i.test(text) && text.toLowerCase() !== word
  );
}

export function matchDisguisedText({ text, prose, tokens, mentions }) {
  const isDisguised =
    MIXED_SCRIPT_WORD.test(prose) ||
    (text.match(INVISIBLE_IN_WORD) ?? []).length >= MIN_INVISIBLE_COUNT ||
    mentions.some(({ start, end }) => tokens.slice(start, end).some(isRespelled)) ||
    tokens.filter(isRespelled).length >= MIN_RESPELLED_COUNT ||
    tokens.some((token) => FILTERED_WORD.test(token.word) && isRespelled(token));
  return isDisguised ? { params: {} } : null;
}
