import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Cancel, Clock } from '@/lib/clock';
import type { Library, SaveOptions } from '@/services/library';
import type { LocalValues } from '@/services/localValues';
import type { KeyboardType } from '@/types/enums';
import {
  accessOptionsSchema,
  accessSchema,
  scanProblemOf,
  switchKeysSchema,
  type AccessOptions,
  type AccessSettings,
} from '@/types/records';

import { methodOf, trialLengthMs } from '../methods';
import { sharesAKey } from '../scanning/bindings';
import type { AccessMethod } from '../types';
import { DEFAULT_METHOD } from './presets';

interface Dependencies {
  clock: Clock;
  library: Library;
  local: LocalValues;
  /** Whether a question now would interrupt the user, or go unseen. */
  isBusy(): boolean;
  onWentBack(): void;
  onFailure(error: unknown): void;
  onRetry(retry: () => void): unknown;
}

export const methodSchema = z.object({ options: accessOptionsSchema, keys: switchKeysSchema });

export interface Trial {
  endsAt: number;
  /** A keyboard that is being tried, in place of a change of method. */
  keyboardType?: KeyboardType;
}

const ASK_AGAIN_MS = 1000;

/** In `wentBackTo`: a device has gone back to its own options, and left the account's as they were. */
const OWN_OPTIONS = 'own';

/** Whether a device has turned down `wentBackFrom` since the options were last applied. */
export const wentBack = (record: AccessSettings) => record.wentBackTo !== null;

/** Going back, a device on release 1.0.0 writes its own options over the account's. That is no proposal. */
const isRetreat = (record: AccessSettings) => wentBack(record) && record.wentBackTo !== OWN_OPTIONS;

type Changes = Partial<AccessOptions>;
const changesSchema = z.record(z.string(), z.unknown()) as z.ZodType<Changes>;

const where = (options: Changes, wanted: (name: keyof Changes) => boolean): Changes =>
  Object.fromEntries(Object.entries(options).filter(([name]) => wanted(name as keyof Changes)));
const notIn = (other: Changes, options: Changes) => where(options, (name) => options[name] !== other[name]);
const isEmpty = (changes: object) => Object.keys(changes).length === 0;

/** The part of a method that could shut its user out. */
const risksOf = (method: AccessMethod) => ({
  ...methodOf(method.options).risks(method),
  previewVoiceId: null,
});

/**
 * Keeps the method in force. Whoever changes the access record, the change is only on trial until
 * the user confirms it. This device writes an option only once it has been confirmed here, so its
 * trials never change what another device has confirmed.
 */
