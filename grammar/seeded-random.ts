import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import type { Random } from '@/grammar/random';

const STEPS = 2 ** 32;

export function seededRandom(seed: number): Random {
  const source = xoroshiro128plus(seed);
  // Nearby seeds start with nearby numbers; a jump parts them.
  source.unsafeJump?.();
  return () => unsafeUniformIntDistribution(0, STEPS - 1, source) / STEPS;
}
