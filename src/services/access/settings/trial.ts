import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Cancel, Clock } from '@/lib/clock';
import type { Library, SaveOptions } from '@/services/library';
import type { LocalValues } from '@/services/localValues';
import {
  accessOptionsSchema,
  switchKeysSchema,
  type AccessOptions,
  type AccessSettings,
  type SwitchKeys,
} from '@/types/records';

import { methodOf } from '../methods';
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
}

export const methodSchema = z.object({ options: accessOptionsSchema, keys: switchKeysSchema });

const SHORTEST_TRIAL_MS = 30_000;
const TRIAL_PASSES = 3;
/** Go back, Keep and Call. */
const TRIAL_STOPS = 3;
const ASK_AGAIN_MS = 1000;

export const trialLengthMs = (options: AccessOptions) =>
  Math.max(SHORTEST_TRIAL_MS, TRIAL_PASSES * methodOf(options).timeToChooseMs(options, TRIAL_STOPS));

const fingerprint = (options: AccessOptions) => Object.values(accessOptionsSchema.parse(options)).join();

/** Whether the record is as a device left it on going back. Any later edit makes this false. */
export const wentBack = (record: AccessSettings) => record.wentBackTo === fingerprint(record);

/** The part of a method that could shut its user out. */
const risksOf = (method: AccessMethod) => ({
  ...methodOf(method.options).risks(method),
  previewVoiceId: null,
});

/**
 * Keeps the method in force. Whoever changes the access record, the change is only on trial until
 * the user confirms it.
 */
export function createTrials({ clock, library, local, isBusy, onWentBack, onFailure }: Dependencies) {
  const confirmed = local.define('confirmedAccess', methodSchema.nullable(), null);
  const unfinished = local.define('accessOnTrial', z.boolean(), false);
  const lastGood = () => confirmed.getState() ?? DEFAULT_METHOD;
  const method = createStore(lastGood);
  const trial = createStore<{ endsAt: number } | null>(() => null);
  let cancelDeadline: Cancel | undefined;
  let cancelWait: Cancel | undefined;
  let ownWrites = 0;
  let proposedKeys: SwitchKeys | undefined;

  async function write(fields: Partial<AccessSettings>) {
    ownWrites++;
    await library.saveSettings('access', fields).finally(() => ownWrites--);
    consider();
  }

  function settle(on: AccessMethod) {
    cancelDeadline?.();
    trial.setState(null, true);
    method.setState(on);
    void confirmed.set(on);
  }

  function keep() {
    settle(method.getState());
    void unfinished.set(false);
  }

  function goBack() {
    const { options } = lastGood();
    const wentBackFrom = accessOptionsSchema.parse(library.settings('access'));
    settle(lastGood());
    onWentBack();
    // Should the write fail, the trial stays unfinished and the next start goes back again.
    write({ ...options, wentBackTo: fingerprint(options), wentBackFrom })
      .then(() => unfinished.set(trial.getState() !== null))
      .catch(onFailure);
  }

  function begin(keys = proposedKeys ?? method.getState().keys) {
    const options = accessOptionsSchema.parse(library.settings('access'));
    const wanted = { options, keys };
    if (shallow(wanted.options, method.getState().options) && shallow(wanted.keys, method.getState().keys))
      return;
    method.setState(wanted);
    if (shallow(risksOf(wanted), risksOf(lastGood()))) return keep();
    cancelDeadline?.();
    cancelDeadline = clock.after(trialLengthMs(options), goBack);
    trial.setState({ endsAt: clock.elapsed() + trialLengthMs(options) }, true);
    void unfinished.set(true);
  }

  /** Looks at a record that may have come from elsewhere. */
  function consider() {
    cancelWait?.();
    cancelWait = undefined;
    const record = library.settings('access');
    if (ownWrites > 0 || fingerprint(record) === fingerprint(method.getState().options)) return;
    // Another device's retreat is not a proposal, or two devices would undo each other for ever.
    if (wentBack(record) && confirmed.getState()) return;
    if (isBusy()) cancelWait = clock.after(ASK_AGAIN_MS, consider);
    else begin();
  }

  const stopFollowing = [
    library.store.subscribe((now, before) => now.access !== before.access && consider()),
    library.onSaved((revisions) => {
      if (ownWrites === 0 && revisions.some(({ after }) => after.kind === 'access')) begin();
    }),
  ];
  if (unfinished.getState()) goBack();
  else consider();

  return {
    method,
    confirmed,
    trial,
    keep,
    goBack,
    /** Adds keys to the trial under way, or starts one. */
    trySwitchKeys: (keys: SwitchKeys) => void (sharesAKey(keys) || begin(keys)),
    /** Saves options as any form would, and tries new switch keys along with them. */
    async propose({ options, keys }: Partial<AccessMethod>, how?: SaveOptions) {
      proposedKeys = keys;
      // Stored ahead of the record, so that a restart goes back however soon it comes.
      void unfinished.set(true);
      await library.saveSettings('access', { ...options, wentBackTo: null }, how).finally(() => {
        proposedKeys = undefined;
        void unfinished.set(trial.getState() !== null);
      });
    },
    /** Takes a method that needs no trial: the user has just used it, or confirmed it before. */
    adopt(changes: Partial<AccessOptions>, keys = lastGood().keys) {
      const options = { ...lastGood().options, ...changes };
      settle({ options, keys });
      // A supporter's change that is still waiting must not be overwritten.
      write(cancelWait ? changes : { ...options, wentBackTo: null }).catch(onFailure);
    },
    close: () => [...stopFollowing, cancelDeadline, cancelWait].forEach((cancel) => cancel?.()),
  };
}
