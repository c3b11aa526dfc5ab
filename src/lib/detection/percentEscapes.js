const PERCENT_ESCAPES = /(?:%[\da-f]{2})+/gi;

/** Decodes the percent escapes in `text`. A run that is not valid UTF-8 stays as written. */
export function decodePercentEscapes(text) {
  return text.replace(PERCENT_ESCAPES, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}
