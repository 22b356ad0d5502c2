import type { Cancel } from '@/lib/clock';
import { cancelAll } from '@/lib/listeners';
import {
  askAboutSwitches,
  createSelector,
  createSession,
  createTrials,
  firstMethod,
  followDraft,
  recallMethod,
  rememberMethod,
} from '@/services/access';

import { previewVoiceOf } from '../previewVoice';
import type { WithPhrases } from './phrases';

export function withAccess(base: WithPhrases) {
  const { clock, device, dialogs, notices, fieldEntry, i18n, library, space } = base;
  const { t } = i18n;
  const voice = previewVoiceOf(base);
  const draft = followDraft(base.talk.inFront, clock, t);
  base.onClose(draft.close);
  let isResting = () => false;

  const { close, confirmed, ...trials } = createTrials({
    ...base,
    isBusy: () => voice.isSpeaking() || draft.isBeingWritten() || isResting() || !device.foreground.get(),
    onWentBack: () => notices.problem(t('access.trial.wentBack')),
    onFailure: base.reportStorageFailure,
  });
  base.onClose(close);
  const { method } = trials;
  const selector = createSelector({ clock, haptics: device.haptics, t, method, voice });
  const session = createSession(selector, device);
  isResting = () => selector.scan.getState().resting;

  /** With no database, or the empty one of another account, the user still needs their own method. */
  async function carryOver() {
    const spare = await recallMethod(device.secrets);
    if (!spare || library.store.getState().access.size > 0) return;
    if (space.durable) await trials.propose(spare, { keepStamp: true });
    else trials.adopt(spare.options, spare.keys);
  }

  if (!confirmed.getState()) carryOver().catch(base.reportStorageFailure);
  confirmed.subscribe((kept) => {
    if (kept && space.durable) rememberMethod(device.secrets, kept).catch(base.reportStorageFailure);
  });

  /** The name of the password field that is open, if any. It is said in place of what the field holds. */
  function secretCue() {
    const { request } = fieldEntry.store.getState();
    return request?.kind === 'password' ? [{ text: request.label }] : null;
  }

  function run(): Cancel {
    const offerOwnKeyboard = () => fieldEntry.setRequired(method.getState().options.scanEnabled);
    offerOwnKeyboard();
    const stops = [
      session.run(),
      method.subscribe(offerOwnKeyboard),
      draft.onEdit((echo) => {
        if (method.getState().options.auditoryPreview && !secretCue()) selector.announce(...echo());
      }),
      notices.store.subscribe(({ latest }) => latest && selector.announce(latest)),
    ];
    return cancelAll(stops);
  }

  /** Lets someone who has only a switch set up scanning with it. `code` is the key that it sends. */
  async function startBySwitch(code: string) {
    const before = method.getState();
    method.setState(firstMethod(code));
    const wanted = await askAboutSwitches({ t, dialogs, input: device.input }, code);
    method.setState(before);
    if (wanted) await trials.propose(wanted, { keepStamp: true }).catch(base.reportStorageFailure);
  }

  /** Resolves to whether to open something of the system's, where our switches do not reach. */
  async function mayOpenSystemUi() {
    // A browser opens nothing for a finger that is still down.
    if (device.platform === 'browser') await selector.touches.lifted();
    if (!method.getState().options.scanEnabled) return true;
    return dialogs.confirm({
      title: t('access.leaving.title'),
      body: t('access.leaving.body'),
      label: t('common.continue'),
    });
  }

  return {
    ...base,
    access: {
      ...trials,
      ...session,
      voice,
      run,
      startBySwitch,
      mayOpenSystemUi,
      readBack: () => selector.announce(...(secretCue() ?? [draft.reading()])),
      spellWord: () => selector.announce(...(secretCue() ?? draft.spelling())),
    },
  };
}

export type WithAccess = ReturnType<typeof withAccess>;
