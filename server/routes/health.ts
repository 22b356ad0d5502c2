import { Router } from 'express';

import type { Context } from '../http/context';

export const healthRoutes = ({ store }: Context) =>
  Router().get('/health', async (_request, response) => {
    await store.ping();
    response.json({ status: 'ok' });
  });
