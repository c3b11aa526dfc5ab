// A feature is a 32-bit FNV-1a hash. `group` is a small integer that keeps equal values from
// different sources, such as a word in the host and in the path, apart.
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function mixHash(hash, value) {
  return Math.imul(hash ^ value, FNV_PRIME);
}

// FNV's low bits mix poorly. The result has 30 bits, which engines store without allocating.
function finalizeHash(hash) {
  return (hash ^ (hash >>> 15)) & 0x3fffffff;
}

/** Returns the feature hash of `text` within `group`. */
export function hashText(group, text) {
  let hash = mixHash(FNV_OFFSET_BASIS, group);
  for (let index = 0; index < text.length; index += 1) {
    hash = mixHash(hash, text.charCodeAt(index));
  }
  return finalizeHash(hash);
}

/** Returns the feature hash of the integer `value` within `group`. */
export function hashInteger(group, value) {
  return finalizeHash(mixHash(mixHash(FNV_OFFSET_BASIS, group), value));
}

/** Appends to `features` the hash of each substring of `text` of `minLength` to `maxLength`. */
export function addCharacterNgrams(features, group, text, minLength, maxLength) {
  const groupHash = mixHash(FNV_OFFSET_BASIS, group);
  for (let start = 0; start + minLength <= text.length; start += 1) {
    const end = Math.min(start + maxLength, text.length);
    let hash = groupHash;
    for (let index = start; index < end; index += 1) {
      hash = mixHash(hash, text.charCodeAt(index));
      if (index - start + 1 >= minLength) features.push(finalizeHash(hash));
    }
  }
}
