const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Park–Miller generator, so that the demo data is the same on every machine. */
export function createRandom(seed) {
  let state = seed;
  const nextFraction = () => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  const nextInteger = (minimum, maximum) =>
    minimum + Math.floor(nextFraction() * (maximum - minimum + 1));
  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
  };
}
