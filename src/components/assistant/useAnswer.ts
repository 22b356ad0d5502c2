import { useState } from 'react';
import { useStore } from 'zustand';

import { useScreenQuery } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { failureOf, type ApiFailure } from '@/services/api';
import { sendProblemOf, type SendProblem } from '@/services/assistant';
import type { Passage } from '@/services/speech/types';
import { passageIn } from '@/services/typing';

/** With neither a problem nor a failure, the answer is on its way. */
export interface AnswerStatus {
  problem: SendProblem | null;
  failure: ApiFailure | null;
  /** Tells one failure from the next, however quickly it follows. */
  failures: number;
  retry(): void;
}

/** The Keyboard's message as it was when the screen opened, in the language that it was written in. */
export function useOpeningMessage(): Passage {
  const { message, lang } = useRuntime().talk.writer.store.getState();
  return useState(() => ({ text: message.text.trim(), lang: passageIn(message, lang).lang }))[0];
}

interface Question<Answer> {
  text: string;
  /** Whatever else the answer depends on. */
  variant?: string;
  /** Null when there is no second language to ask about. */
  ask: ((signal: AbortSignal) => Promise<Answer>) | null;
}

/** Asks the server as soon as nothing stands in the way. Leaving the screen cancels the request. */
export function useAnswer<Answer>({
  text,
  variant,
  ask,
}: Question<Answer>): AnswerStatus & { answer?: Answer } {
  const signedIn = useStore(useRuntime().account.store, ({ userId }) => userId !== null);
  const problem = ask ? sendProblemOf(text, signedIn) : 'oneLanguage';
  const { data, error, errorUpdateCount, isFetching, refetch } = useScreenQuery(
    [text, variant],
    async (signal) => ask?.(signal),
    { enabled: problem === null, placeholderData: undefined },
  );
  return {
    answer: data,
    problem,
    failure: error && !isFetching ? failureOf(error) : null,
    failures: errorUpdateCount,
    retry: () => void refetch(),
  };
}
