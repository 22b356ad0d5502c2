import * as z from 'zod';

import { whatFits } from '@/lib/whatFits';
import type { LocalValues } from '@/services/localValues';
import { EMPTY_MESSAGE, messageSchema, messageWordsSchema, type Message } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';
import { languageTag } from '@/types/records/fields';

import type { Writer, WriterState } from './writer';

const heldSchema = z.object({ message: messageSchema, lang: languageTag });
export type HeldMessage = z.infer<typeof heldSchema>;

export const canHold = ({ message }: WriterState) => message.text.trim() !== '';

interface Options {
  switchTo(lang: LanguageTag): void;
  storable(message: Message): Message;
}

/** Messages set aside in mid-sentence, each with its caret, its keyboard's language and its Undo. */
export function createHeld(local: LocalValues, writer: Writer, { switchTo, storable }: Options) {
  const { set, ...store } = local.define('held', z.array(heldSchema), [], (damaged) =>
    whatFits(z.array(heldSchema.extend({ message: messageSchema.or(messageWordsSchema) })), damaged, []),
  );

  /** Whatever else waits, without a second copy of this text. */
  const besides = ({ message }: HeldMessage) =>
    store.getState().filter((other) => other.message.text !== message.text);

  return {
    /** The next to be resumed comes first. */
    store,

    hold() {
      const state = writer.store.getState();
      if (!canHold(state)) return;
      void set([{ message: storable(state.message), lang: state.lang }, ...besides(state)]);
      writer.open(EMPTY_MESSAGE);
    },

    /** An unsaid message in its way goes to the back of the queue, so resuming again reaches each in turn. */
    resume(held: HeldMessage) {
      if (!store.getState().includes(held)) return;
      const state = writer.store.getState();
      const unsaid = canHold(state) && !state.finished;
      const queue = unsaid
        ? [...besides(state), { message: storable(state.message), lang: state.lang }]
        : store.getState();
      switchTo(held.lang);
      writer.open(held.message);
      void set(queue.filter((other) => other !== held));
    },

    /** Drops these messages, and the Undo of the others, which could bring them back. */
    forget(wasDeleted: (text: string) => boolean) {
      const others = store.getState().filter(({ message }) => !wasDeleted(message.text));
      void set(others.map(({ message, lang }) => ({ message: { ...message, past: [] }, lang })));
    },
  };
}
