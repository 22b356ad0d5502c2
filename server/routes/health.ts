import { Router } from 'express';

import { waitAtMost } from '@/lib/clock';

import type { Context } from '../http/context';
import { refusal } from '../refusal';

/** A frozen database takes a query and says nothing. */
const PATIENCE_MS = 2000;

export const healthRoutes = ({ store, clock }: Context) =>
  Router().get('/health', async (_request, response) => {
    let answered = false;
    await waitAtMost(
      clock,
      PATIENCE_MS,
      store.ping().then(() => void (answered = true)),
    );
    if (!answered) throw refusal('unavailable');
    response.json({ status: 'ok' });
  });
