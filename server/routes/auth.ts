import { Router, type Response } from 'express';
import * as z from 'zod';

import {
  changeEmailRequestSchema,
  changePasswordRequestSchema,
  loginRequestSchema,
  passwordRequestSchema,
  recoverRequestSchema,
  registerRequestSchema,
  type RecoveryCodeReply,
  type SignInReply,
} from '@/types/api';

import { checked, json } from '../http/body';
import { callerOf, networkOf } from '../http/caller';
import type { Context } from '../http/context';
import { createGate, whileWanted } from '../http/gate';
import { createGuessLimit } from '../http/guesses';
import { accountOf, signedIn, tokenHashOf } from '../http/signedIn';
import { refusal } from '../refusal';
import { hashCode, hashPassword, isPassword, makeSecrets, makeToken, sha256 } from '../secrets';
import type { Account } from '../store/types';

/** Hashing shares Node's four worker threads with compression and files. */
const HASHING_GATE = { running: 2, each: 1, waiting: 500 };

const passwordChangeSchema = changePasswordRequestSchema.extend({ withRecoveryCode: z.boolean().optional() });

export function authRoutes(context: Context) {
  const { store, limit } = context;
  const { accounts } = store;
  const countAsGuess = createGuessLimit(context);
  const gate = createGate(HASHING_GATE);
  const inTurn = <Result>(response: Response, hash: () => Promise<Result>) =>
    gate(callerOf(response.req), whileWanted(response), hash);

  async function signIn(account: Account): Promise<SignInReply> {
    const token = makeToken();
    if (!(await accounts.addToken(account, sha256(token)))) throw refusal('wrongCredentials');
    return { token, accountId: account.id, email: account.email };
  }

  /** A device left signed in is not enough to take an account over, or to delete it. */
  async function confirmedAccount(response: Response, password: string) {
    const account = accountOf(response);
    await limit(response, 'passwordChecksByToken', tokenHashOf(response.req));
    if (!(await inTurn(response, () => isPassword(password, account.passwordHash))))
      throw refusal('wrongPassword');
    return account;
  }

  const router = Router();

  router.post('/auth/register', json(), async (request, response) => {
    const { email, password } = checked(registerRequestSchema, request.body);
    await limit(response, 'signUpsByDevice', ...callerOf(request));
    await limit(response, 'signUpsByNetwork', networkOf(request));
    const { recoveryCode, secrets } = await inTurn(response, () => makeSecrets(password));
    const account = await accounts.create(email, secrets);
    if (!account) throw refusal('emailTaken');
    response.json({ ...(await signIn(account)), recoveryCode } satisfies RecoveryCodeReply);
  });

  router.post('/auth/login', json(), async (request, response) => {
    const { email, password } = checked(loginRequestSchema, request.body);
    const forgive = await countAsGuess(request, response, email);
    const account = await accounts.byEmail(email);
    // An unknown address takes as long to refuse as a wrong password.
    const isRight = await inTurn(response, () =>
      account ? isPassword(password, account.passwordHash) : hashPassword(password).then(() => false),
    );
    if (!account || !isRight) throw refusal('wrongCredentials');
    await forgive();
    response.json(await signIn(account));
  });

  router.post('/auth/recover', json(), async (request, response) => {
    const { email, recoveryCode: given, newPassword } = checked(recoverRequestSchema, request.body);
    await limit(response, 'recoveriesByEmailAndDevice', email, ...callerOf(request));
    const account = await accounts.byEmail(email);
    if (account?.recoveryHash !== hashCode(given)) throw refusal('wrongRecoveryCode');
    const { recoveryCode, secrets } = await inTurn(response, () => makeSecrets(newPassword));
    if (!(await accounts.replaceSecrets(account, secrets))) throw refusal('wrongRecoveryCode');
    response.json({
      ...(await signIn({ ...account, ...secrets })),
      recoveryCode,
    } satisfies RecoveryCodeReply);
  });

  router.post('/auth/logout', signedIn(store), async (request, response) => {
    await accounts.removeToken(tokenHashOf(request));
    response.sendStatus(204);
  });

  router.post('/auth/password', signedIn(store), json(), async (request, response) => {
    const { password, newPassword, withRecoveryCode } = checked(passwordChangeSchema, request.body);
    const account = await confirmedAccount(response, password);
    const { recoveryCode, secrets } = await inTurn(response, () => makeSecrets(newPassword));
    if (!(await accounts.replaceSecrets(account, secrets, tokenHashOf(request))))
      throw refusal('wrongPassword');
    if (withRecoveryCode) response.json({ recoveryCode });
    else response.sendStatus(204);
  });

  router.post('/auth/recovery-code', signedIn(store), json(), async (request, response) => {
    const { password } = checked(passwordRequestSchema, request.body);
    const account = await confirmedAccount(response, password);
    const { recoveryCode, secrets } = await inTurn(response, () => makeSecrets(password));
    if (!(await accounts.change(account, secrets))) throw refusal('wrongPassword');
    response.json({ recoveryCode });
  });

  router.post('/auth/email', signedIn(store), json(), async (request, response) => {
    const { password, newEmail } = checked(changeEmailRequestSchema, request.body);
    const account = await confirmedAccount(response, password);
    if (!(await accounts.change(account, { email: newEmail }))) throw refusal('wrongPassword');
    response.sendStatus(204);
  });

  router.post('/auth/delete', signedIn(store), json(), async (request, response) => {
    const { password } = checked(passwordRequestSchema, request.body);
    const account = await confirmedAccount(response, password);
    await accounts.remove(account.id);
    response.sendStatus(204);
  });

  return router;
}
