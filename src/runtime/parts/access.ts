import { createStore } from 'zustand/vanilla';

import type { Cancel } from '@/lib/clock';
import { cancelAll } from '@/lib/listeners';
import {
  adjusted,
  askAboutSwitches,
  createAttemptLog,
  createSelector,
  createAccessSession,
  createTrials,
  DEFAULT_METHOD,
  firstMethod,
  followDraft,
  methodOf,
  recallMethod,
  rememberMethod,
  tuningKeyOf,
  turnOn,
  type Adjustment,
  type MethodEdits,
  type PreviewVoice,
} from '@/services/access';
import type { LanguageTag } from '@/types/enums';
import { callWayOf, switchKeysSchema } from '@/types/records';

import type { Needs } from '../types';

function previewVoiceOf({ speech, i18n }: Needs<'i18n' | 'speech'>): PreviewVoice {
  return {
    cue: ({ text, lang, stretches }, options) =>
      speech.cue(text, lang ?? (i18n.language as LanguageTag), options, stretches),
    stopCue: speech.stopCue,
    tone: speech.tone,
    isSpeaking: () => speech.store.getState().sounding !== null,
    onSpeakingChange: (listener) =>
      speech.store.subscribe((now, before) => !now.sounding !== !before.sounding && listener()),
    // Someone who needs help may well go on pressing.
    stopSpeaking: () => speech.store.getState().sounding?.kind === 'call' || speech.stop(),
  };
}

