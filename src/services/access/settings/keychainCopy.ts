import type { Secrets } from '@/device/system/types';

import type { AccessMethod } from '../types';
import { methodSchema } from './trial';

const NAME = 'sayleaf.access';

/** Keeps a copy outside the database, for the screens that show when it will not open. */
export const rememberMethod = (secrets: Secrets, method: AccessMethod) =>
  secrets.set(NAME, JSON.stringify(method));

export const recallMethod = (secrets: Secrets): Promise<AccessMethod | null> =>
  secrets
    .get(NAME)
    .then((stored) => (stored === null ? null : methodSchema.parse(JSON.parse(stored))))
    .catch(() => null);
