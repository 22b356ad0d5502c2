import type { RequestHandler } from 'express';

import type { Log } from '../log';

/** Logs the route's pattern and never the address asked for, whose path or query may hold anything. */
export const logRequests =
  (log: Log): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.once('close', () =>
      log.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.headersSent ? response.statusCode : undefined,
          ms: Math.round(performance.now() - started),
        },
        response.writableEnded ? 'request' : 'request abandoned',
      ),
    );
    next();
  };
