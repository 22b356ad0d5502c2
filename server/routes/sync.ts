import { Router } from 'express';

import { MAX_PUSH_BYTES, pullQuerySchema, pushRequestSchema, saveRequestSchema } from '@/types/api';

import { checked, json } from '../http/body';
import type { Context } from '../http/context';
import type { Workspaces } from '../http/workspace';

/** Room for about 200,000 phrases, which is ten of the largest imports. */
export const RECORD_QUOTA_BYTES = 100 * 1024 ** 2;

/** With the media gate, it leaves some of the database's connections free for looking up tokens. */
const RECORDS_GATE = { running: 5, each: 2, waiting: 1000 };

export function syncRoutes({ clock }: Context, { allowed, gated }: Workspaces) {
  /** Records are stored as JSON, and go out without being parsed. */
  function serialise({ records, ...rest }: { records: string[] }) {
    const fields = JSON.stringify({ ...rest, serverTime: new Date(clock.now()) });
    return `{"records":[${records.join()}],${fields.slice(1)}`;
  }

  const inTurn = gated(RECORDS_GATE);
  const router = Router({ mergeParams: true });

  router.get('/sync', allowed, async (request, response) => {
    const query = checked(pullQuerySchema, request.query);
    response.type('json').send(serialise(await inTurn(response, ({ pull }) => pull(query))));
  });

  router.post('/sync', allowed, json(MAX_PUSH_BYTES), async (request, response) => {
    const { records } = checked(pushRequestSchema, request.body);
    response.type('json').send(serialise(await inTurn(response, ({ push }) => push(records))));
  });

  router.post('/sync/save', allowed, json(MAX_PUSH_BYTES), async (request, response) => {
    const batch = checked(saveRequestSchema, request.body);
    await inTurn(response, ({ save }) => save(batch));
    response.sendStatus(204);
  });

  return router;
}
