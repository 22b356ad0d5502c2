import { and, eq, gt, lte } from 'drizzle-orm';

import { refusal } from '../refusal';
import { ACCOUNT, holdSecrets } from './accounts';
import { inTransaction, type Database } from './database';
import { accounts, invitations, supporters } from './schema';
import type { SupporterStore } from './types';

const pair = (accountId: string, supporterId: string) =>
  and(eq(supporters.accountId, accountId), eq(supporters.supporterId, supporterId));

const OTHER_SIDE = { id: accounts.id, email: accounts.email, seesNotes: supporters.seesNotes };

export const supporterStore = (db: Database): SupporterStore => ({
  invite: (account, invitation, codeHash) =>
    inTransaction(db, async (tx) => {
      if (!(await holdSecrets(tx, account))) return false;
      await tx.insert(invitations).values({ ...invitation, accountId: account.id, codeHash });
      return true;
    }),

  invitations: (accountId, now) =>
    db
      .select({ id: invitations.id, seesNotes: invitations.seesNotes, expiresAt: invitations.expiresAt })
      .from(invitations)
      .where(and(eq(invitations.accountId, accountId), gt(invitations.expiresAt, now)))
      .orderBy(invitations.expiresAt),

  async withdraw(accountId, id) {
    await db.delete(invitations).where(and(eq(invitations.accountId, accountId), eq(invitations.id, id)));
  },

  accept: (codeHash, supporterId, now) =>
    inTransaction(db, async (tx) => {
      const [invitation] = await tx
        .delete(invitations)
        .where(and(eq(invitations.codeHash, codeHash), gt(invitations.expiresAt, now)))
        .returning({ accountId: invitations.accountId, seesNotes: invitations.seesNotes });
      if (invitation?.accountId === supporterId) throw refusal('ownInvitation');
      if (invitation)
        await tx
          .insert(supporters)
          .values({ ...invitation, supporterId, codeHash })
          .onConflictDoUpdate({
            target: [supporters.accountId, supporters.supporterId],
            set: { seesNotes: invitation.seesNotes, codeHash },
          });
      const accepted = await tx
        .select({ accountId: supporters.accountId })
        .from(supporters)
        .where(and(eq(supporters.supporterId, supporterId), eq(supporters.codeHash, codeHash)));
      return accepted.at(0)?.accountId;
    }),

  of: (accountId) =>
    db
      .select({ ...OTHER_SIDE, lastChangeAt: supporters.lastChangeAt })
      .from(supporters)
      .innerJoin(accounts, eq(accounts.id, supporters.supporterId))
      .where(eq(supporters.accountId, accountId))
      .orderBy(accounts.email),

  people: (supporterId) =>
    db
      .select({ ...OTHER_SIDE, name: supporters.name })
      .from(supporters)
      .innerJoin(accounts, eq(accounts.id, supporters.accountId))
      .where(eq(supporters.supporterId, supporterId))
      .orderBy(accounts.email),

  async access(accountId, supporterId) {
    const found = await db
      .select({ ...ACCOUNT, seesNotes: supporters.seesNotes })
      .from(supporters)
      .innerJoin(accounts, eq(accounts.id, supporters.accountId))
      .where(pair(accountId, supporterId));
    return found.at(0);
  },

  change: async (accountId, supporterId, fields) =>
    (await db.update(supporters).set(fields).where(pair(accountId, supporterId))).rowCount !== 0,

  async remove(accountId, supporterId) {
    await db.delete(supporters).where(pair(accountId, supporterId));
  },

  async purgeInvitations(now) {
    await db.delete(invitations).where(lte(invitations.expiresAt, now));
  },
});
