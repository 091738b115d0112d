import { found } from '../../server/src/db/sql';

export interface Chance {
  between(min: number, max: number): number;
  happens(probability: number): boolean;
  pick<T>(options: readonly T[]): T;
}

/** The same seed gives the same history. This is Park and Miller's generator. */
export function seededChance(seed: number): Chance {
  const MODULUS = 2 ** 31 - 1;
  let state = seed;
  const next = (): number => (state = (state * 48271) % MODULUS) / MODULUS;
  return {
    between: (min, max) => min + next() * (max - min),
    happens: (probability) => next() < probability,
    pick: (options) => found(options[Math.floor(next() * options.length)]),
  };
}
