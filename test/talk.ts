import { keysFor } from '@/services/talk';
import type { Arrangement } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import { startRuntime } from './runtime';

type Options = Parameters<typeof startRuntime>[0] & { langs?: LanguageTag[] };

/** The runtime with its packs loaded, and the Keyboard's message to hand. */
export async function startTalking({ langs = ['en'], ...surroundings }: Options = {}) {
  const runtime = await startRuntime(surroundings);
  await runtime.library.saveSettings('profile', { primaryLang: langs[0], secondaryLang: langs[1] ?? null });
  await runtime.prediction.use(langs);
  const { writer } = runtime.talk;
  const state = writer.store.getState;
  return {
    ...runtime,
    writer,
    text: () => state().message.text,
    chips: () => state().offers.map(({ face }) => face),
    said: () => runtime.device.sound.said.map(({ text }) => text),
    type: (letters: string) => [...letters].forEach((text) => writer.edit({ type: 'physical', text })),
    pick: (word: string) => writer.pick(state().offers.find(({ face }) => face === word)!),
    press(arrangement: Arrangement, ...faces: string[]) {
      for (const face of faces) {
        const keys = keysFor(state().lang, arrangement)[state().keys.layer].flat();
        writer.press(keys.find((key) => (key.face || key.id) === face)!);
      }
    },
    async speak() {
      void runtime.talk.speak();
      await runtime.clock.advance(2000);
    },
    timesLearned: async (word: string) =>
      (await runtime.prediction.listWords(state().lang)).find((learned) => learned.word === word)?.count ?? 0,
  };
}
