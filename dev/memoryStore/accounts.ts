import { randomUUID } from 'node:crypto';

import { refusal } from '../../server/refusal';
import { sha256 } from '../../server/secrets';
import type { Account, AccountStore } from '../../server/store/types';
import type { AccountData, AccountsById } from './accountData';

/** An address has the same id after a restart, so the app knows the account and sends its data again. */
const idFor = (seed: string) =>
  sha256(seed).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

export function accountStore(accountsById: AccountsById): AccountStore {
  const removed = new Set<string>();
  const find = (matches: (data: AccountData) => boolean) =>
    structuredClone([...accountsById.values()].find(matches)?.account);
  const byEmail = (email: string) => find(({ account }) => account.email === email);

  function ifUnchanged({ id, passwordHash }: Account) {
    const data = accountsById.get(id);
    return data?.account.passwordHash === passwordHash ? data : undefined;
  }

  return {
    async create(email, secrets) {
      if (byEmail(email)) return undefined;
      let id = idFor(email);
      while (removed.has(id) || accountsById.has(id)) id = idFor(id);
      const account = { id, email, ...secrets, sync: { clock: 0, floor: 0, generation: randomUUID() } };
      accountsById.set(id, {
        account,
        tokens: new Set(),
        records: new Map(),
        setAside: new Map(),
        media: new Map(),
        clockGaps: [],
        invitations: new Map(),
        supporters: new Map(),
      });
      return structuredClone(account);
    },
    byEmail: async (email) => byEmail(email),
    byToken: async (hash) => find(({ tokens }) => tokens.has(hash)),
    addToken: async (account, hash) => Boolean(ifUnchanged(account)?.tokens.add(hash)),
    async removeToken(hash) {
      for (const { tokens } of accountsById.values()) tokens.delete(hash);
    },
    async change(account, fields) {
      const holder = 'email' in fields && byEmail(fields.email);
      if (holder && holder.id !== account.id) throw refusal('emailTaken');
      const data = ifUnchanged(account);
      return Boolean(data && Object.assign(data.account, fields));
    },
    async replaceSecrets(account, secrets, keptTokenHash) {
      const data = ifUnchanged(account);
      if (!data) return false;
      Object.assign(data.account, secrets);
      data.invitations.clear();
      data.tokens = new Set([...data.tokens].filter((hash) => hash === keptTokenHash));
      return true;
    },
    async remove(accountId) {
      accountsById.delete(accountId);
      removed.add(accountId);
    },
  };
}
