import type { StoreApi } from 'zustand/vanilla';

import type { Cancel } from '@/lib/clock';
import { cancelAll } from '@/lib/listeners';
import type { Speech } from '@/services/speech';
import type { HeldMessage, Talk } from '@/services/talk';
import type { Change } from '@/services/talk/writer';
import type { LanguageTag } from '@/types/enums';

import type { TutorialEvent } from './tutorials';

interface Watched {
  talk: Talk;
  speech: Speech;
  languages: { store: Pick<StoreApi<{ active: LanguageTag }>, 'subscribe'> };
}

function eventOf({ edit, before, after }: Change): TutorialEvent | null {
  if (edit.type === 'undo') return 'undid';
  if (edit.type === 'chip') return 'picked';
  if (after.text.length > before.text.length) return 'typed';
  return after.text === '' && before.text !== '' ? 'cleared' : null;
}

/** Follows what the user does with these services, by whatever keyboard or access method. */
export function watchTutorialEvents(
  { talk, speech, languages }: Watched,
  notice: (event: TutorialEvent) => void,
): Cancel {
  const stops = [
    talk.writer.onChange((change) => {
      const event = eventOf(change);
      if (event) notice(event);
    }),
    speech.store.subscribe(({ sounding }) => sounding?.kind === 'message' && notice('spoke')),
    // With no voice for the language nothing sounds, yet the user has done their part.
    talk.writer.store.subscribe((now, before) => now.finished && !before.finished && notice('spoke')),
    talk.held.store.subscribe((now, before) => {
      const isOpen = ({ message }: HeldMessage) => message === talk.writer.store.getState().message;
      notice(before.some(isOpen) && !now.some(isOpen) ? 'resumed' : 'held');
    }),
    languages.store.subscribe((now, before) => now.active !== before.active && notice('toggled')),
  ];
  return cancelAll(stops);
}
