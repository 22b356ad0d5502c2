import {
  createAssistant,
  createReplies,
  createSharer,
  EMPTY_SKETCH,
  sketchSchema,
} from '@/services/shortcuts';

import type { WithAccount } from './account';

export function withShortcuts(base: WithAccount) {
  const { access, account, device, i18n, local, notices, phrases, talk } = base;
  const shortcuts = {
    ...createReplies({
      ...base,
      sayPhrase: phrases.say,
      onNothingSaid: () => notices.problem(i18n.t('history.empty')),
    }),
    ...createSharer({
      sharing: device.sharing,
      talk,
      mayOpenSheet: access.mayOpenSystemUi,
      onDone: (what) => notices.done(i18n.t(`shortcuts.sharing.${what}`)),
      onFailure: () => notices.problem(i18n.t('shortcuts.sharing.failed')),
      onNoMessage: () => notices.problem(i18n.t('keyboard.refused.nothingToSay')),
    }),
    ...createAssistant({ ...base, withToken: account.withToken }),
    /** The drawing in progress. Like the draft, it outlasts its screen and a restart. */
    sketch: local.define('sketch', sketchSchema, EMPTY_SKETCH),
  };
  return { ...base, shortcuts };
}

export type WithShortcuts = ReturnType<typeof withShortcuts>;
