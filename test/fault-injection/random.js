import { createHash } from 'node:crypto';

/** Returns a generator whose results depend only on `seed`. */
function createRandom(seed) {
  let drawCount = 0;

  function getFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  return {
    getFraction,
    isHit: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  };
}

/** As `createRandom`, and also seeds `Math.random`, which the app's backoff uses for jitter. */
export function seedRandom(seed) {
  Math.random = createRandom(`jitter ${seed}`).getFraction;
  return createRandom(seed);
}
