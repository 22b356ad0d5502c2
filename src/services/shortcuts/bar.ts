import { living, type Library, type RecordChange } from '@/services/library';
import { byOrder, ordersAfter, placeAt } from '@/services/phrases/order';
import { MAX_SHORTCUTS, type Shortcut, type ShortcutType } from '@/types/records';

/** In order. Two devices that each filled their bar can leave more of them than the bar shows. */
export const switchedOn = (shortcuts: readonly Shortcut[]) =>
  shortcuts.filter(({ enabled }) => enabled).sort(byOrder);

export const barOf = (shortcuts: readonly Shortcut[]): ShortcutType[] =>
  switchedOn(shortcuts)
    .slice(0, MAX_SHORTCUTS)
    .map(({ id }) => id);

/** Each edit waits for the one before it, so quick presses add up and cannot overfill the bar. */
export const createBarEdits = (library: Library) => ({
  /** Resolves to false if there was no room for it. One that is turned on goes last. */
  async turn(id: ShortcutType, enabled: boolean) {
    let fits = true;
    await library.save(({ shortcut }) => {
      const others = switchedOn(living(shortcut)).filter((other) => other.id !== id);
      fits = !enabled || others.length < MAX_SHORTCUTS;
      const fields = { enabled, order: ordersAfter(others)(0), deleted: false };
      return fits ? [{ kind: 'shortcut', id, fields }] : [];
    });
    return fits;
  },

  move: (moved: ShortcutType, step: 1 | -1) =>
    library.save(({ shortcut }) => {
      const siblings = switchedOn(living(shortcut));
      const index = siblings.findIndex(({ id }) => id === moved);
      const places = index < 0 ? [] : placeAt(siblings, moved, index + step);
      return places.map(({ id, order }): RecordChange => ({ kind: 'shortcut', id, fields: { order } }));
    }),
});
