/** A seeded source of numbers from 0 up to 1, by a linear congruential generator. */
export function seededRandom(seed: number): () => number {
  const state = Int32Array.of(seed);
  return () => ((state[0] = Math.imul(state[0] ?? 0, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

export function pick<Item>(items: readonly Item[], random: () => number): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

export function shuffled<Item>(items: readonly Item[], random: () => number): Item[] {
  return items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}
