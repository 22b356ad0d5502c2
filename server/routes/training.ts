import { Router } from 'express';

import { trainingRequestSchema } from '@/types/api';

import { checked, json } from '../http/body';
import type { Context } from '../http/context';
import { networkOf } from '../http/rateLimits';
import { identify } from '../http/signedIn';
import { refusal } from '../refusal';
import { sha256 } from '../secrets';

export const trainingRoutes = ({ store, clock, limit }: Context) =>
  Router().post('/training', json(), async (request, response) => {
    const account = request.headers.authorization ? await identify(store, request) : undefined;
    const { preferredDate, topic, contact = account?.email } = checked(trainingRequestSchema, request.body);
    if (!contact) throw refusal('invalid', { fields: ['contact'] });
    await limit(response, 'trainingByNetwork', networkOf(request));

    const trainingRequest = { accountId: account?.id ?? null, contact, preferredDate, topic };
    // Named by its content, so that resending after a lost reply books nothing twice.
    await store.trainingRequests.add({
      ...trainingRequest,
      id: sha256(JSON.stringify(trainingRequest)),
      receivedAt: clock.now(),
    });
    response.sendStatus(204);
  });
