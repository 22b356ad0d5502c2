import { Router, type Response } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import {
  assistRequestSchema,
  ENGINE_TIMEOUT_MS,
  translateRequestSchema,
  ttsRequestSchema,
} from '@/types/api';

import type { Engines } from '../engines/types';
import { checked, json } from '../http/body';
import { callerOf } from '../http/caller';
import type { Context } from '../http/context';
import { createGate } from '../http/gate';
import { createLimiter } from '../http/rateLimits';
import { accountOf, createAccountGate, signedIn } from '../http/signedIn';
import { isRefusal, refusal } from '../refusal';

export const SPEECH_GATE = { running: 4, each: 3, waiting: 200 };
const MODEL_GATE = { running: 16, each: 2, waiting: 200 };

export function engineRoutes(
  { store, clock, limit, rateLimits }: Context,
  { assist, translate, speech }: Engines,
) {
  /** Stops the engine when time is up or the caller has gone. */
  async function inTime<Answer>(response: Response, ask: (signal: AbortSignal) => Promise<Answer>) {
    const controller = new AbortController();
    const { signal } = controller;
    const cancel = clock.after(ENGINE_TIMEOUT_MS, () => controller.abort());
    if (response.closed) controller.abort();
    response.once('close', () => controller.abort());
    try {
      return await ask(signal);
    } catch (cause) {
      if (signal.aborted) throw refusal('engineTimeout');
      throw isRefusal(cause) ? cause : refusal('engineFailed', { cause });
    } finally {
      cancel();
    }
  }

  /** Someone's voice must not depend on the database, so each process counts speech for itself. */
  const inProcess = createLimiter((options) => new RateLimiterMemory(options), rateLimits);
  const speechGate = createGate(SPEECH_GATE);
  const modelGate = createAccountGate(MODEL_GATE);
  const askModel: typeof inTime = (response, ask) =>
    inTime(response, (signal) => modelGate(response, () => ask(signal), signal));

  const router = Router();

  router.post('/assist', signedIn(store), json(), async (request, response) => {
    const question = checked(assistRequestSchema, request.body);
    if (!assist) throw refusal('noEngine');
    await limit(response, 'engineCallsByAccount', accountOf(response).id);
    response.json({ suggestions: await askModel(response, (signal) => assist(question, signal)) });
  });

  router.post('/translate', signedIn(store), json(), async (request, response) => {
    const source = checked(translateRequestSchema, request.body);
    if (!translate) throw refusal('noEngine');
    await limit(response, 'engineCallsByAccount', accountOf(response).id);
    const text =
      source.from === source.to
        ? source.text
        : await askModel(response, (signal) => translate(source, signal));
    response.json({ text });
  });

  router.get('/tts/voices', async (_request, response) => {
    response.json({ voices: speech ? await inTime(response, speech.voices) : [] });
  });

  router.post('/tts', json(), async (request, response) => {
    const utterance = checked(ttsRequestSchema, request.body);
    if (!speech) throw refusal('noEngine');
    const caller = callerOf(request);
    await inProcess.limit(response, 'speechByDevice', ...caller);
    await inProcess.limit(response, 'speechByNetwork', caller[0]);
    const audio = await inTime(response, (signal) =>
      speechGate(caller, signal, () => speech.speak(utterance, signal)),
    );
    response.type('audio/wav').send(audio);
  });

  return router;
}
