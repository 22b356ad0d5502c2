import { createStore } from 'zustand/vanilla';

import type { Sound } from '@/device/sound/types';
import { waitAtMost, type Clock } from '@/lib/clock';
import { cancelAll, nextState } from '@/lib/listeners';
import { isCantonese, languageOfLocale } from '@/lib/locales';
import type { LocalValues } from '@/services/localValues';
import { voicesReplySchema, type OnlineVoice } from '@/types/api/engines';

import { rankVoices } from './ranking';
import type { OnlineEngine, Voice } from './types';

export interface VoiceListDeps {
  clock: Clock;
  sound: Sound;
  server: OnlineEngine;
  local: LocalValues;
  locales(): string[];
}

interface VoiceListState {
  /** Best first. */
  voices: readonly Voice[];
  /** False while an empty list may only mean that the engine is still starting. */
  listed: boolean;
}

/** How long the engine or the server gets to list its voices before we go on without them. */
const LISTING_MS = 3000;
/** Android can answer with no voices while its engine starts, and never says when it is ready. */
const RETRIES_MS = [500, 1000, 1500, 2200, 2900, 5000, 10_000];

const SERVER_PREFIX = 'server:';
export const isServerId = (id: string | null) => id?.startsWith(SERVER_PREFIX) ?? false;
export const serverIdOf = (voice: Voice) => voice.id.slice(SERVER_PREFIX.length);

const fromServer = ({ id, lang, ...voice }: OnlineVoice): Voice => ({
  ...voice,
  id: SERVER_PREFIX + id,
  locale: lang,
  lang: isCantonese(lang) ? null : languageOfLocale(lang),
  source: 'server',
});

/** The voices of the device and of the server, as they come and go. */
export function createVoiceList({ clock, sound, server, local, locales }: VoiceListDeps) {
  // Kept, so that a chosen online voice is still known when there is no connection.
  const online = local.define('onlineVoices', voicesReplySchema.shape.voices, []);
  let installed: Voice[] = [];
  const all = () => [...installed, ...online.getState().map(fromServer)];
  const store = createStore<VoiceListState>(() => ({ voices: all(), listed: false }));

  /** A listing that fails or hangs leaves the voices as they were. A late answer still counts. */
  const briefly = (listing: () => Promise<void>) => () =>
    waitAtMost(
      clock,
      LISTING_MS,
      listing().catch(() => undefined),
    );

  const refresh = briefly(async () => {
    installed = rankVoices(await sound.listVoices(), locales());
    store.setState(({ listed }) => ({ voices: all(), listed: listed || installed.length > 0 }));
  });

  const refreshOnline = briefly(async () => {
    void online.set(await server.voices());
    store.setState({ voices: all() });
  });

  const listed = nextState(store, (state) => state.listed);
  const cleanUps = [
    sound.onVoicesChanged(refresh),
    clock.after(LISTING_MS, () => store.getState().listed || store.setState({ listed: true })),
    ...RETRIES_MS.map((ms) => clock.after(ms, () => installed.length === 0 && refresh())),
  ];
  void refresh();

  return { store, listed, refresh, refreshOnline, close: cancelAll(cleanUps) };
}
