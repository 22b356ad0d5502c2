import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Cancel } from '@/lib/clock';

import type { Needs } from '../types';

/** Long enough for the user to have finished what they were saving. */
const REMIND_AFTER_MS = 2 * 60_000;
const BETWEEN_REMINDERS_MS = 30 * 24 * 3_600_000;

/**
 * A browser may clear a site's data: Safari does after seven days without a visit. This asks it not to,
 * and gives whether the data is still at risk, with neither that promise nor an account.
 */
export function guardAgainstEviction(
  needs: Needs<
    | 'account'
    | 'clock'
    | 'device'
    | 'i18n'
    | 'library'
    | 'local'
    | 'notices'
    | 'onboarded'
    | 'onClose'
    | 'space'
  >,
) {
  const { account, clock, device, i18n, library, local, notices, onboarded } = needs;
  const atRisk = createStore(() => false);
  if (device.platform !== 'browser' || !needs.space.durable) return atRisk;

  const remindedAt = local.define('evictionReminder', z.number(), 0);
  let kept = false;
  let cancelReminder: Cancel | undefined;

  function remind() {
    if (!atRisk.getState() || Math.abs(clock.now() - remindedAt.getState()) < BETWEEN_REMINDERS_MS) return;
    void remindedAt.set(clock.now());
    notices.problem(i18n.t('settings.eviction.reminder'));
  }

  function refresh() {
    atRisk.setState(!kept && account.store.getState().userId === null);
    const { phrase, note } = library.store.getState();
    if (atRisk.getState() && phrase.size + note.size > 0)
      cancelReminder ??= clock.after(REMIND_AFTER_MS, remind);
  }

  // Firefox puts the question to the user, so it waits until they have chosen to use Sayleaf.
  async function ask() {
    if (!onboarded.getState()) return;
    kept = await device.media.keepStorage().catch(() => false);
    refresh();
  }

  onboarded.subscribe(ask);
  account.store.subscribe(refresh);
  library.store.subscribe(refresh);
  needs.onClose(() => cancelReminder?.());
  void ask();
  return atRisk;
}
