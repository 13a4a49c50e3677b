export type Random = ReturnType<typeof createRandom>;

/** A seeded linear congruential generator, so that one seed always gives one population. */
export function createRandom(seed: number) {
  let state = seed;

  function nextFloat(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }

  /** A `skew` above 1 favours the start of the list. */
  function pickItem<Item>(items: readonly Item[], skew = 1): Item {
    const item = items[Math.floor(nextFloat() ** skew * items.length)];
    if (item === undefined) throw new Error('pickItem requires a non-empty items array.');
    return item;
  }

  return { nextFloat, pickItem };
}
