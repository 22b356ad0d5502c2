import * as z from 'zod';

import type { Database } from '@/db/database';
import { putLocalValue } from '@/db/repos/localValues';
import { forgetServer } from '@/db/repos/sync';
import type { Secrets } from '@/device/system/types';
import { apiError, failureOf, type Api } from '@/services/api';
import type { Library } from '@/services/library';
import type { LocalValues } from '@/services/localValues';
import type { PasswordRequest, SignInReply } from '@/types/api';

const ownerSchema = z.object({ id: z.string(), email: z.string(), signedIn: z.boolean() });

/** Whose data a space holds. Signing out does not change that. */
export type Owner = z.infer<typeof ownerSchema>;

export const OWNER = 'owner';
export const tokenNameIn = (space: string) => `${space}.token`;
export const passwordNameIn = (space: string) => `${space}.password`;
export const ownerFrom = ({ accountId, email }: SignInReply): Owner => ({
  id: accountId,
  email,
  signedIn: true,
});

interface Dependencies {
  api: Api;
  db: Database;
  library: Library;
  local: LocalValues;
  secrets: Secrets;
  space: { name: string };
}

export function createAccountSession({ api, db, library, local, secrets, space }: Dependencies) {
  // Kept in the database, so a fresh install ignores a token that the keychain kept from an earlier one.
  const owner = local.define(OWNER, ownerSchema.nullable(), null);
  const tokenName = tokenNameIn(space.name);

  /** Offline, the token stays valid, but nobody holds it any more. */
  const revoke = (token: string) => void api.logout(token).catch(() => undefined);

  async function end(leaving: Owner | null) {
    await Promise.all([
      owner.set(leaving && { ...leaving, signedIn: false }),
      // A token that could not be removed is never read again.
      secrets.remove(tokenName).catch(() => undefined),
    ]);
  }

  /** Makes a call as the account. Without one it rejects as `signedOut`, and a 401 only signs out. */
  async function withToken<Reply>(call: (token: string) => Promise<Reply>): Promise<Reply> {
    const caller = owner.getState();
    if (!caller?.signedIn) throw apiError('signedOut');
    try {
      const token = await secrets.get(tokenName);
      // A phone restored from a backup has the database but not the keychain.
      if (token === null) throw apiError('signedOut');
      return await call(token);
    } catch (error) {
      // A late 401 says nothing about a sign-in made since.
      if (failureOf(error) === 'signedOut' && owner.getState() === caller) await end(caller);
      throw error;
    }
  }

  async function noteEmail(email: string) {
    const current = owner.getState();
    if (current && current.email !== email) await owner.set({ ...current, email });
  }

  return {
    owner,
    withToken,
    revoke,
    noteEmail,

    /** Learns of an address that was changed elsewhere. Offline, the old one stays on show. */
    async refreshEmail() {
      const asker = owner.getState();
      const account = await withToken((token) => api.account(token)).catch(() => null);
      if (account && owner.getState() === asker) await noteEmail(account.email);
    },

    /** Signs in here. Data that was not this account's becomes so, and is all sent to it. */
    async begin(reply: SignInReply) {
      const next = ownerFrom(reply);
      await secrets.set(tokenName, reply.token);
      await library.exclusively(() =>
        db.write(async (sql) => {
          if (owner.getState()?.id !== next.id) await forgetServer(sql);
          await putLocalValue(sql, OWNER, next);
        }),
      );
      await owner.set(next);
    },

    async signOut() {
      const token = await secrets.get(tokenName).catch(() => null);
      await end(owner.getState());
      if (token !== null) revoke(token);
    },

    /** The data stays, and belongs to nobody again. */
    async deleteAccount(request: PasswordRequest) {
      await withToken((token) => api.deleteAccount(token, request));
      await end(null);
      await secrets.remove(passwordNameIn(space.name)).catch(() => undefined);
    },
  };
}

export type AccountSession = ReturnType<typeof createAccountSession>;
