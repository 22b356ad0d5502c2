import type { Library } from '@/services/library';

/** The categories that led to the open one. It outlasts a visit to another tab. */
export function createTrail({ library }: { library: Library }) {
  let ids: readonly string[] = [];
  const firstShown = new Map<string, string>();
  const categoryOf = (id: string) => library.store.getState().category.get(id);

  function set(next: readonly string[]) {
    ids = next;
    for (const id of firstShown.keys()) if (!ids.includes(id)) firstShown.delete(id);
  }

  /** The way to a category, itself included. One that was reached by its address has no other. */
  const wayTo = (id: string) => (ids.includes(id) ? ids.slice(0, ids.indexOf(id) + 1) : [id]);

  return {
    /** The open category, or null for the board. */
    current: () => ids.at(-1) ?? null,
    /** Going round a loop leads back along the trail, so the way out never grows. */
    follow: (id: string) => set(ids.includes(id) ? wayTo(id) : [...ids, id]),
    /** Call with the category on show, or with null for the board. */
    showing: (id: string | null) => set(id === null ? [] : wayTo(id)),
    /** Where Back leads from a category, past any that has been deleted. Null is the board. */
    before: (id: string) =>
      wayTo(id).findLast((earlier) => earlier !== id && !categoryOf(earlier)?.deleted) ?? null,
    /** A sentence is built in a category that adds to the message, and in every one opened from it. */
    buildsSentence: (id: string) => wayTo(id).some((step) => categoryOf(step)?.addsToMessage),
    /** The id of the first tile on the page that each category on the trail was left at. */
    firstShown,
  };
}

export type Trail = ReturnType<typeof createTrail>;
