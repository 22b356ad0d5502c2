import type { ErrorRequestHandler } from 'express';

import { ERROR_STATUS, type ErrorReply } from '@/types/api';

import type { Log } from '../log';
import { isRefusal } from '../refusal';
import { isOutage } from '../store/outage';
import { NEVER_CACHED } from './security';

function replyTo(error: unknown): ErrorReply['error'] {
  if (isRefusal(error)) return error.reply;
  if (isOutage(error)) return { code: 'unavailable' };

  // Express and its body parsers put a status on what the caller did wrong.
  const { status = 500 } = Object(error) as { status?: number };
  if (status === 404) return { code: 'notFound' };
  if (status === 413) return { code: 'tooLarge' };
  return { code: status < 500 ? 'invalid' : 'serverError' };
}

export const answerError =
  (log: Log): ErrorRequestHandler =>
  // Express knows an error handler by its four parameters.
  (fault, _request, response, _next) => {
    const error = replyTo(fault);
    const status = ERROR_STATUS[error.code];
    if (status >= 500) log[status === 500 ? 'error' : 'warn']({ fault }, error.code);

    if (response.headersSent) response.destroy();
    else
      response
        .status(status)
        .type('json')
        .set('Cache-Control', NEVER_CACHED)
        .json({ error } satisfies ErrorReply);
  };
