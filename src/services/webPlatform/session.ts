import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Secrets } from '@/device/system/types';
import { apiError, failureOf } from '@/services/api';
import { signInReplySchema } from '@/types/api';

import type { Ask } from './types';

/** Apart from any communicator's token, so that signing out here signs nobody else out. */
const NAME = 'sayleaf.supporter';

const signInSchema = signInReplySchema.extend({
  /** The supported person who was last chosen, with whom a new tab opens. */
  personId: z.uuid().nullable().default(null),
});
export type SignIn = z.infer<typeof signInSchema>;

/** The supporter's sign-in, which every tab shares. */
export function createSignIns(secrets: Secrets) {
  const keep = (signIn: SignIn) => secrets.set(NAME, JSON.stringify(signIn));

  async function recall(): Promise<SignIn | null> {
    try {
      return signInSchema.parse(JSON.parse((await secrets.get(NAME)) ?? ''));
    } catch {
      return null;
    }
  }

  async function rememberPerson(personId: string | null) {
    const signIn = await recall();
    if (signIn) await keep({ ...signIn, personId });
  }

  return { keep, recall, rememberPerson, forget: () => secrets.remove(NAME) };
}

export type SignIns = ReturnType<typeof createSignIns>;

interface Dependencies {
  accountId: string;
  signIns: SignIns;
  /** Another tab has signed out, or in to a different account. */
  onLeftElsewhere(): void;
}

/** Calls as one account. After a 401 they wait for a new sign-in, so no form or import is given up. */
export function createSession({ accountId, signIns, onLeftElsewhere }: Dependencies) {
  const expired = createStore(() => false);
  const ending = new AbortController();
  const { signal } = ending;
  const waiting: (() => void)[] = [];

  const ask: Ask = async (call) => {
    const signIn = await signIns.recall();
    if (!signal.aborted && signIn?.accountId !== accountId) onLeftElsewhere();
    if (signal.aborted || signIn?.accountId !== accountId) throw apiError('cancelled');
    try {
      return await call(signIn.token, { signal });
    } catch (error) {
      if (failureOf(error) !== 'signedOut') throw error;
    }
    // A late 401 says nothing about a sign-in made since.
    if ((await signIns.recall())?.token === signIn.token && !signal.aborted) {
      expired.setState(true);
      await new Promise<void>((goOn) => waiting.push(goOn));
    }
    return ask(call);
  };

  function resume() {
    expired.setState(false);
    for (const goOn of waiting.splice(0)) goOn();
  }

  return {
    accountId,
    ask,
    expired,
    resume,
    end() {
      ending.abort();
      resume();
    },
  };
}

export type Session = ReturnType<typeof createSession>;
