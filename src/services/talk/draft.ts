import * as z from 'zod';

import type { LocalValues } from '@/services/localValues';
import { EMPTY_MESSAGE, messageSchema, messageWordsSchema, type Message } from '@/services/typing';

import type { Change } from './writer';

const draftSchema = z.object({
  message: messageSchema,
  finished: z.boolean(),
  /** What this draft has taught the predictor, so that repeating it teaches nothing more. */
  taught: z.string().nullable(),
});
type Draft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: Draft = { message: EMPTY_MESSAGE, finished: false, taught: null };

/** Keeps the Keyboard's message through a restart, apart from what was said while history was paused. */
export function createDraft(local: LocalValues) {
  const stored = local.define('draft', draftSchema, EMPTY_DRAFT, (damaged) => ({
    ...EMPTY_DRAFT,
    ...z.object({ message: messageWordsSchema }).safeParse(damaged).data,
  }));
  let draft = stored.getState();
  /** What was said under the pause, and each text that it has since been edited into. */
  const unkept = new Set<string>();

  /** Undo could lead back to such a text. */
  const storable = (message: Message): Message => (unkept.size > 0 ? { ...message, past: [] } : message);

  function update(changes?: Partial<Draft>) {
    draft = { ...draft, ...changes };
    const { message } = draft;
    void stored.set(unkept.has(message.text) ? EMPTY_DRAFT : { ...draft, message: storable(message) });
  }

  function doNotKeep({ text }: Message) {
    if (text !== '') unkept.add(text);
    update();
  }

  return {
    get: () => draft,
    update,
    storable,
    doNotKeep,
    followEdit: ({ before, after }: Change) => void (unkept.has(before.text) && doNotKeep(after)),
    isUnkept: ({ text }: Message) => unkept.has(text),
    hasUnkept: () => unkept.size > 0,
    /** Call once Undo is empty. Only the message on show can then still be one that is not to be kept. */
    forgetUnkept: () => unkept.forEach((text) => text !== draft.message.text && unkept.delete(text)),
  };
}
