import fc from 'fast-check';

const SEED = 20270111;

/** Asserts that `predicate` holds for values of `arbitraries`, with a fixed seed. */
export function assertProperty(arbitraries, predicate) {
  fc.assert(fc.property(...arbitraries, predicate), { seed: SEED, numRuns: 300 });
}

export function createDigitsArbitrary(length) {
  return fc.string({
    unit: fc.constantFrom(...'0123456789'),
    minLength: length,
    maxLength: length,
  });
}

export const instantArbitrary = fc.date({
  min: new Date('2000-01-01Z'),
  max: new Date('2060-01-01Z'),
  noInvalidDate: true,
});

export const dateArbitrary = instantArbitrary.map((instant) => instant.toISOString().slice(0, 10));
