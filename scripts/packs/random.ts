/** The same order on every run, so that the same text builds the same pack. */
export function shuffled(items: Uint32Array): Uint32Array {
  const mixed = items.slice();
  let state = 20_270_107;
  for (let last = mixed.length - 1; last > 0; last--) {
    state = (state * 48_271) % 0x7fffffff;
    const other = state % (last + 1);
    [mixed[last], mixed[other]] = [mixed[other], mixed[last]];
  }
  return mixed;
}
