import { PACK_FILES } from '@assets/packs';
import checksums from '@assets/packs/checksums.json';

import { createPrediction } from '@/services/prediction';
import type { LanguageTag } from '@/types/enums';

import type { Needs } from '../types';

/** A pack is decoded with no checks, so a damaged one could keep a key press busy for ever. */
async function readIntactPack({ device }: Needs<'device'>, lang: LanguageTag) {
  for (const afresh of [false, true]) {
    const file = await device.readAsset(PACK_FILES[lang], { afresh });
    if ((await device.crypto.sha256(file)) === checksums[lang]) return file;
  }
  throw new Error('The word pack is damaged');
}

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
    readPack: (lang) => readIntactPack(needs, lang),
    onStorageFailure: needs.reportStorageFailure,
  });

  function loadChosen() {
    const { active, other } = languages.store.getState();
    void prediction.use(other ? [active, other] : [active]);
  }
  // Read any sooner, their megabytes would hold up the first frame.
  needs.onClose(clock.after(0, loadChosen));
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
