// Two texts share a template when the Jaccard similarity of their words is at least this.
const MIN_TEMPLATE_SIMILARITY = 0.5;

/** Returns the words of `text`, without the links and numbers that vary within a template. */
function getTemplateWords(text) {
  const fixedParts = text.split(/\s+/).filter((part) => !/\d|\w[./@]\w/.test(part));
  return new Set(
    fixedParts
      .join(' ')
      .toLowerCase()
      .match(/\p{L}+/gu),
  );
}

function computeSimilarity(firstWords, secondWords) {
  let sharedCount = 0;
  for (const word of firstWords) sharedCount += Number(secondWords.has(word));
  return sharedCount / (firstWords.size + secondWords.size - sharedCount);
}

/** Returns a key for each of `texts`. Texts joined by a chain of similar ones get the same key. */
export function assignTemplateKeys(texts) {
  const wordSets = texts.map(getTemplateWords);
  const keys = texts.map(() => null);
  texts.forEach((text, firstIndex) => {
    if (keys[firstIndex] !== null) return;
    keys[firstIndex] = text;
    const pendingIndexes = [firstIndex];
    while (pendingIndexes.length > 0) {
      const words = wordSets[pendingIndexes.pop()];
      wordSets.forEach((otherWords, index) => {
        if (
          keys[index] === null &&
          computeSimilarity(words, otherWords) >= MIN_TEMPLATE_SIMILARITY
        ) {
          keys[index] = text;
          pendingIndexes.push(index);
        }
      });
    }
  });
  return keys;
}
