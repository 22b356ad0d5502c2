import { createKeyboardType, createTalk } from '@/services/talk';

import type { WithHistory } from './history';

export function withTalk(base: WithHistory) {
  const { languages, library, prediction, history, notices, i18n } = base;
  const talk = createTalk(
    { ...base, refuse: (reason) => notices.problem(i18n.t(`keyboard.refused.${reason}`)) },
    languages.store.getState().active,
  );
  const { writer } = talk;
  base.onClose(languages.store.subscribe(({ active }) => writer.setLang(active)));
  base.onClose(history.onCleared(writer.forgetPast));
  base.onClose(prediction.store.subscribe(writer.refresh));
  base.onClose(
    library.store.subscribe((now, before) => now.substitution !== before.substitution && writer.refresh()),
  );
  for (const { store } of [history, library]) base.onClose(store.subscribe(talk.suggestSentence));
  return { ...base, talk, keyboardType: createKeyboardType(base) };
}

export type WithTalk = ReturnType<typeof withTalk>;
