import * as z from 'zod';

import { methodOf, recallMethod } from '@/services/access';
import { methodSchema } from '@/services/access/settings/trial';
import { oldestKeptAt } from '@/services/phrases/recentlyDeleted';
import { keepStrayMedia, SET_ASIDE } from '@/services/rescue';

import type { Needs } from '../types';

const ACCESS_METHOD = 'confirmedAccess';
const TIDY_AFTER_MS = 30_000;

/** Runs before access starts. A method that was confirmed once comes back with no trial to miss. */
export async function recoverAccessMethod(needs: Needs<'damage' | 'device' | 'library' | 'local'>) {
  const { damage, device, library, local } = needs;
  const stored = local.peek(ACCESS_METHOD);
  const parsed = methodSchema.nullish().safeParse(stored);
  const { told = true, lost = [] } = damage.getState() ?? {};
  if (parsed.success && told) return;

  let method = parsed.data;
  if (!parsed.success || (!method && lost.includes('device'))) {
    // With no copy in the keychain, the record has the options and only the keys are needed.
    const options = library.store.getState().access.get('access');
    method =
      (await recallMethod(device.secrets)) ?? methodSchema.safeParse({ ...Object(stored), options }).data;
    damage.note(method ? 'device' : 'access');
    if (method) await local.replace(ACCESS_METHOD, method);
  }
  if (method && library.store.getState().access.size === 0)
    await library.saveSettings('access', method.options, { keepStamp: true });
}

/** Bringing back what damage has taken. */
export function startRescue(
  needs: Needs<
    | 'access'
    | 'clock'
    | 'damage'
    | 'device'
    | 'i18n'
    | 'library'
    | 'local'
    | 'media'
    | 'onboarded'
    | 'onClose'
    | 'reportStorageFailure'
    | 'settledTime'
  >,
) {
  const { access, clock, damage, device, i18n, media, onboarded } = needs;
  const setAside = needs.local.define(
    SET_ASIDE,
    z.object({ file: z.string(), at: z.number() }).nullable(),
    null,
  );
  // Whoever had data here is no newcomer.
  if (damage.getState() && !onboarded.getState()) void onboarded.set(true);

  async function tidy() {
    const aside = setAside.getState();
    // It still holds whatever has been deleted since.
    if (aside && aside.at < oldestKeptAt(needs.settledTime.read())) {
      await device.sqlite.remove(aside.file).catch(() => undefined);
      await setAside.set(null);
    }
    const awaitsSwitch =
      damage.getState()?.lost.includes('access') &&
      !methodOf(access.method.getState().options).needs.handsFree;
    const { loaded } = needs.library.store.getState();
    if (!toldEarlier || !loaded || awaitsSwitch) return;
    // After a repair that lost nothing, no screen offers to finish the rescue.
    if (damage.getState()?.lost.length === 0 || (await media.unused()).length === 0) await damage.set(null);
  }
  const toldEarlier = damage.getState()?.told;
  needs.onClose(clock.after(TIDY_AFTER_MS, () => void tidy().catch(needs.reportStorageFailure)));

  return {
    /** Keeps the recordings and pictures that nothing has brought back, and ends the rescue. */
    async finish() {
      await keepStrayMedia({ ...needs, t: i18n.t, uuid: device.crypto.uuid });
      await damage.set(null);
    },
  };
}
