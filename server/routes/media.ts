import express, { Router, type RequestHandler } from 'express';

import { MAX_MEDIA_BYTES, mediaTypeOf } from '@/lib/mediaType';
import { mediaParamsSchema, missingMediaRequestSchema } from '@/types/api';

import { checked, json } from '../http/body';
import { UPLOAD_HEADERS } from '../http/security';
import { createAccountGate } from '../http/signedIn';
import type { Workspaces } from '../http/workspace';
import { refusal } from '../refusal';
import { sha256 } from '../secrets';

export const MEDIA_QUOTA_BYTES = 5 * 1024 ** 3;
const KEY_LIST_BYTES = 1024 * 1024;
/** Files on their way to or from callers, each of which is held in memory. A slow line delays only its own account. */
const TRANSFER_GATE = { running: Infinity, each: 8, waiting: 1000 };
/** A line that has gone dead gives up its place. */
const SILENCE_MS = 60_000;
/** Files on their way to or from the database. */
const MEDIA_GATE = { running: 3, each: 1, waiting: 1000 };

export function mediaRoutes({ allowed, gated }: Workspaces) {
  const inTurn = gated(MEDIA_GATE);
  const transfers = createAccountGate(TRANSFER_GATE);
  const transfer: RequestHandler = (_request, response, next) =>
    transfers(
      response,
      () =>
        new Promise<void>((done) => {
          response.once('close', done).setTimeout(SILENCE_MS);
          next();
        }),
    );
  // The declared type is ignored: a file is judged by its content.
  const anyBytes = express.raw({ type: () => true, limit: MAX_MEDIA_BYTES });
  const router = Router({ mergeParams: true });

  router.post('/media/missing', allowed, json(KEY_LIST_BYTES), async (request, response) => {
    const keys = [...new Set(checked(missingMediaRequestSchema, request.body).keys)];
    const held = new Set(await inTurn(response, ({ keepMedia }) => keepMedia(keys)));
    response.json({ missing: keys.filter((key) => !held.has(key)) });
  });

  router.put('/media/:key', allowed, transfer, anyBytes, async (request, response) => {
    const { key } = checked(mediaParamsSchema, request.params);
    const bytes: Buffer = request.body ?? Buffer.alloc(0);
    if (sha256(bytes) !== key) throw refusal('hashMismatch');
    const type = mediaTypeOf(bytes);
    if (!type) throw refusal('unsupportedMedia');
    if (!(await inTurn(response, ({ addMedia }) => addMedia(key, { type, bytes }))))
      throw refusal('quotaExceeded');
    response.sendStatus(204);
  });

  router.get('/media/:key', allowed, transfer, async (request, response) => {
    const { key } = checked(mediaParamsSchema, request.params);
    const file = await inTurn(response, ({ getMedia }) => getMedia(key));
    if (!file) throw refusal('notFound');
    response.set(UPLOAD_HEADERS).type(file.type).send(file.bytes);
  });

  return router;
}
