import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { whatFits } from '@/lib/whatFits';
import type { LocalValues } from '@/services/localValues';
import { EMPTY_MESSAGE, messageSchema, messageWordsSchema } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';
import { languageTag } from '@/types/records/fields';

import type { createDraft } from './draft';
import type { Writer, WriterState } from './writer';

const heldSchema = z.object({ message: messageSchema, lang: languageTag });
export interface HeldMessage extends z.infer<typeof heldSchema> {
  /** It was said while history was paused, so it waits in memory only. */
  unkept?: boolean;
}

export const canHold = ({ message }: WriterState) => message.text.trim() !== '';

export const isUnsaid = (state: WriterState) => canHold(state) && !state.finished;

const withoutUndo = (held: HeldMessage) => ({ ...held, message: { ...held.message, past: [] } });

interface Options {
  switchTo(lang: LanguageTag): void;
  draft: ReturnType<typeof createDraft>;
}

/** Messages set aside in mid-sentence, each with its caret, its keyboard's language and its Undo. */
export function createHeld(local: LocalValues, writer: Writer, { switchTo, draft }: Options) {
  const stored = local.define('held', z.array(heldSchema), [], (damaged) =>
    whatFits(z.array(heldSchema.extend({ message: messageSchema.or(messageWordsSchema) })), damaged, []),
  );

  const { setState, ...store } = createStore<HeldMessage[]>(stored.getState);

  function set(queue: HeldMessage[]) {
    void stored.set(queue.filter((held) => !held.unkept));
    setState(queue, true);
  }

  function setAside({ message, lang }: WriterState): HeldMessage {
    const held = { message: draft.storable(message), lang };
    return draft.isUnkept(message) ? { ...held, unkept: true } : held;
  }

  /** Whatever else waits, without a second copy of this text. */
  const besides = ({ message }: HeldMessage) =>
    store.getState().filter((other) => other.message.text !== message.text);

  return {
    /** The next to be resumed comes first. */
    store,

    hold() {
      const state = writer.store.getState();
      if (!canHold(state)) return;
      set([setAside(state), ...besides(state)]);
      writer.open(EMPTY_MESSAGE);
    },

    /** An unsaid message in its way goes to the back of the queue, so resuming again reaches each in turn. */
    resume(held: HeldMessage) {
      if (!store.getState().includes(held)) return;
      const state = writer.store.getState();
      const queue = isUnsaid(state) ? [...besides(state), setAside(state)] : store.getState();
      switchTo(held.lang);
      if (held.unkept) draft.doNotKeep(held.message);
      writer.open(held.message);
      set(queue.filter((other) => other !== held));
    },

    /** Drops these messages, and the Undo of the others, which could bring them back. */
    forget(wasDeleted: (text: string) => boolean) {
      const others = store.getState().filter(({ message }) => !wasDeleted(message.text));
      set(others.map(withoutUndo));
    },

    /** For a backup. Undo stays out of it, since it holds text that was cleared. */
    exportAll: () => stored.getState().map(withoutUndo),

    /** Adds those of a backup's messages that do not wait here already. */
    merge(saved: unknown) {
      const queue = store.getState();
      const isNew = (held: HeldMessage) => besides(held).length === queue.length;
      set([...queue, ...whatFits(z.array(heldSchema), saved, []).filter(isNew)]);
    },
  };
}
