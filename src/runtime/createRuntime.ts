import { followInterfaceLanguage } from './interfaceLanguage';
import { withAccess } from './parts/access';
import { withAccount } from './parts/account';
import { withHelp } from './parts/help';
import { withHistory } from './parts/history';
import { withLanguages } from './parts/languages';
import { withLock } from './parts/lock';
import { withMedia } from './parts/media';
import { withPhrases } from './parts/phrases';
import { withPrediction } from './parts/prediction';
import { withShortcuts } from './parts/shortcuts';
import { withSpeech } from './parts/speech';
import { withStorage, type Space } from './parts/storage';
import { withTalk } from './parts/talk';
import { withTransfer } from './parts/transfer';
import type { Shell } from './shell';

/** A communicator's services and stores. Each part may use those before it. */
export const createRuntime = (shell: Shell, space: Space) =>
  withStorage(shell, space)
    .then(withLanguages)
    .then(followInterfaceLanguage)
    .then(withMedia)
    .then(withSpeech)
    .then(withPrediction)
    .then(withHistory)
    .then(withTalk)
    .then(withPhrases)
    .then(withAccess)
    .then(withLock)
    .then(withTransfer)
    .then(withAccount)
    .then(withShortcuts)
    .then(withHelp);

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;
