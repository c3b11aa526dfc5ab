/** Returns a Park-Miller generator of numbers in [0, 1). `seed` is a positive integer. */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

export function pickItem(items, random) {
  return items[Math.floor(random() * items.length)];
}

export function shuffleInPlace(items, random) {
  for (let index = items.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(random() * (index + 1));
    [items[index], items[otherIndex]] = [items[otherIndex], items[index]];
  }
}
