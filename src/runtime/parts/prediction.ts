import { PACK_FILES } from '@assets/packs';

import { createPrediction } from '@/services/prediction';

import type { Needs } from '../types';

export function startPrediction(
  needs: Needs<
    | 'clock'
    | 'db'
    | 'device'
    | 'i18n'
    | 'languages'
    | 'local'
    | 'notices'
    | 'onClose'
    | 'reportStorageFailure'
  >,
) {
  const { db, clock, device, languages } = needs;
  const prediction = createPrediction({
    db,
    clock,
    local: needs.local,
    readPack: (lang) => device.readAsset(PACK_FILES[lang]),
    onStorageFailure: needs.reportStorageFailure,
  });

  function loadChosen() {
    const { active, other } = languages.store.getState();
    void prediction.use(other ? [active, other] : [active]);
  }
  loadChosen();
  needs.onClose(() => void prediction.use([]));
  needs.onClose(languages.store.subscribe(loadChosen));
  // A browser fetches a pack when it is first chosen, which may be while it is offline.
  needs.onClose(device.online.subscribe((online) => online && loadChosen()));
  needs.onClose(
    prediction.store.subscribe(({ packs }, before) => {
      const { active } = languages.store.getState();
      if (packs[active] === 'failed' && before.packs[active] !== 'failed') {
        needs.notices.problem(needs.i18n.t('words.packFailed'));
      }
    }),
  );

  return prediction;
}
