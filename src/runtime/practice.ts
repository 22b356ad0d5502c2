import { stringsToSay } from '@/i18n';
import { languageOfLocale } from '@/lib/locales';
import { createTutorial, watchTutorialEvents, type TutorialName } from '@/services/help';
import { emptyFolder } from '@/services/media';
import { blankPhrase } from '@/services/phrases';
import { SETTINGS_KINDS, UNSORTED_ID, type SyncedRecord } from '@/types/records';

import { createRuntime, unsavedSpace } from './createRuntime';
import type { Runtime } from './types';

const SPACE = 'practice';
const SUN = '1F31E';

/** The user's settings, and whatever else the tutorial needs, so that any of its steps can be skipped. */
async function startingRecords(own: Runtime, name: TutorialName): Promise<SyncedRecord[]> {
  const { device, i18n, languages, library } = own;
  const { active, other } = languages.store.getState();
  const likely = [other, ...device.locales().map(languageOfLocale), 'en', 'es'] as const;
  const secondaryLang = name === 'languages' ? likely.find((lang) => lang && lang !== active) : other;
  const records: SyncedRecord[] = [
    ...SETTINGS_KINDS.map((kind) => library.settings(kind)),
    ...library.store.getState().substitution.values(),
    { ...library.settings('profile'), primaryLang: active, secondaryLang: secondaryLang ?? null },
    { ...library.settings('typing'), clearAfterSpeaking: false },
  ];
  if (name !== 'recording') return records;
  const { t, lang } = await stringsToSay(i18n, active);
  const phrase = blankPhrase(device.crypto.uuid(), UNSORTED_ID, lang, t('phrases.starter.goodMorning'));
  return [...records, { ...phrase, symbol: SUN }];
}

/**
 * A runtime with its own draft, records, history, learned words and media, none of which is kept.
 * Speech and access stay the user's: there is one voice and one scan, and they must know of each other.
 */
async function createPracticeRuntime(own: Runtime, records: readonly SyncedRecord[]): Promise<Runtime> {
  const { api, clock, device, dialogs, fieldEntry, i18n, notices, symbols, speech, access } = own;
  const shell = { api, clock, device, dialogs, fieldEntry, i18n, notices, symbols };
  const runtime = await createRuntime(shell, unsavedSpace(SPACE), { speech, access, records });
  await runtime.keyboardType.set(own.keyboardType.getState());

  // The layout draws the large message, and the scan reads back the writer in front. Both ask the user's runtime.
  runtime.onClose(runtime.talk.large.subscribe(own.talk.showLarge));
  const talk = { ...runtime.talk, bringToFront: own.talk.bringToFront };
  // "Save as phrase" opens the real editor, for words that turn out to be worth keeping.
  return { ...runtime, talk, phrases: { ...runtime.phrases, offered: own.phrases.offered } };
}

/** Starts a tutorial. Closing its runtime leaves nothing of it but the tick in Help. */
export async function startPractice(own: Runtime, name: TutorialName) {
  const removeMedia = () => emptyFolder(own.device.media.folder(SPACE));

  const runtime = await createPracticeRuntime(own, await startingRecords(own, name));
  const tutorial = createTutorial(name);
  runtime.onClose(watchTutorialEvents(runtime, tutorial.notice));
  runtime.onClose(() => {
    removeMedia();
    // A take that is cut short by leaving arrives after this.
    runtime.media.onAdded(removeMedia);
  });

  const { tutorialsDone } = own.help;
  tutorial.store.subscribe(({ step, done }) => {
    if (step === null && done.includes(true))
      void tutorialsDone.set([...new Set([...tutorialsDone.getState(), name])]);
  });
  return { runtime, tutorial };
}

export type Practice = Awaited<ReturnType<typeof startPractice>>;
