import { Router, type Response } from 'express';

import {
  changePasswordRequestSchema,
  deleteAccountRequestSchema,
  loginRequestSchema,
  recoverRequestSchema,
  registerRequestSchema,
  type RecoveryCodeReply,
  type SignInReply,
} from '@/types/api';

import { checked, json } from '../http/body';
import type { Context } from '../http/context';
import { networkOf } from '../http/rateLimits';
import { accountOf, signedIn, tokenHashOf } from '../http/signedIn';
import { refusal } from '../refusal';
import { hashPassword, hashRecoveryCode, isPassword, makeSecrets, makeToken, sha256 } from '../secrets';
import type { Account } from '../store/types';

export function authRoutes({ store, limit }: Context) {
  const { accounts } = store;

  async function signIn(account: Account): Promise<SignInReply> {
    const token = makeToken();
    if (!(await accounts.addToken(account, sha256(token)))) throw refusal('wrongCredentials');
    return { token, accountId: account.id, email: account.email };
  }

  /** A device left signed in is not enough to take an account over, or to delete it. */
  async function confirmedAccount(response: Response, password: string) {
    const account = accountOf(response);
    await limit(response, 'passwordChecksByAccount', account.id);
    if (!(await isPassword(password, account.passwordHash))) throw refusal('wrongPassword');
    return account;
  }

  const router = Router();

  router.post('/auth/register', json(), async (request, response) => {
    const { email, password } = checked(registerRequestSchema, request.body);
    await limit(response, 'signUpsByNetwork', networkOf(request));
    const { recoveryCode, secrets } = await makeSecrets(password);
    const account = await accounts.create(email, secrets);
    if (!account) throw refusal('emailTaken');
    response.json({ ...(await signIn(account)), recoveryCode } satisfies RecoveryCodeReply);
  });

  router.post('/auth/login', json(), async (request, response) => {
    const { email, password } = checked(loginRequestSchema, request.body);
    await limit(response, 'signInsByNetwork', networkOf(request));
    await limit(response, 'signInsByEmailAndNetwork', email, networkOf(request));
    await limit(response, 'signInsByEmail', email);
    const account = await accounts.byEmail(email);
    // An unknown address takes as long to refuse as a wrong password.
    if (!account) await hashPassword(password);
    if (!account || !(await isPassword(password, account.passwordHash))) throw refusal('wrongCredentials');
    response.json(await signIn(account));
  });

  router.post('/auth/recover', json(), async (request, response) => {
    const { email, recoveryCode: given, newPassword } = checked(recoverRequestSchema, request.body);
    await limit(response, 'signInsByNetwork', networkOf(request));
    const account = await accounts.byEmail(email);
    if (account?.recoveryHash !== hashRecoveryCode(given)) throw refusal('wrongRecoveryCode');
    const { recoveryCode, secrets } = await makeSecrets(newPassword);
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
    const { password, newPassword } = checked(changePasswordRequestSchema, request.body);
    const account = await confirmedAccount(response, password);
    const secrets = { passwordHash: await hashPassword(newPassword), recoveryHash: account.recoveryHash };
    if (!(await accounts.replaceSecrets(account, secrets, tokenHashOf(request))))
      throw refusal('wrongPassword');
    response.sendStatus(204);
  });

  router.post('/auth/delete', signedIn(store), json(), async (request, response) => {
    const { password } = checked(deleteAccountRequestSchema, request.body);
    const account = await confirmedAccount(response, password);
    await accounts.remove(account.id);
    response.sendStatus(204);
  });

  return router;
}
