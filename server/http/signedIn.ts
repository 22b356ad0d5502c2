import type { Request, RequestHandler, Response } from 'express';

import { refusal } from '../refusal';
import { sha256 } from '../secrets';
import type { Account, Store } from '../store/types';
import { deviceOf } from './caller';
import { createGate, whileWanted, type GateSize } from './gate';

export function tokenHashOf(request: Request) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw refusal('signedOut');
  return sha256(token);
}

export async function identify(store: Store, request: Request) {
  const account = await store.accounts.byToken(tokenHashOf(request));
  if (!account) throw refusal('signedOut');
  return account;
}

/** Goes before the body parser, so that a stranger's upload is never held in memory. */
export const signedIn =
  (store: Store): RequestHandler =>
  async (request, response, next) => {
    response.locals.account = await identify(store, request);
    next();
  };

/** The account that `signedIn` found. */
export const accountOf = (response: Response): Account => response.locals.account;

/** A gate at which signed-in accounts take turns. */
export function createAccountGate(size: GateSize) {
  const gate = createGate(size);
  return <Result>(response: Response, job: () => Promise<Result>, signal = whileWanted(response)) =>
    gate([accountOf(response).id, deviceOf(response.req)], signal, job);
}
