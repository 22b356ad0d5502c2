export const RANDOM_RANGE = 0x7fffffff;

export function seededIntegers(): () => number {
  let state = 20_270_107;
  return () => (state = (state * 48_271) % RANDOM_RANGE);
}

/** The same order on every run, so that the same text builds the same pack. */
export function shuffled(items: Uint32Array): Uint32Array {
  const mixed = items.slice();
  const next = seededIntegers();
  for (let last = mixed.length - 1; last > 0; last--) {
    const other = next() % (last + 1);
    [mixed[last], mixed[other]] = [mixed[other], mixed[last]];
  }
  return mixed;
}
