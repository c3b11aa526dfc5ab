const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

function foldText(text) {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').replace(/[‘’]/g, "'").toLowerCase();
}

/** Returns the entries whose label holds every word of `query`, ignoring case and accents. */
export function searchEntries(entries, query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;

  return entries.filter((entry) => {
    const label = foldText(entry.label);
    return words.every((word) => label.includes(word));
  });
}

/** Returns the set of fingerprints that more than one entry has. */
export function findReusedFingerprints(entries) {
  const seenFingerprints = new Set();
  const reusedFingerprints = new Set();
  for (const { fingerprint } of entries) {
    if (seenFingerprints.has(fingerprint)) reusedFingerprints.add(fingerprint);
    seenFingerprints.add(fingerprint);
  }
  return reusedFingerprints;
}
