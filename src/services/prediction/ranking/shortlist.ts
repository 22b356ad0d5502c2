export interface Shortlist<Item> {
  /** Best first. */
  entries: { item: Item; score: number; weight: number }[];
  /** The score to beat. Callers compare with it before `add`, which keeps their loops cheap. */
  bar: number;
  add(item: Item, score: number, weight: number): void;
}

/** Keeps the few best of many items, each once, and none that scores `floor` or less. */
export function createShortlist<Item>(limit: number, floor = 0): Shortlist<Item> {
  const seen = new Set<Item>();
  const list: Shortlist<Item> = {
    entries: [],
    bar: floor,
    add(item, unweighted, weight) {
      const { entries } = list;
      const score = unweighted * weight;
      if (score <= list.bar || seen.has(item)) return;
      seen.add(item);
      let place = entries.length;
      while (place > 0 && entries[place - 1].score < score) place--;
      entries.splice(place, 0, { item, score, weight });
      if (entries.length > limit) entries.pop();
      if (entries.length === limit) list.bar = entries[limit - 1].score;
    },
  };
  return list;
}
