/** Gives a number from 0 up to, but not including, 1. `Math.random` is one. */
export type Random = () => number;

export function chance(random: Random, probability: number): boolean {
  return random() < probability;
}

export function pick<T>(random: Random, items: readonly T[]): T {
  return items[Math.floor(random() * items.length)];
}

export function pickWeighted<T>(random: Random, items: readonly T[], weightOf: (item: T) => number): T {
  const weights = items.map(weightOf);
  let remaining = random() * weights.reduce((sum, weight) => sum + weight, 0);
  return items.find((_, index) => (remaining -= weights[index]) < 0) ?? items[items.length - 1];
}

export function shuffled<T>(random: Random, items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}
