import { Router } from 'express';

import { trainingRequestSchema } from '@/types/api';

import { checked, json } from '../http/body';
import { callerOf, networkOf } from '../http/caller';
import type { Context } from '../http/context';
import { identify } from '../http/signedIn';
import { refusal } from '../refusal';
import { sha256 } from '../secrets';

export const trainingRoutes = ({ store, clock, limit }: Context) =>
  Router().post('/training', json(), async (request, response) => {
    const account = request.headers.authorization ? await identify(store, request) : undefined;
    const {
      id,
      preferredDate,
      topic,
      contact = account?.email,
    } = checked(trainingRequestSchema, request.body);
    if (!contact) throw refusal('invalid', { fields: ['contact'] });
    await limit(response, 'trainingByDevice', ...callerOf(request));
    await limit(response, 'trainingByNetwork', networkOf(request));

    const trainingRequest = { accountId: account?.id ?? null, contact, preferredDate, topic };
    await store.trainingRequests.add({
      ...trainingRequest,
      // Without an id of its own, only its content shows that it has been sent before.
      id: id ?? sha256(JSON.stringify(trainingRequest)),
      receivedAt: clock.now(),
    });
    response.sendStatus(204);
  });
