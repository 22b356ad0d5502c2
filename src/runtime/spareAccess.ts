import { createStore } from 'zustand/vanilla';

import { unsavedDatabase } from '@/db/database';
import { createSelector, createSession, DEFAULT_METHOD, firstMethod, recallMethod } from '@/services/access';

import { withLanguages } from './parts/languages';
import { withMedia } from './parts/media';
import { withSpeech } from './parts/speech';
import { withStorage } from './parts/storage';
import { previewVoiceOf } from './previewVoice';
import type { Shell } from './shell';

/** Access for the screens that show when the database will not open, from the spare copy of the method. */
export async function createSpareAccess(shell: Shell) {
  const { clock, device, i18n } = shell;
  const nowhere = { name: 'unsaved', db: unsavedDatabase(), durable: false, switchTo: async () => undefined };
  const base = await withStorage(shell, nowhere).then(withLanguages).then(withMedia).then(withSpeech);
  const spare = await recallMethod(device.secrets);
  const method = createStore(() => spare ?? DEFAULT_METHOD);
  const voice = previewVoiceOf(base);
  return {
    ...createSession(createSelector({ clock, haptics: device.haptics, t: i18n.t, method, voice }), device),
    startBySwitch: (code: string) => method.setState(firstMethod(code)),
    close: base.close,
  };
}

export type SpareAccess = Awaited<ReturnType<typeof createSpareAccess>>;
