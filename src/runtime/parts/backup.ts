import { readableHistory } from '@/db/repos/history';
import { readableNGrams } from '@/db/repos/ngrams';
import type { ImportOutcome, Personal } from '@/services/backup';
import { pastedLists, withPastedLists } from '@/services/banking';
import { createLongJob } from '@/stores/longJob';

import type { Needs } from '../types';

/** The local values that a user would miss on a new device. */
const BACKED_UP_LISTS = ['forgottenWords', 'tutorialsDone'];

export function startBackup(
  needs: Needs<
    | 'access'
    | 'db'
    | 'history'
    | 'local'
    | 'onClose'
    | 'prediction'
    | 'reportStorageFailure'
    | 'sitting'
    | 'talk'
  >,
) {
  const { access, db, history, local, prediction, sitting, talk } = needs;
  const personal: Personal = {
    async collect(onUnreadable) {
      const around =
        <Item>(read: (from: typeof db) => Promise<Item[]>) =>
        () =>
          read(db).finally(onUnreadable);
      return {
        history: await history.exportAll().catch(around(readableHistory)),
        learned: await prediction.exportNGrams().catch(around(readableNGrams)),
        switchKeys: access.method.getState().keys,
        accessOptions: access.method.getState().options,
        local: {
          ...local.exportLists(BACKED_UP_LISTS),
          held: talk.held.exportAll(),
          pastedLists: pastedLists(sitting.getState()),
        },
      };
    },
    async merge(data) {
      const outcomes = await Promise.allSettled([
        history.merge(data.history),
        prediction.mergeNGrams(data.learned),
        talk.held.merge(data.local?.held ?? []),
        sitting.set(withPastedLists(sitting.getState(), data.local?.pastedLists ?? [])),
        ...BACKED_UP_LISTS.map((name) => local.addToList(name, data.local?.[name] ?? [])),
      ]);
      const failure = outcomes.find((outcome) => outcome.status === 'rejected');
      if (failure) needs.reportStorageFailure(failure.reason);
      return !failure;
    },
    tryMethod: (data) => access.tryBackedUp({ options: data.accessOptions, keys: data.switchKeys }),
  };
  const incoming = createLongJob<ImportOutcome>();
  needs.onClose(incoming.cancel);
  return { personal, incoming };
}
