import { createTalk } from '@/services/talk';

import type { Needs } from '../types';

export function startTalk(
  needs: Needs<
    | 'clock'
    | 'history'
    | 'i18n'
    | 'languages'
    | 'library'
    | 'local'
    | 'media'
    | 'notices'
    | 'onClose'
    | 'prediction'
    | 'reportStorageFailure'
    | 'speech'
  >,
) {
  const { languages, library, prediction, history, notices, i18n } = needs;
  const talk = createTalk(
    {
      ...needs,
      refuse: (reason) => notices.problem(i18n.t(`keyboard.refused.${reason}`)),
      onNotDownloaded: () => notices.problem(i18n.t('phrases.notDownloaded')),
      switchTo: (lang) => lang === languages.store.getState().other && languages.toggle(),
    },
    languages.store.getState().active,
  );
  const { writer } = talk;
  needs.onClose(languages.store.subscribe(({ active }) => writer.setLang(active)));
  needs.onClose(history.onDeleted(talk.forget));
  needs.onClose(library.store.subscribe((now, before) => now.typing !== before.typing && talk.followPause()));
  needs.onClose(library.store.subscribe(talk.findRecording));
  for (const { store } of [prediction, history, library]) needs.onClose(store.subscribe(writer.refresh));
  return talk;
}
