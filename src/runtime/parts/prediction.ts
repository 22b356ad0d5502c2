import { PACK_FILES } from '@assets/packs';

import { createPrediction } from '@/services/prediction';

import type { WithSpeech } from './speech';

export function withPrediction(base: WithSpeech) {
  const { db, clock, device, languages } = base;
  const prediction = createPrediction({
    db,
    clock,
    readPack: (lang) => device.readAsset(PACK_FILES[lang]),
    onStorageFailure: base.reportStorageFailure,
  });

  function loadChosen() {
    const { active, other } = languages.store.getState();
    void prediction.use(other ? [active, other] : [active]);
  }
  loadChosen();
  base.onClose(() => void prediction.use([]));
  base.onClose(languages.store.subscribe(loadChosen));
  // A browser fetches a pack when it is first chosen, which may be while it is offline.
  base.onClose(device.online.subscribe((online) => online && loadChosen()));
  base.onClose(
    prediction.store.subscribe(({ packs }, before) => {
      const { active } = languages.store.getState();
      if (packs[active] === 'failed' && before.packs[active] !== 'failed') {
        base.notices.problem(base.i18n.t('words.packFailed'));
      }
    }),
  );

  return { ...base, prediction };
}

export type WithPrediction = ReturnType<typeof withPrediction>;