export function startAccess(
  needs: Needs<
    | 'clock'
    | 'device'
    | 'dialogs'
    | 'fieldEntry'
    | 'i18n'
    | 'library'
    | 'local'
    | 'notices'
    | 'onClose'
    | 'onRetry'
    | 'reportStorageFailure'
    | 'space'
    | 'speech'
    | 'talk'
  >,
) {
  const { clock, device, dialogs, notices, fieldEntry, i18n, library, space } = needs;
  const { t } = i18n;
  const voice = previewVoiceOf(needs);
  const draft = followDraft(needs.talk.inFront, clock, t);
  needs.onClose(draft.close);
  const calling = createStore(() => false);
  const settingUp = createStore(() => false);
  let isRestingOrRecording = () => false;

  const { close, confirmed, ...trials } = createTrials({
    ...needs,
    isBusy: () =>
      voice.isSpeaking() ||
      draft.isBeingWritten() ||
      calling.getState() ||
      settingUp.getState() ||
      isRestingOrRecording() ||
      !device.foreground.get(),
    onWentBack: () => notices.problem(t('access.trial.wentBack')),
    onFailure: needs.reportStorageFailure,
  });
  needs.onClose(close);
  const { method } = trials;
  const methodNeeds = () => methodOf(method.getState().options).needs;
  const attempts = createAttemptLog({
    ...needs,
    settingsKey: () =>
      `${tuningKeyOf((confirmed.getState() ?? DEFAULT_METHOD).options)} ${library.settings('profile').keyboardType}`,
  });
  needs.onClose(
    cancelAll([
      attempts.close,
      draft.onEdit(attempts.edited),
      ...[confirmed, library.store].map((source) => source.subscribe(attempts.settingsChanged)),
    ]),
  );
  const selector = createSelector({
    clock,
    haptics: device.haptics,
    t,
    method,
    voice,
    call,
    observe: (event) => trials.trial.getState() || attempts.observe(event),
  });
  const session = createAccessSession(selector, device);
  isRestingOrRecording = () => selector.isResting() || selector.registry.reach().silent;

  /** Sounds the call. Someone who has a quick way to call is then offered their urgent phrases. */
  function call() {
    const { registry } = selector;
    // An open microphone is closed first, since a phone that is recording plays only faintly.
    if (registry.reach().silent) registry.controls().at(0)?.onSelect();
    void needs.speech.call();
    if (callWayOf(method.getState().options) === 'off') return;
    calling.setState(true);
    selector.wake();
  }

  /** A change from the scan's own bar. One that makes the scan harder to follow is a trial, so a spasm cannot keep it. */
  function adjust(change: Adjustment) {
    const { options } = method.getState();
    const changes = adjusted(options, change);
    if (trials.trial.getState() || settingUp.getState()) return;
    if (change === 'slower' || change === 'louder') trials.adopt(changes);
    else trials.propose({ options: { ...options, ...changes } }).catch(needs.reportStorageFailure);
  }

  /** With no database, or the empty one of another account, the user still needs their own method. */
  async function carryOver() {
    const remembered = await recallMethod(device.secrets);
    if (!remembered || library.store.getState().access.size > 0) return;
    if (space.durable) await trials.propose(remembered, { keepStamp: true });
    else trials.adopt(remembered.options, remembered.keys);
  }

  const ready = confirmed.getState() ? Promise.resolve() : carryOver().catch(needs.reportStorageFailure);
  confirmed.subscribe((kept) => {
    if (kept && space.durable) rememberMethod(device.secrets, kept).catch(needs.reportStorageFailure);
  });

  const keysLastTried = needs.local.define('switchKeysLastTried', switchKeysSchema.nullable(), null);
  trials.trial.subscribe((begun) => {
    if (!begun) return;
    void keysLastTried.set(method.getState().keys);
    if (selector.isResting()) selector.wake();
  });

  /** The name of the password field that is open, if any. It is said in place of what the field holds. */
  function secretCue() {
    const { request } = fieldEntry.store.getState();
    return request?.kind === 'password' ? [{ text: request.label }] : null;
  }

  function run(): Cancel {
    const offerOwnKeyboard = () => fieldEntry.setRequired(methodNeeds().ownKeyboard);
    offerOwnKeyboard();
    const stops = [
      session.run(),
      method.subscribe(offerOwnKeyboard),
      draft.onEdit((_, echo) => {
        if (method.getState().options.auditoryPreview && !secretCue()) selector.announce(...echo());
      }),
      notices.store.subscribe(({ latest }) => latest && selector.announce(latest)),
    ];
    return cancelAll(stops);
  }

  /** Lets someone who has only a switch set up scanning with it. `code` is the key that it sends. */
  async function startBySwitch(code: string) {
    const before = method.getState();
    settingUp.setState(true);
    method.setState(firstMethod(code));
    const wanted = await askAboutSwitches(
      { t, dialogs, input: device.input, usualPressMs: selector.usualPressMs },
      code,
    );
    method.setState(before);
    settingUp.setState(false);
    if (wanted) await trials.propose(wanted, { keepStamp: true }).catch(needs.reportStorageFailure);
  }

  function startByPointer() {
    const options = { ...method.getState().options, ...turnOn('pointer'), pointerSelect: 'dwell' as const };
    trials.propose({ options }, { keepStamp: true }).catch(needs.reportStorageFailure);
  }

  /** Resolves to whether to open something of the system's, where our switches do not reach. */
  async function mayOpenSystemUi() {
    // A browser opens nothing for a finger that is still down.
    if (device.platform === 'browser') await selector.touches.lifted();
    if (!methodNeeds().handsFree) return true;
    return dialogs.confirm({
      title: t('access.leaving.title'),
      body: t(methodNeeds().hover ? 'access.leaving.pointerBody' : 'access.leaving.body'),
      label: t('common.continue'),
    });
  }

  return {
    ...trials,
    ...session,
    /** Resolves once a method that is carried over from the keychain is in force. */
    ready,
    confirmed,
    voice,
    /** The one draft of Access and the screens under it. */
    edits: createStore<MethodEdits>(() => ({})),
    /** For Try again. The record remembers only the options. */
    keysLastTried,
    /** Whether the urgent phrases are on offer. */
    calling,
    /** Whether a newcomer is answering the questions about their switches, by a method that is not stored. */
    settingUp,
    call,
    adjust,
    attempts: attempts.read,
    run,
    startBySwitch,
    startByPointer,
    mayOpenSystemUi,
    readBack: () => selector.announce(...(secretCue() ?? [draft.reading()])),
    spellWord: () => selector.announce(...(secretCue() ?? draft.spelling())),
  };
}