export function createTrials(deps: Dependencies) {
  const { clock, library, local, isBusy, onWentBack, onFailure, onRetry } = deps;
  const confirmed = local.define('confirmedAccess', methodSchema.nullable(), null);
  const unfinished = local.define('accessOnTrial', z.boolean(), false);
  /** Changes made here, which the record will have if they are kept. */
  const proposed = local.define('proposedAccess', changesSchema, {});
  /** Options of the record that this device does without, for as long as the record has them. */
  const declined = local.define(
    'declinedAccess',
    z.object({ options: changesSchema, untilAskedAgain: z.boolean() }),
    { options: {}, untilAskedAgain: false },
  );
  const lastGood = () => confirmed.getState() ?? DEFAULT_METHOD;
  const method = createStore(lastGood);
  const trial = createStore<Trial | null>(() => null);
  const changeWaiting = createStore(() => false);
  let cancelDeadline: Cancel | undefined;
  let cancelWait: Cancel | undefined;
  /** Until this device's own changes are stored, the record's older values must not pass for new ones. */
  let unwritten: Partial<AccessSettings> = {};
  let howToSave: SaveOptions | undefined;
  let backedUp: AccessOptions | undefined;

  const record = () => ({ ...library.settings('access'), ...unwritten });
  const recorded = () => accessOptionsSchema.parse(record());
  const unconfirmed = () => notIn(lastGood().options, recorded());
  const offered = () => notIn(declined.getState().options, unconfirmed());

  function wantedOptions(): AccessOptions {
    const own = { ...(backedUp ?? lastGood().options), ...proposed.getState() };
    const options = { ...own, ...offered(), ...proposed.getState() };
    if (!scanProblemOf(options)) return options;
    // The changes work only along with the options that they were made beside.
    return isEmpty(proposed.getState()) ? recorded() : own;
  }

  async function write(fields: Partial<AccessSettings>, how?: SaveOptions) {
    const writing = (unwritten = { ...unwritten, ...fields });
    await library.saveSettings('access', writing, how);
    if (unwritten === writing) unwritten = {};
    consider();
  }

  function settle(on: AccessMethod) {
    cancelDeadline?.();
    howToSave = backedUp = undefined;
    trial.setState(null, true);
    method.setState(on);
    void confirmed.set(on);
    void proposed.set({});
    void unfinished.set(false);
  }

  function confirm(on: AccessMethod, made: Changes, how?: SaveOptions) {
    settle(on);
    if (isEmpty(made)) return;
    const changes = scanProblemOf({ ...recorded(), ...made }) ? notIn(recorded(), on.options) : made;
    const nowAgrees = isEmpty(where(unconfirmed(), (name) => !(name in changes)));
    const fields = nowAgrees || isRetreat(record()) ? { ...changes, wentBackTo: null } : changes;
    write(fields, how).catch(onFailure);
  }

  const keepMethod = () => confirm(method.getState(), proposed.getState(), howToSave);

  function keep() {
    const keyboardType = trial.getState()?.keyboardType;
    if (keyboardType) library.saveSettings('profile', { keyboardType }).catch(onFailure);
    keepMethod();
  }

  function goBack() {
    if (trial.getState()?.keyboardType) return settle(lastGood());
    // A slow touch on Go back may end after the trial has.
    if (!unfinished.getState()) return;
    const [wentBackFrom, how] = [wantedOptions(), howToSave];
    const options = { ...declined.getState().options, ...offered() };
    if (!isEmpty(offered())) void declined.set({ options, untilAskedAgain: true });
    settle(lastGood());
    onWentBack();
    const wentBackTo = record().wentBackTo ?? OWN_OPTIONS;
    write({ wentBackTo, wentBackFrom }, isEmpty(options) ? how : undefined).catch(onFailure);
  }

  function begin(keys = method.getState().keys) {
    stopWaiting();
    const wanted = { options: wantedOptions(), keys };
    if (shallow(wanted.options, method.getState().options) && shallow(wanted.keys, method.getState().keys))
      return;
    method.setState(wanted);
    if (shallow(risksOf(wanted), risksOf(lastGood()))) return keepMethod();
    ask();
    void unfinished.set(true);
  }

  function ask(keyboardType?: KeyboardType) {
    const lengthMs = trialLengthMs(method.getState().options);
    cancelDeadline?.();
    cancelDeadline = clock.after(lengthMs, goBack);
    trial.setState({ endsAt: clock.elapsed() + lengthMs, keyboardType }, true);
  }

  function stopWaiting() {
    cancelWait?.();
    changeWaiting.setState(false);
  }

  function reviewDeclined() {
    const { options, untilAskedAgain } = declined.getState();
    const next =
      isRetreat(record()) && confirmed.getState()
        ? { options: unconfirmed(), untilAskedAgain: false }
        : untilAskedAgain && !wentBack(record())
          ? { options: {}, untilAskedAgain: false }
          : { options: where(options, (name) => options[name] === record()[name]), untilAskedAgain };
    if (!shallow(next.options, options)) void declined.set(next);
  }

  /** Looks at a record that may have come from elsewhere. */
  function consider() {
    reviewDeclined();
    if (shallow(wantedOptions(), method.getState().options)) return stopWaiting();
    if (!isBusy()) return begin();
    cancelWait?.();
    cancelWait = clock.after(ASK_AGAIN_MS, consider);
    changeWaiting.setState(true);
  }

  const stopFollowing = [
    library.store.subscribe((now, before) => now.access !== before.access && consider()),
    library.onSaved((revisions) => {
      if (isEmpty(unwritten) && revisions.some(({ after }) => after.kind === 'access')) begin();
    }),
  ];
  onRetry(() => void (isEmpty(unwritten) || write({}).catch(onFailure)));
  if (unfinished.getState()) goBack();
  else consider();

  return {
    method,
    confirmed,
    trial,
    /** True while a change from elsewhere waits for a good moment to be tried. */
    changeWaiting,
    keep,
    goBack,
    tryKeyboard: (type: KeyboardType) => ask(type),
    /** Tries the method that was in force where a backup was made. The record stays as it is. */
    tryBackedUp({ options, keys }: Partial<AccessMethod>) {
      backedUp = options;
      if (options) void declined.set({ options: notIn(options, recorded()), untilAskedAgain: false });
      begin(keys && sharesAKey(keys) ? undefined : keys);
    },
    /** Tries options and switch keys. The options that differ from today's are saved if they are kept. */
    async propose({ options, keys }: Partial<AccessMethod>, how?: SaveOptions) {
      const tried = accessOptionsSchema.parse(
        accessSchema.parse({ ...record(), ...method.getState().options, ...options }),
      );
      [howToSave, backedUp] = [how, undefined];
      void proposed.set(notIn(lastGood().options, tried));
      begin(keys);
    },
    /** Takes a method that needs no trial: the user has just used it, or confirmed it before. */
    adopt: (changes: Changes, keys = lastGood().keys) =>
      confirm({ options: { ...lastGood().options, ...changes }, keys }, notIn(lastGood().options, changes)),
    close: () => [...stopFollowing, cancelDeadline, cancelWait].forEach((cancel) => cancel?.()),
  };
}
