import { Router, type RequestHandler } from 'express';
import * as z from 'zod';

import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@/types/api';

const CHOICES = 'none, delay, delay:MS, hang, drop, drop-reply, 401 or 500';
const USUAL_DELAY_MS = 3000;

export const faultSchema = z
  .string()
  .regex(/^(none|delay(:\d{1,6})?|hang|drop|drop-reply|401|500)$/, `must be ${CHOICES}`);

const refuse =
  (code: ErrorCode): RequestHandler =>
  (_request, response) =>
    response.status(ERROR_STATUS[code]).json({ error: { code } } satisfies ErrorReply);

function misbehave(fault: string): RequestHandler {
  const [kind, delayMs = USUAL_DELAY_MS] = fault.split(':');
  switch (kind) {
    case 'delay':
      return (_request, _response, next) => setTimeout(next, Number(delayMs)).unref();
    case 'hang':
      return () => {};
    case 'drop':
      return (_request, response) => response.destroy();
    case 'drop-reply':
      // The request is carried out, and the caller never hears so.
      return (_request, response, next) => {
        response.send = () => response.destroy();
        next();
      };
    case '401':
      return refuse('signedOut');
    case '500':
      return refuse('serverError');
    default:
      return (_request, _response, next) => next();
  }
}

/** Goes in front of the app. `POST /dev/fault/NAME` sets what happens to every later request. */
export function faults(initial = 'none') {
  let current = misbehave(initial);
  return Router()
    .post('/dev/fault/:name', (request, response) => {
      const { data: fault } = faultSchema.safeParse(request.params.name);
      if (fault) current = misbehave(fault);
      response
        .status(fault ? 200 : 400)
        .type('text')
        .send(fault ? `Fault: ${fault}\n` : `Choose ${CHOICES}.\n`);
    })
    .use((request, response, next) => current(request, response, next));
}
