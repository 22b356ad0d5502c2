import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Crypto, Secrets } from '@/device/system/types';
import type { Cancel, Clock } from '@/lib/clock';
import type { LocalValues } from '@/services/localValues';

export const PIN_LENGTH = 4;
const ATTEMPTS = 5;
const PAUSE_MS = 60_000;
const FORGOT_WAIT_MS = 10 * 60_000;
/** Long enough to go from one editor to the next without the PIN. */
const GRACE_MS = 60_000;
/** With nothing chosen on a guarded screen for this long, whoever gave the PIN has gone. */
const IDLE_MS = 3 * 60_000;

const statusSchema = z.object({
  /** Kept in the database, so a fresh install ignores a hash that the keychain kept from an earlier one. */
  enabled: z.boolean(),
  failures: z.int(),
  pausedUntil: z.int().nullable(),
  clearsAt: z.int().nullable(),
});
type Status = z.infer<typeof statusSchema>;
const NO_PIN: Status = { enabled: false, failures: 0, pausedUntil: null, clearsAt: null };

interface Dependencies {
  local: LocalValues;
  clock: Clock;
  crypto: Crypto;
  secrets: Secrets;
  secretName: string;
}

/** The PIN that guards Settings and the editors. It has no say over speech. */
export function createLock({ local, clock, crypto, secrets, secretName }: Dependencies) {
  const status = local.define('lock', statusSchema, NO_PIN);
  const opened = createStore(() => false);
  const change = (fields: Partial<Status>) => status.set({ ...status.getState(), ...fields });
  const hashOf = async (salt: string, pin: string) =>
    `${salt}:${await crypto.sha256(new TextEncoder().encode(salt + pin))}`;

  async function remove() {
    await status.set(NO_PIN);
    // A hash that could not be removed is never read again.
    await secrets.remove(secretName).catch(() => undefined);
  }

  let waits: Cancel[] = [];
  function followWaits() {
    const { pausedUntil, clearsAt } = status.getState();
    // A clock that was put back must not make a wait longer.
    const until = (end: number | null, longest: number, then: () => unknown) =>
      end === null ? [] : [clock.after(Math.min(end - clock.now(), longest), then)];
    for (const cancel of waits) cancel();
    waits = [
      ...until(pausedUntil, PAUSE_MS, () => change({ pausedUntil: null })),
      ...until(clearsAt, FORGOT_WAIT_MS, remove),
    ];
  }
  status.subscribe(followWaits);
  followWaits();

  let holders = 0;
  let cancelShutting: Cancel | undefined;
  const shut = () => opened.setState(false);

  function shutLater() {
    cancelShutting?.();
    if (opened.getState()) cancelShutting = clock.after(holders > 0 ? IDLE_MS : GRACE_MS, shut);
  }

  async function admit() {
    opened.setState(true);
    shutLater();
    await status.set({ ...NO_PIN, enabled: true });
  }

  return {
    status,
    /** The PIN has been given since the lock was last shut. Never stored, so a reload asks again. */
    opened,
    shut,
    remove,

    async setPin(pin: string) {
      await secrets.set(secretName, await hashOf(crypto.uuid(), pin));
      await admit();
    },

    async tryPin(pin: string): Promise<boolean> {
      if (status.getState().pausedUntil !== null) return false;
      const stored = await secrets.get(secretName).catch(() => undefined);
      // A phone restored from a backup has the database but not the keychain. No PIN could open it.
      if (stored === null) return remove().then(() => true);
      // Nor could any while the keychain is failing, though that may pass.
      if (stored === undefined || stored === (await hashOf(stored.split(':')[0], pin)))
        return admit().then(() => true);
      const failures = status.getState().failures + 1;
      await change(failures < ATTEMPTS ? { failures } : { failures: 0, pausedUntil: clock.now() + PAUSE_MS });
      return false;
    },

    startForgetting: () => change({ clearsAt: clock.now() + FORGOT_WAIT_MS }),
    cancelForgetting: () => change({ clearsAt: null }),

    /** Keeps the lock open while a guarded screen is in use. It shuts soon after the last one goes. */
    hold(): Cancel {
      holders++;
      shutLater();
      return () => {
        holders--;
        shutLater();
      };
    },
    noteUse: shutLater,

    dispose() {
      for (const cancel of [...waits, cancelShutting]) cancel?.();
    },
  };
}
