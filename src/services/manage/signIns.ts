import type { Secrets } from '@/device/system/types';
import { signInReplySchema, type SignInReply } from '@/types/api';

/** Apart from any communicator's token, so that signing out here signs nobody else out. */
const NAME = 'sayleaf.supporter';

/** The supporter's sign-in, which every tab shares. The web platform stores nothing else. */
export const createSignIns = (secrets: Secrets) => ({
  keep: (signIn: SignInReply) => secrets.set(NAME, JSON.stringify(signIn)),
  forget: () => secrets.remove(NAME),
  async recall(): Promise<SignInReply | null> {
    try {
      return signInReplySchema.parse(JSON.parse((await secrets.get(NAME)) ?? ''));
    } catch {
      return null;
    }
  },
});

export type SignIns = ReturnType<typeof createSignIns>;
