import pLimit from 'p-limit';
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
export function createBarEdits(library: Library) {
  const inTurn = pLimit(1);
  const current = () => switchedOn(living(library.store.getState().shortcut));

  return {
    /** Resolves to false if there was no room for it. One that is turned on goes last. */
    turn: (id: ShortcutType, enabled: boolean) =>
      inTurn(async () => {
        const others = current().filter((other) => other.id !== id);
        if (enabled && others.length >= MAX_SHORTCUTS) return false;
        await library.save([
          { kind: 'shortcut', id, fields: { enabled, order: ordersAfter(others)(0), deleted: false } },
        ]);
        return true;
      }),

    move: (moved: ShortcutType, step: 1 | -1) =>
      inTurn(async () => {
        const siblings = current();
        const index = siblings.findIndex(({ id }) => id === moved);
        if (index < 0) return;
        const places = placeAt(siblings, moved, index + step);
        await library.save(
          places.map(({ id, order }): RecordChange => ({ kind: 'shortcut', id, fields: { order } })),
        );
      }),
  };
}
