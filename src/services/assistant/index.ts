import type { Clock } from '@/lib/clock';
import { apiError, type Api, type CallOptions, type WithToken } from '@/services/api';
import type { Passage } from '@/services/speech/types';
import { assistRequestSchema, ENGINE_TIMEOUT_MS } from '@/types/api';
import type { LanguageTag } from '@/types/enums';

/** What keeps a message from being sent at all. */
export type SendProblem = 'signedOut' | 'oneLanguage' | 'empty' | 'tooLong';

export function sendProblemOf(text: string, signedIn: boolean): SendProblem | null {
  if (!signedIn) return 'signedOut';
  if (text === '') return 'empty';
  return assistRequestSchema.shape.prompt.safeParse(text).success ? null : 'tooLong';
}

type Answer = string | string[];

interface Dependencies {
  api: Pick<Api, 'assist' | 'translate'>;
  clock: Clock;
  withToken: WithToken;
}

/** An empty answer would leave the screen blank, with no way to ask again. */
function unlessEmpty<Reply extends Answer>(reply: Reply): Reply {
  if (reply.length === 0) throw apiError('engineFailed');
  return reply;
}

/** The two questions that are put to the server. Each sends one message and its language, and nothing else. */
export function createAssistant({ api, clock, withToken }: Dependencies) {
  /** The HTTP client's own timeout would leave out reading the token and loading the client. */
  function inTime<Reply extends Answer>(
    call: (token: string, options: CallOptions) => Promise<Reply>,
    signal?: AbortSignal,
  ) {
    const request = new AbortController();
    signal?.addEventListener('abort', () => request.abort());
    return new Promise<Reply>((resolve, reject) => {
      const cancelDeadline = clock.after(ENGINE_TIMEOUT_MS, () => {
        reject(apiError('timeout'));
        request.abort();
      });
      withToken((token) => call(token, { signal: request.signal }))
        .then(unlessEmpty)
        .then(resolve, reject)
        .finally(cancelDeadline);
    });
  }

  return {
    suggest: ({ text, lang }: Passage, signal?: AbortSignal) =>
      inTime((token, options) => api.assist(token, { prompt: text, lang }, options), signal),
    translate: ({ text, lang }: Passage, to: LanguageTag, signal?: AbortSignal) =>
      inTime((token, options) => api.translate(token, { text, from: lang, to }, options), signal),
  };
}
