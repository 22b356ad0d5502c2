import { refusal } from '../../server/refusal';
import type { SupporterStore } from '../../server/store/types';
import { dataOf, type AccountsById } from './accountData';

const byEmail = (a: { email: string }, b: { email: string }) => a.email.localeCompare(b.email);

export const supporterStore = (accountsById: AccountsById): SupporterStore => ({
  async invite({ id, passwordHash }, invitation, codeHash) {
    const { account, invitations } = dataOf(accountsById, id);
    return account.passwordHash === passwordHash && Boolean(invitations.set(codeHash, invitation));
  },

  invitations: async (accountId, now) =>
    [...dataOf(accountsById, accountId).invitations.values()].filter(({ expiresAt }) => expiresAt > now),

  async withdraw(accountId, id) {
    const { invitations } = dataOf(accountsById, accountId);
    for (const [codeHash, invitation] of invitations) if (invitation.id === id) invitations.delete(codeHash);
  },

  async accept(codeHash, supporterId, now) {
    for (const { account, invitations, supporters } of accountsById.values()) {
      const invitation = invitations.get(codeHash);
      if (invitation && invitation.expiresAt > now) {
        if (account.id === supporterId) throw refusal('ownInvitation');
        invitations.delete(codeHash);
        const before = supporters.get(supporterId) ?? { name: '', lastChangeAt: null };
        supporters.set(supporterId, { ...before, seesNotes: invitation.seesNotes, codeHash });
      }
      if (supporters.get(supporterId)?.codeHash === codeHash) return account.id;
    }
  },

  of: async (accountId) =>
    [...dataOf(accountsById, accountId).supporters]
      .flatMap(([id, { seesNotes, lastChangeAt }]) => {
        const email = accountsById.get(id)?.account.email;
        return email ? { id, email, seesNotes, lastChangeAt } : [];
      })
      .sort(byEmail),

  people: async (supporterId) =>
    [...accountsById.values()]
      .flatMap(({ account: { id, email }, supporters }) => {
        const found = supporters.get(supporterId);
        return found ? { id, email, seesNotes: found.seesNotes, name: found.name } : [];
      })
      .sort(byEmail),

  async access(accountId, supporterId) {
    const data = accountsById.get(accountId);
    const found = data?.supporters.get(supporterId);
    return data && found && { ...structuredClone(data.account), seesNotes: found.seesNotes };
  },

  async change(accountId, supporterId, fields) {
    const found = accountsById.get(accountId)?.supporters.get(supporterId);
    return Boolean(found && Object.assign(found, fields));
  },

  remove: async (accountId, supporterId) => void accountsById.get(accountId)?.supporters.delete(supporterId),

  async purgeInvitations(now) {
    for (const { invitations } of accountsById.values()) {
      for (const [codeHash, { expiresAt }] of invitations) if (expiresAt <= now) invitations.delete(codeHash);
    }
  },
});
