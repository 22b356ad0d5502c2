import express, { Router } from 'express';

import { MAX_MEDIA_BYTES, mediaTypeOf } from '@/lib/mediaType';
import { mediaParamsSchema, missingMediaRequestSchema } from '@/types/api';

import { checked, json } from '../http/body';
import type { Context } from '../http/context';
import { UPLOAD_HEADERS } from '../http/security';
import { accountOf, signedIn } from '../http/signedIn';
import { refusal } from '../refusal';
import { sha256 } from '../secrets';

export const MEDIA_QUOTA_BYTES = 5 * 1024 ** 3;
const KEY_LIST_BYTES = 1024 * 1024;

export function mediaRoutes({ store }: Context, quota: number) {
  // The declared type is ignored: a file is judged by its content.
  const anyBytes = express.raw({ type: () => true, limit: MAX_MEDIA_BYTES });
  const router = Router();

  router.post('/media/missing', signedIn(store), json(KEY_LIST_BYTES), async (request, response) => {
    const keys = [...new Set(checked(missingMediaRequestSchema, request.body).keys)];
    const held = new Set(await store.media.keep(accountOf(response).id, keys));
    response.json({ missing: keys.filter((key) => !held.has(key)) });
  });

  router.put('/media/:key', signedIn(store), anyBytes, async (request, response) => {
    const { key } = checked(mediaParamsSchema, request.params);
    const bytes: Buffer = request.body ?? Buffer.alloc(0);
    if (sha256(bytes) !== key) throw refusal('hashMismatch');
    const type = mediaTypeOf(bytes);
    if (!type) throw refusal('unsupportedMedia');
    if (!(await store.media.add(accountOf(response).id, key, { type, bytes }, quota)))
      throw refusal('quotaExceeded');
    response.sendStatus(204);
  });

  router.get('/media/:key', signedIn(store), async (request, response) => {
    const { key } = checked(mediaParamsSchema, request.params);
    const file = await store.media.get(accountOf(response).id, key);
    if (!file) throw refusal('notFound');
    response.set(UPLOAD_HEADERS).type(file.type).send(file.bytes);
  });

  return router;
}
