import * as z from 'zod';

import type { Database, SqlWriter } from '@/db/database';
import { putLocalValue, readLocalValues } from '@/db/repos/localValues';
import { putStartingRecords } from '@/db/repos/records';
import type { Secrets } from '@/device/system/types';
import { methodOf } from '@/services/access';
import type { Library } from '@/services/library';
import type { LocalValue, LocalValues } from '@/services/localValues';
import type { SignInReply } from '@/types/api';
import { DEFAULT_SETTINGS, type AccessOptions } from '@/types/records';

import { OWNER, ownerFrom, tokenNameIn, type Owner } from './session';

interface Dependencies {
  db: Database;
  library: Library;
  local: LocalValues;
  secrets: Secrets;
  space: { name: string; switchTo(name: string): Promise<void> };
  owner: LocalValue<Owner | null>;
  /** How many spaces the device can hold. */
  capacity: number;
  openSpace(name: string): Promise<Database>;
  accessInForce(): AccessOptions;
  uuid(): string;
}

const OWNERS = 'spaceOwners';
const ACCESS_METHOD = 'confirmedAccess';
/** The local values that a new space starts with: how the device is worked, and nothing that was said. */
const INHERITED = [ACCESS_METHOD, 'onboarded', 'interfaceLang', 'bluetoothKeyboard'];

/** The spaces on this device. Each one that is left tells the next whose they all are. */
export function createSpaces(deps: Dependencies) {
  const { db, library, local, secrets, space, owner } = deps;
  const told = local.define(OWNERS, z.record(z.string(), z.string().nullable()), {});
  const others = () => Object.entries(told.getState()).filter(([name]) => name !== space.name);
  const owners = () => ({ ...Object.fromEntries(others()), [space.name]: owner.getState()?.id ?? null });

  /** Another space that belongs to this account or, given null, to nobody. */
  const ownedBy = (accountId: string | null) => others().find(([, id]) => id === accountId)?.[0];

  function nameFor(accountId: string) {
    // A name that follows from the account can be found again when the keychain is lost.
    const usual = `sayleaf-${accountId}`;
    return ownedBy(accountId) ?? (usual in owners() ? `sayleaf-${deps.uuid()}` : usual);
  }

  /** Whoever is at the device must be able to go on working it. The space's own method comes as a trial. */
  async function handOverControls(sql: SqlWriter) {
    const [ours, theirs] = await Promise.all([readLocalValues(db), readLocalValues(sql)]);
    const isNew = theirs.size === 0;
    const names = isNew ? INHERITED : methodOf(deps.accessInForce()).needs.handsFree ? [ACCESS_METHOD] : [];
    for (const name of names) if (ours.has(name)) await putLocalValue(sql, name, ours.get(name));
    if (!isNew) return;
    const access = { ...DEFAULT_SETTINGS.access, ...deps.accessInForce() };
    const settings = [library.settings('profile'), library.settings('appearance'), access];
    await putStartingRecords(
      sql,
      settings.map((record) => ({ ...record, updatedAt: 0, editId: '' })),
    );
  }

  async function moveTo(name: string, arriving?: Owner) {
    const target = await deps.openSpace(name);
    await target
      .write(async (sql) => {
        await handOverControls(sql);
        await putLocalValue(sql, OWNERS, owners());
        if (arriving) await putLocalValue(sql, OWNER, arriving);
      })
      .finally(target.close);
    await space.switchTo(name);
  }

  return {
    ownedBy,
    moveTo,
    hasRoomFor: (accountId: string) =>
      ownedBy(accountId) !== undefined || others().length + 1 < deps.capacity,
    /** Opens the account's own space, signed in. This runtime closes. */
    async enterAs(reply: SignInReply) {
      const name = nameFor(reply.accountId);
      await secrets.set(tokenNameIn(name), reply.token);
      await moveTo(name, ownerFrom(reply));
    },
  };
}

export type Spaces = ReturnType<typeof createSpaces>;
