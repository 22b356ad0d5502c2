import * as z from 'zod';

import { unsavedDatabase } from '@/db/database';
import { createAssistant } from '@/services/assistant';
import { keepSitting } from '@/services/banking';
import { drawingSchema, EMPTY_DRAWING } from '@/services/drawing';
import { createKeptDrafts, keepingBoard } from '@/services/phrases';
import { createPresenting } from '@/services/present';
import { createKeyboardType } from '@/services/talk';
import type { SyncedRecord } from '@/types/records';

import { followInterfaceLanguage } from './interfaceLanguage';
import { startAccess } from './parts/access';
import { startAccount } from './parts/account';
import { startBackup } from './parts/backup';
import { guardAgainstEviction } from './parts/eviction';
import { startHelp } from './parts/help';
import { startHistory } from './parts/history';
import { startLanguages } from './parts/languages';
import { startLock } from './parts/lock';
import { startMedia } from './parts/media';
import { startPhrases } from './parts/phrases';
import { startPrediction } from './parts/prediction';
import { recoverAccessMethod, startRescue } from './parts/rescue';
import { startShortcuts } from './parts/shortcuts';
import { startSpeech } from './parts/speech';
import { openStorage } from './parts/storage';
import { startTalk } from './parts/talk';
import type { Shell } from './shell';
import type { Needs, Runtime, Space } from './types';

/** All that a tutorial's runtime takes from the user's. Any other service is its own. */
interface Borrowed extends Needs<'speech' | 'access'> {
  records: readonly SyncedRecord[];
}

/** A space that keeps nothing. */
export const unsavedSpace = (name: string): Space => ({
  name,
  db: unsavedDatabase(),
  durable: false,
  switchTo: async () => undefined,
});

/** The one place where the services are put together. Each is handed the services that it may use. */
export async function createRuntime(shell: Shell, space: Space, borrowed?: Borrowed): Promise<Runtime> {
  const base = { ...shell, ...(await openStorage(shell, space)) };
  const { library, local } = base;
  const onboarded = local.define('onboarded', z.boolean(), false);
  const languages = startLanguages(base);
  if (borrowed) await library.exclusively(async (publish) => publish(borrowed.records));
  else await followInterfaceLanguage({ ...base, languages, onboarded });
  await recoverAccessMethod(base).catch(base.reportStorageFailure);

  const keptDrafts = createKeptDrafts(base);
  const media = startMedia({ ...base, keptDrafts });
  const speech = borrowed?.speech ?? startSpeech(base);
  const prediction = startPrediction({ ...base, languages });
  const history = startHistory({ ...base, prediction });
  const talk = startTalk({ ...base, history, languages, media, prediction, speech });
  const access = borrowed?.access ?? startAccess({ ...base, speech, talk });
  const phrases = startPhrases({ ...base, access, keptDrafts, languages, media, speech, talk });
  const account = startAccount({ ...base, access, history, media, prediction });
  const sitting = keepSitting({ ...base, history });

  return {
    ...base,
    onboarded,
    languages,
    keptDrafts,
    media,
    speech,
    prediction,
    history,
    talk,
    access,
    phrases,
    account,
    boardOf: keepingBoard(),
    keyboardType: createKeyboardType(base),
    storageAtRisk: guardAgainstEviction({ ...base, account, onboarded }),
    lock: startLock(base),
    backup: startBackup({ ...base, access, history, prediction, sitting, talk }),
    rescue: startRescue({ ...base, access, media, onboarded }),
    shortcuts: startShortcuts({ ...base, access, history, phrases, speech, talk }),
    assistant: createAssistant({ ...base, withToken: account.withToken }),
    drawing: local.define('sketch', drawingSchema, EMPTY_DRAWING),
    presenting: createPresenting(base),
    sitting,
    help: startHelp({ ...base, account }),
  };
}
