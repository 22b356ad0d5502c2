import compression from 'compression';
import express from 'express';

import { systemClock, type Clock } from '@/lib/clock';

import type { Engines } from './engines/types';
import { VIDEO_FOLDER } from './folders';
import { nearbyProxy, watchProxies } from './http/caller';
import type { Context } from './http/context';
import { answerError } from './http/errors';
import { createLimiter, RATE_LIMITS, type RateLimits } from './http/rateLimits';
import { logRequests } from './http/requestLog';
import { keepPrivate, securityHeaders } from './http/security';
import { createWorkspaces } from './http/workspace';
import type { Log } from './log';
import { refusal } from './refusal';
import { authRoutes } from './routes/auth';
import { engineRoutes } from './routes/engines';
import { healthRoutes } from './routes/health';
import { MEDIA_QUOTA_BYTES, mediaRoutes } from './routes/media';
import { supporterRoutes } from './routes/supporters';
import { RECORD_QUOTA_BYTES, syncRoutes } from './routes/sync';
import { trainingRoutes } from './routes/training';
import { videoRoutes, webRoutes } from './routes/web';
import type { Store } from './store/types';

export interface AppParts {
  store: Store;
  engines: Engines;
  log: Log;
  clock?: Clock;
  rateLimits?: RateLimits;
  mediaQuota?: number;
  recordQuota?: number;
  /** The web build. Without it only the API and the videos are served. */
  webFolder?: string;
  videoFolder?: string;
  /** How many proxies stand in front, and so how much of X-Forwarded-For to believe. By default one, if it is nearby. */
  proxies?: number;
}

export function createApp({
  store,
  engines,
  log,
  clock = systemClock,
  rateLimits = RATE_LIMITS,
  mediaQuota = MEDIA_QUOTA_BYTES,
  recordQuota = RECORD_QUOTA_BYTES,
  webFolder,
  videoFolder = VIDEO_FOLDER,
  proxies,
}: AppParts) {
  const context: Context = { store, clock, rateLimits, ...createLimiter(store.rates.counter, rateLimits) };
  const workspaces = createWorkspaces(context, { records: recordQuota, media: mediaQuota });
  const workspaceRoutes = [syncRoutes(context, workspaces), mediaRoutes(workspaces)];
  const app = express();
  app.set('trust proxy', proxies ?? nearbyProxy);
  // No API reply is cached, so hashing each would be wasted. Static files have tags of their own.
  app.set('etag', false);

  app.use(logRequests(log), watchProxies(log), securityHeaders(), keepPrivate, compression());
  app.use(workspaceRoutes);
  app.use('/people/:id', workspaceRoutes);
  app.use(authRoutes(context), supporterRoutes(context));
  app.use(engineRoutes(context, engines), trainingRoutes(context), healthRoutes(context));
  app.use('/videos', videoRoutes(videoFolder));
  if (webFolder) app.use(webRoutes(webFolder));
  app.use((_request, _response, next) => next(refusal('notFound')));
  app.use(answerError(log));
  return app;
}
