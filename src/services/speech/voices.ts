import * as z from 'zod';

import { LANGUAGES } from '@/lib/languages';
import type { Library, SaveOptions } from '@/services/library';
import type { LanguageTag } from '@/types/enums';
import { languageTag } from '@/types/records/fields';

import { isPersonalVoice } from './ranking';
import type { Voice } from './types';
import { createVoiceList, isServerId, type VoiceListDeps } from './voiceList';

/** Which voice speaks each language on this device. */
export function createVoices({ library, ...deps }: VoiceListDeps & { library: Library }) {
  const list = createVoiceList(deps);
  const choices = deps.local.define('chosenVoices', z.partialRecord(languageTag, z.string()), {});
  const find = (wanted: (voice: Voice) => boolean) => list.store.getState().voices.find(wanted) ?? null;

  /** Release 1.0.0 stored an Android voice's id without its engine. */
  const byId = (id: string | null | undefined) =>
    id ? (find((voice) => voice.id === id) ?? find((voice) => voice.id.endsWith(`/${id}`))) : null;

  function profileField(lang: LanguageTag) {
    const { primaryLang, secondaryLang } = library.settings('profile');
    if (lang === primaryLang) return 'primaryVoiceId';
    return lang === secondaryLang ? 'secondaryVoiceId' : null;
  }

  /** What was chosen on another device counts where this one has the same voice. */
  function syncedChoice(lang: LanguageTag) {
    const field = profileField(lang);
    const voice = byId(field && library.settings('profile')[field]);
    return voice?.lang === lang ? voice : null;
  }

  const ownChoice = (lang: LanguageTag) => byId(choices.getState()[lang]);

  const bestOffline = (lang: LanguageTag, except?: Voice) =>
    find((voice) => voice.lang === lang && voice.source === 'device' && voice.id !== except?.id);

  /** Only a choice can give a voice that sends the text away. */
  const voiceFor = (lang: LanguageTag) =>
    (lang in choices.getState() ? ownChoice(lang) : syncedChoice(lang)) ?? bestOffline(lang);

  /** For words whose language has no voice: one that reads their script, from the same message if it can be. */
  function borrowFor(lang: LanguageTag, inMessage: readonly Voice[]) {
    const canRead = (voice: Voice) =>
      voice.lang !== null && LANGUAGES[voice.lang].script === LANGUAGES[lang].script;
    return inMessage.find(canRead) ?? find((voice) => voice.source === 'device' && canRead(voice));
  }

  /** Cues spell out what the user has not yet decided to say, so they never leave the device. */
  function cueVoiceFor(lang: LanguageTag, previewVoiceId: string | null) {
    const preview = byId(previewVoiceId);
    const own = [preview?.lang === lang ? preview : null, voiceFor(lang), bestOffline(lang)];
    // A foreign accent is better than silence to someone who has only the cues to go by.
    const foreign = [
      preview,
      voiceFor(library.settings('profile').primaryLang),
      ...list.store.getState().voices,
    ];
    return [...own, ...foreign].find((voice) => voice?.source === 'device') ?? null;
  }

  const { primaryVoiceId, secondaryVoiceId } = library.settings('profile');
  if ([primaryVoiceId, secondaryVoiceId].some(isServerId)) void list.refreshOnline();

  return {
    ...list,
    choices,
    byId,
    voiceFor,
    borrowFor,
    cueVoiceFor,
    bestOffline,
    bestOnline: (lang: LanguageTag) => find((voice) => voice.lang === lang && voice.source !== 'device'),
    /** The choice is kept all the same, in case the voice comes back. */
    hasGone: (lang: LanguageTag) => lang in choices.getState() && ownChoice(lang) === null,
    /** Asks the system for the user's Personal Voices, and gives those that it then lists. */
    async requestPersonal() {
      await deps.sound.requestPersonalVoice?.();
      await list.refresh();
      return list.store.getState().voices.filter(isPersonalVoice);
    },
    async choose(lang: LanguageTag, voiceId: string, options?: SaveOptions) {
      const field = profileField(lang);
      await Promise.all([
        choices.set({ ...choices.getState(), [lang]: voiceId }),
        field && library.saveSettings('profile', { [field]: voiceId }, options),
      ]);
    },
  };
}

export type Voices = ReturnType<typeof createVoices>;
