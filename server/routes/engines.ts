import { Router, type Request, type Response } from 'express';

import { waitAtMost } from '@/lib/clock';
import {
  assistRequestSchema,
  ENGINE_TIMEOUT_MS,
  translateRequestSchema,
  ttsRequestSchema,
} from '@/types/api';

import type { Engines } from '../engines/types';
import { checked, json } from '../http/body';
import type { Context } from '../http/context';
import { createGate } from '../http/gate';
import { networkOf } from '../http/rateLimits';
import { accountOf, signedIn } from '../http/signedIn';
import { isRefusal, refusal } from '../refusal';
import { isOutage } from '../store/outage';

/** Inside the app's own timeout, so that it hears why. */
const DEADLINE_MS = ENGINE_TIMEOUT_MS - 2000;
/** The longest that a voice waits for the database to count its use. */
const COUNTING_MS = 500;
export const SPEECH_GATE = { running: 4, waiting: 32 };

export function engineRoutes({ store, clock, limit }: Context, { assist, translate, speech }: Engines) {
  /** Stops the engine when time is up or the caller has gone. */
  async function inTime<Answer>(response: Response, ask: (signal: AbortSignal) => Promise<Answer>) {
    const controller = new AbortController();
    const { signal } = controller;
    const cancel = clock.after(DEADLINE_MS, () => controller.abort());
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

  /** Someone's voice must not depend on the database. Without it, the gate alone bounds the load. */
  const limitSpeech = (request: Request, response: Response) =>
    waitAtMost(
      clock,
      COUNTING_MS,
      limit(response, 'speechByNetwork', networkOf(request)).catch((fault) => {
        if (!isOutage(fault)) throw fault;
      }),
    );

  const inTurn = createGate(SPEECH_GATE);
  const router = Router();

  router.post('/assist', signedIn(store), json(), async (request, response) => {
    const question = checked(assistRequestSchema, request.body);
    if (!assist) throw refusal('noEngine');
    await limit(response, 'engineCallsByAccount', accountOf(response).id);
    response.json({ suggestions: await inTime(response, (signal) => assist(question, signal)) });
  });

  router.post('/translate', signedIn(store), json(), async (request, response) => {
    const source = checked(translateRequestSchema, request.body);
    if (!translate) throw refusal('noEngine');
    await limit(response, 'engineCallsByAccount', accountOf(response).id);
    const text =
      source.from === source.to ? source.text : await inTime(response, (signal) => translate(source, signal));
    response.json({ text });
  });

  router.get('/tts/voices', async (_request, response) => {
    response.json({ voices: speech ? await inTime(response, speech.voices) : [] });
  });

  router.post('/tts', json(), async (request, response) => {
    const utterance = checked(ttsRequestSchema, request.body);
    if (!speech) throw refusal('noEngine');
    await limitSpeech(request, response);
    const audio = await inTime(response, (signal) => inTurn(signal, () => speech.speak(utterance, signal)));
    response.type('audio/wav').send(audio);
  });

  return router;
}
