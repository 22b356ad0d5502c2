import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Database, SqlWriter } from '@/db/database';
import { putLocalValue, readLocalValues } from '@/db/repos/localValues';
import { putStartingRecords } from '@/db/repos/records';
import type { Device } from '@/device/types';
import { unchosen } from '@/lib/records';
import { methodOf } from '@/services/access';
import { apiError } from '@/services/api';
import type { Library } from '@/services/library';
import type { LocalValue, LocalValues } from '@/services/localValues';
import { isSpaceDamaged, openSpaceFile } from '@/services/rescue';
import type { Credentials, SignInReply } from '@/types/api';
import { DEFAULT_SETTINGS, type AccessOptions } from '@/types/records';

import { OWNER, ownerFrom, passwordNameIn, tokenNameIn, type Owner } from './session';

interface Dependencies {
  db: Database;
  library: Library;
  local: LocalValues;
  device: Device;
  space: { name: string; durable: boolean; switchTo(name: string): Promise<void> };
  owner: LocalValue<Owner | null>;
  /** How many spaces the device can hold. */
  capacity: number;
  accessInForce(): AccessOptions;
}

const OWNERS = 'spaceOwners';
const OWNERS_MARKER = 'sayleaf.owners';
/** A local value: the space whose data this one has yet to add to its own. */
export const TO_ADD = 'spaceToAdd';
const ACCESS_METHOD = 'confirmedAccess';
/** The local values that a new space starts with: how the device is worked, and nothing that was said. */
const INHERITED = [ACCESS_METHOD, 'onboarded', 'interfaceLang', 'bluetoothKeyboard'];

interface PasswordQuestion {
  email: string;
  /** An empty password goes on without one, and null leaves the space open. */
  answer(password: string | null): void;
}

/** The spaces on this device. Each one that is left tells the next whose they all are. */
export function createSpaces(deps: Dependencies) {
  const { db, library, local, device, space, owner } = deps;
  const { crypto, markers, secrets } = device;
  const told = local.define(OWNERS, z.record(z.string(), z.string().nullable()), {});
  const known = { ...markedOwners(), ...told.getState() };
  const others = () => Object.entries(known).filter(([name]) => name !== space.name);
  const owners = () => ({ ...Object.fromEntries(others()), [space.name]: owner.getState()?.id ?? null });
  const passwordQuestion = createStore<PasswordQuestion | null>(() => null);

  /** The copy that outlasts a damaged database. */
  function markedOwners(): Record<string, string | null> {
    try {
      return space.durable ? JSON.parse(markers.get(OWNERS_MARKER) ?? '{}') : {};
    } catch {
      return {};
    }
  }

  const hidden = () => others().flatMap(([name, id]) => (id === null ? [] : [name]));

  /** Another space that belongs to this account or, given null, to nobody. */
  const ownedBy = (accountId: string | null) => others().find(([, id]) => id === accountId)?.[0];

  function nameFor(accountId: string) {
    // A name that follows from the account can be found again when the keychain is lost.
    const usual = `sayleaf-${accountId}`;
    return usual in owners() ? `sayleaf-${crypto.uuid()}` : usual;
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
    await putStartingRecords(sql, settings.map(unchosen));
  }

  async function moveTo(name: string, prepare?: (sql: SqlWriter) => Promise<void>) {
    markers.set(OWNERS_MARKER, JSON.stringify(owners()));
    try {
      const target = await openSpaceFile(device, name);
      await target
        .write(async (sql) => {
          await handOverControls(sql);
          await putLocalValue(sql, OWNERS, owners());
          await prepare?.(sql);
        })
        .finally(target.close);
    } catch (error) {
      // A damaged space can be repaired only once it is the open one.
      if (!(await isSpaceDamaged(device, name))) throw error;
    }
    await space.switchTo(name);
  }

  const hashOf = async ({ email, password }: Credentials, salt: string) =>
    `${salt}:${await crypto.hashPassword(password, salt + email)}`;

  /** Lets these credentials open the space when its account, or its server, is gone. */
  const lockWith = async (credentials: Credentials, name = space.name) =>
    secrets.set(passwordNameIn(name), await hashOf(credentials, crypto.uuid()));

  /**
   * Whether the open space may be hidden. With no password kept, as after a sign-in on 1.0.0, only its
   * account could open it again, and that may be gone. So whoever has it open is asked for one.
   */
  async function mayHide() {
    const { email } = owner.getState() ?? {};
    if (!email || (await secrets.get(passwordNameIn(space.name))) !== null) return true;
    const password = await new Promise<string | null>((answer) =>
      passwordQuestion.setState({ email, answer }),
    );
    passwordQuestion.setState(null);
    if (password) await lockWith({ email, password });
    return password !== null;
  }

  async function open(name: string) {
    if (await mayHide()) await moveTo(name);
  }

  async function isLockedWith(name: string, credentials: Credentials) {
    const stored = await secrets.get(passwordNameIn(name));
    return stored !== null && stored === (await hashOf(credentials, stored.split(':')[0]));
  }

  return {
    ownedBy,
    mayHide,
    passwordQuestion,
    open,
    lockWith,
    hasHidden: hidden().length > 0,
    hasRoom: others().length + 1 < deps.capacity,

    /** Opens, signed out, the space that was last signed in to with these. */
    async unlock(credentials: Credentials) {
      for (const name of hidden()) {
        if (await isLockedWith(name, credentials)) return open(name);
      }
      throw apiError('wrongCredentials');
    },

    /** Opens the account's own space, signed in, and has it copy this one's data if asked. This runtime closes. */
    async enterAs(reply: SignInReply, password: string, { adding }: { adding: boolean }) {
      const name = ownedBy(reply.accountId) ?? nameFor(reply.accountId);
      await secrets.set(tokenNameIn(name), reply.token);
      await lockWith({ email: reply.email, password }, name);
      await moveTo(name, async (sql) => {
        await putLocalValue(sql, OWNER, ownerFrom(reply));
        if (adding) await putLocalValue(sql, TO_ADD, space.name);
      });
    },
  };
}

export type Spaces = ReturnType<typeof createSpaces>;
