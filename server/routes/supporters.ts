import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';
import { Router, type Request } from 'express';

import {
  acceptRequestSchema,
  idParamsSchema,
  INVITATION_HOURS,
  namePersonRequestSchema,
  rightsSchema,
  type AccountReply,
  type Invitation,
} from '@/types/api';

import { checked, json } from '../http/body';
import type { Context } from '../http/context';
import { accountOf, signedIn } from '../http/signedIn';
import { refusal } from '../refusal';
import { hashCode, makeInvitationCode } from '../secrets';

const idOf = (request: Request) => checked(idParamsSchema, request.params).id;
const dated = (invitation: Invitation) => ({ ...invitation, expiresAt: new Date(invitation.expiresAt) });

/** `/supporters` and `/invitations` are the owner's side, and `/people` the supporter's. */
export function supporterRoutes({ store, clock, limit }: Context) {
  const { supporters } = store;
  const router = Router();

  router.get('/supporters', signedIn(store), async (_request, response) => {
    const { id } = accountOf(response);
    response.json({
      supporters: (await supporters.of(id)).map(({ lastChangeAt, ...supporter }) => ({
        ...supporter,
        lastChangeAt: lastChangeAt === null ? null : new Date(lastChangeAt),
      })),
      invitations: (await supporters.invitations(id, clock.now())).map(dated),
    });
  });

  router.patch('/supporters/:id', signedIn(store), json(), async (request, response) => {
    const rights = checked(rightsSchema, request.body);
    if (!(await supporters.change(accountOf(response).id, idOf(request), rights))) throw refusal('notFound');
    response.sendStatus(204);
  });

  router.delete('/supporters/:id', signedIn(store), async (request, response) => {
    await supporters.remove(accountOf(response).id, idOf(request));
    response.sendStatus(204);
  });

  router.post('/invitations', signedIn(store), json(), async (request, response) => {
    const rights = checked(rightsSchema, request.body);
    const account = accountOf(response);
    await limit(response, 'invitationsByAccount', account.id);
    const code = makeInvitationCode();
    const invitation = {
      ...rights,
      id: randomUUID(),
      expiresAt: clock.now() + INVITATION_HOURS * millisecondsInHour,
    };
    if (!(await supporters.invite(account, invitation, hashCode(code)))) throw refusal('unavailable');
    response.json({ ...dated(invitation), code });
  });

  router.delete('/invitations/:id', signedIn(store), async (request, response) => {
    await supporters.withdraw(accountOf(response).id, idOf(request));
    response.sendStatus(204);
  });

  router.get('/account', signedIn(store), async (_request, response) => {
    const { id, email, sync } = accountOf(response);
    response.json({
      email,
      hasRecords: sync.clock > 0,
      people: await supporters.people(id),
    } satisfies AccountReply);
  });

  router.post('/people', signedIn(store), json(), async (request, response) => {
    const { code, name } = checked(acceptRequestSchema, request.body);
    const { id } = accountOf(response);
    await limit(response, 'acceptancesByAccount', id);
    const accountId = await supporters.accept(hashCode(code), id, clock.now());
    if (accountId && name) await supporters.change(accountId, id, { name });
    const person = (await supporters.people(id)).find((known) => known.id === accountId);
    if (!person) throw refusal('wrongInvitation');
    response.json(person);
  });

  router.patch('/people/:id', signedIn(store), json(), async (request, response) => {
    const named = checked(namePersonRequestSchema, request.body);
    if (!(await supporters.change(idOf(request), accountOf(response).id, named))) throw refusal('noAccess');
    response.sendStatus(204);
  });

  router.delete('/people/:id', signedIn(store), async (request, response) => {
    await supporters.remove(idOf(request), accountOf(response).id);
    response.sendStatus(204);
  });

  return router;
}
