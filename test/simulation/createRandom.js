import { createHash } from 'node:crypto';

/**
 * Returns random choices that depend only on `seed` and on the number of earlier choices. It hashes,
 * because the simulation uses consecutive seeds, which the demo data's linear generator correlates.
 */
export function createRandom(seed) {
  let drawCount = 0;

  function drawInteger(limit) {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() % limit;
  }

  const pickItem = (items) => (items.length > 0 ? items[drawInteger(items.length)] : undefined);

  return {
    drawInteger,
    pickItem,
    /** `weights` maps each name to an integer. */
    pickWeighted: (weights) =>
      pickItem(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name))),
  };
}
