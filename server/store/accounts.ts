import DataLoader from 'dataloader';
import { and, eq, ne, sql } from 'drizzle-orm';

import { refusal } from '../refusal';
import { inTransaction, type Database, type Transaction } from './database';
import { accounts, invitations, tokens } from './schema';
import type { Account, AccountStore } from './types';

export const SYNC_POSITION = {
  clock: accounts.syncClock,
  floor: accounts.syncFloor,
  // Restoring a dump makes the table anew, usually under another id, which renews every generation.
  generation: sql<string>`${accounts.generation} || '.' || ${accounts}.tableoid`,
};

export const ACCOUNT = {
  id: accounts.id,
  email: accounts.email,
  passwordHash: accounts.passwordHash,
  recoveryHash: accounts.recoveryHash,
  sync: SYNC_POSITION,
};

/** Waits for the account's other writers. Taking this lock first rules deadlocks out. False if it is gone. */
export async function lockAccount(tx: Transaction, accountId: string) {
  const found = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  return found.length > 0;
}

/** Every change of secrets salts the password anew, so its hash stands for both. */
const unchanged = ({ id, passwordHash }: Account) =>
  and(eq(accounts.id, id), eq(accounts.passwordHash, passwordHash));

/** Keeps the secrets as they were when `account` was read, until the transaction ends. False if it is too late. */
export async function holdSecrets(tx: Transaction, account: Account) {
  return (
    (await tx.select({ id: accounts.id }).from(accounts).where(unchanged(account)).for('share')).length > 0
  );
}

const UNIQUE_VIOLATION = '23505';

export function accountStore(db: Database): AccountStore {
  const holders = db
    .select({ ...ACCOUNT, tokenHash: tokens.hash })
    .from(tokens)
    .innerJoin(accounts, eq(accounts.id, tokens.accountId))
    .where(sql`${tokens.hash} = any(${sql.placeholder('hashes')})`)
    .prepare('accounts_by_token');
  // Nearly every request has a token, so those that arrive together share one query. No answer is kept.
  const byToken = new DataLoader(
    async (hashes: readonly string[]) => {
      const rows = await holders.execute({ hashes });
      const found = new Map(rows.map(({ tokenHash, ...account }) => [tokenHash, account]));
      return hashes.map((hash) => found.get(hash));
    },
    { cache: false, batchScheduleFn: (run) => setImmediate(run) },
  );

  return {
    async create(email, secrets) {
      const [account] = await db
        .insert(accounts)
        .values({ email, ...secrets })
        .onConflictDoNothing()
        .returning({ id: accounts.id, ...SYNC_POSITION });
      if (!account) return undefined;
      const { id, ...sync } = account;
      return { id, email, ...secrets, sync };
    },

    byEmail: async (email) =>
      (await db.select(ACCOUNT).from(accounts).where(eq(accounts.email, email))).at(0),

    byToken: (hash) => byToken.load(hash),

    addToken: (account, hash) =>
      inTransaction(db, async (tx) => {
        if (!(await holdSecrets(tx, account))) return false;
        await tx.insert(tokens).values({ hash, accountId: account.id });
        return true;
      }),

    async removeToken(hash) {
      await db.delete(tokens).where(eq(tokens.hash, hash));
    },

    change: (account, fields) =>
      db
        .update(accounts)
        .set(fields)
        .where(unchanged(account))
        .then(
          ({ rowCount }) => rowCount !== 0,
          (error) => Promise.reject(error.cause?.code === UNIQUE_VIOLATION ? refusal('emailTaken') : error),
        ),

    replaceSecrets: (account, secrets, keptTokenHash = '') =>
      inTransaction(db, async (tx) => {
        const { rowCount } = await tx.update(accounts).set(secrets).where(unchanged(account));
        if (rowCount === 0) return false;
        await tx.delete(tokens).where(and(eq(tokens.accountId, account.id), ne(tokens.hash, keptTokenHash)));
        await tx.delete(invitations).where(eq(invitations.accountId, account.id));
        return true;
      }),

    async remove(accountId) {
      await db.delete(accounts).where(eq(accounts.id, accountId));
    },
  };
}
