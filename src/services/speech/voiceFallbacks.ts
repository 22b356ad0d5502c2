import type { i18n as I18n } from 'i18next';

import type { Signal, System } from '@/device/system/types';
import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag } from '@/types/enums';

import type { Sounding, Voice } from './types';
import type { Voices } from './voices';

interface Question {
  title: string;
  body: string;
}

export interface VoiceFallbackDeps {
  voices: Voices;
  online: Signal;
  platform: System['platform'];
  i18n: I18n;
  dialogs: {
    ask(question: Question): Promise<unknown>;
    confirm(question: Question & { label: string }): Promise<boolean>;
  };
  notices: { problem(text: string): void };
  reportStorageFailure(error: unknown): void;
}

/** Why a message is not being heard. */
export type Obstacle =
  | { kind: 'noVoice'; lang: LanguageTag }
  | { kind: 'offline'; lang: LanguageTag }
  | { kind: 'blocked'; lang: LanguageTag }
  | { kind: 'failed'; lang: LanguageTag; voice: Voice };

/** Tells the user what is in the way, and finds a voice to go on with if there is one. */
export function createVoiceFallbacks(deps: VoiceFallbackDeps) {
  const { voices, online, platform, i18n, dialogs, notices } = deps;
  /** Someone who talks by showing the screen is not made to answer a dialog for every message. */
  const advised = new Set<string>();
  const toldGone = new Set<LanguageTag>();
  const toldBorrowed = new Set<LanguageTag>();

  function describe({ kind, lang }: Obstacle) {
    if (kind === 'noVoice') return i18n.t('speech.noVoice', { language: LANGUAGES[lang].ownName });
    if (kind === 'blocked') return i18n.t('speech.needsPress');
    return i18n.t(kind === 'offline' ? 'speech.needsInternet' : 'speech.voiceFailed');
  }

  function mention(obstacle: Obstacle) {
    notices.problem(describe(obstacle));
    return null;
  }

  async function explain(obstacle: Obstacle, body: string) {
    await dialogs.ask({ title: describe(obstacle), body });
    return null;
  }

  const advice = () => i18n.t(`speech.advice.${platform}`);

  async function offerOffline(obstacle: Obstacle) {
    const voice = voices.bestOffline(obstacle.lang);
    if (!voice) return explain(obstacle, `${i18n.t('speech.noOfflineVoice')}\n\n${advice()}`);
    const body = i18n.t('speech.offlineOffer', { voice: voice.name });
    const label = i18n.t('speech.useOffline');
    return (await dialogs.confirm({ title: describe(obstacle), body, label })) ? voice : null;
  }

  async function offerOnline(obstacle: Obstacle) {
    const { lang } = obstacle;
    // Advice given offline had no online voice to offer.
    const occasion = `${lang} ${online.get()}`;
    if (advised.has(occasion)) return mention(obstacle);
    advised.add(occasion);
    if (online.get()) await voices.refreshOnline();
    const voice = online.get() ? voices.bestOnline(lang) : null;
    if (!voice || voice.source === 'device') return explain(obstacle, advice());
    const body = `${advice()}\n\n${i18n.t(`speech.sends.${voice.source}`)}`;
    if (!(await dialogs.confirm({ title: describe(obstacle), body, label: i18n.t('speech.useOnline') })))
      return null;
    voices.choose(lang, voice.id).catch(deps.reportStorageFailure);
    return voice;
  }

  async function replace(obstacle: Obstacle, failed?: Voice) {
    // A phone does not announce that a voice was removed. It only stays silent.
    await voices.refresh();
    const voice = voices.bestOffline(obstacle.lang, failed);
    if (!voice) return mention(obstacle);
    notices.problem(i18n.t('speech.voiceGone', { voice: voice.name }));
    return voice;
  }

  return {
    mention,
    async overcome(obstacle: Obstacle, { kind }: Sounding): Promise<Voice | null> {
      if (obstacle.kind === 'blocked' || kind === 'typed' || kind === 'sample') return mention(obstacle);
      const failed = obstacle.kind === 'failed' ? obstacle.voice : undefined;
      if (kind === 'call' || failed?.source === 'device') return replace(obstacle, failed);
      return obstacle.kind === 'noVoice' ? offerOnline(obstacle) : offerOffline(obstacle);
    },
    /** Says, once, that another language's voice says this one's words. */
    noteBorrowed(lang: LanguageTag, voice: Voice) {
      const names = { language: LANGUAGES[lang].ownName, voice: voice.name };
      if (!toldBorrowed.has(lang)) notices.problem(i18n.t('speech.borrowedVoice', names));
      toldBorrowed.add(lang);
    },
    /** Says, once, that another voice speaks in place of the chosen one. */
    noteStandIn(lang: LanguageTag, voice: Voice) {
      if (!voices.hasGone(lang)) return void toldGone.delete(lang);
      if (!toldGone.has(lang)) notices.problem(i18n.t('speech.voiceGone', { voice: voice.name }));
      toldGone.add(lang);
    },
  };
}
