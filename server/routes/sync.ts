import { Router } from 'express';

import { MAX_PUSH_BYTES, pullQuerySchema, pushRequestSchema, saveRequestSchema } from '@/types/api';

import { checked, json } from '../http/body';
import type { Context } from '../http/context';
import { accountOf, signedIn } from '../http/signedIn';
import { pull } from '../sync/pull';
import { push } from '../sync/push';
import { save } from '../sync/save';

/** Room for about 200,000 phrases, which is ten of the largest imports. */
export const RECORD_QUOTA_BYTES = 100 * 1024 ** 2;

export function syncRoutes({ store, clock }: Context, quota: number) {
  /** Records are stored as JSON, and go out without being parsed. */
  function serialise({ records, ...rest }: { records: string[] }) {
    const fields = JSON.stringify({ ...rest, serverTime: new Date(clock.now()) });
    return `{"records":[${records.join()}],${fields.slice(1)}`;
  }

  const router = Router();

  router.get('/sync', signedIn(store), async (request, response) => {
    const query = checked(pullQuerySchema, request.query);
    response.type('json').send(serialise(await pull(store.records, accountOf(response), query)));
  });

  router.post('/sync', signedIn(store), json(MAX_PUSH_BYTES), async (request, response) => {
    const { records } = checked(pushRequestSchema, request.body);
    const reply = await push(store.records, accountOf(response).id, records, { now: clock.now(), quota });
    response.type('json').send(serialise(reply));
  });

  router.post('/sync/save', signedIn(store), json(MAX_PUSH_BYTES), async (request, response) => {
    const batch = checked(saveRequestSchema, request.body);
    await save(store.records, accountOf(response).id, batch, { now: clock.now(), quota });
    response.sendStatus(204);
  });

  return router;
}
