import { getBrands } from '../lists/organizations.js';
import { parseWords } from '../lists/table.js';

// These are imitated so often that the rules ask for less evidence.
export const MOST_IMITATED_WORDS = new Set(
  parseWords(`
    airbnb amazon apple barclays binance chase citibank coinbase costco docusign dropbox ebay
    facebook fedex gmail google hsbc icloud instagram linkedin metamask microsoft natwest netflix
    paypal roblox royalmail santander spotify tiktok usps venmo verizon walmart whatsapp yahoo
    youtube
  `),
);

let brandWords;
let trieRoot;

/** Returns `{ word, isAmbiguous, brand }` for each host word of each brand, without hyphens. */
export function getBrandWords() {
  brandWords ??= getBrands().flatMap((brand) =>
    brand.hostWords.map(({ word, isAmbiguous }) => ({
      word: word.replace(/-/g, ''),
      isAmbiguous,
      brand,
    })),
  );
  return brandWords;
}

function createTrieNode() {
  return { children: new Map(), brandWord: null };
}

function buildTrie() {
  const root = createTrieNode();
  for (const brandWord of getBrandWords()) {
    let node = root;
    for (const character of brandWord.word) {
      if (!node.children.has(character)) node.children.set(character, createTrieNode());
      node = node.children.get(character);
    }
    node.brandWord ??= brandWord;
  }
  return root;
}

/**
 * Returns `{ brandWord, before, after }` for each brand word in lower-case `text`, with the text
 * on either side. Hyphens and underscores inside a word are skipped, so "pay-pal" matches.
 */
export function findBrandOccurrences(text) {
  trieRoot ??= buildTrie();
  const occurrences = [];
  for (let start = 0; start < text.length; start += 1) {
    let node = trieRoot.children.get(text[start]);
    for (let index = start + 1; node !== undefined && index < text.length; index += 1) {
      if (text[index] === '-' || text[index] === '_') continue;
      node = node.children.get(text[index]);
      if (node?.brandWord) {
        const { brandWord } = node;
        occurrences.push({ brandWord, before: text.slice(0, start), after: text.slice(index + 1) });
      }
    }
  }
  return occurrences;
}
