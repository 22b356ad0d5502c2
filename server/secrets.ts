import { createHash, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

export const sha256 = (content: string | Uint8Array) => createHash('sha256').update(content).digest('hex');

/** Argon2id at the cost that OWASP advises. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// One keyboard writes å as one code point and another as two.
export const hashPassword = (password: string) => hash(password.normalize(), COST);
export const isPassword = (password: string, passwordHash: string) =>
  verify(passwordHash, password.normalize());

/** Random enough that a fast hash protects it, as is a recovery code. */
export const makeToken = () => randomBytes(32).toString('base64url');

/** Crockford's base 32, which has no letters that look like digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Groups of four, each worth 20 bits. */
function makeCode(groups: number) {
  const group = () =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return Array.from({ length: groups }, group).join('-');
}

export const makeInvitationCode = () => makeCode(3);

/** Forgives what happens to a code that is copied from paper. */
export const hashCode = (code: string) =>
  sha256(
    code
      .toUpperCase()
      .replace(/[\s\p{Pd}]/gu, '')
      .replaceAll('O', '0')
      .replace(/[IL]/g, '1'),
  );

/** What to store for a new password, and the new recovery code that goes with it. */
export async function makeSecrets(password: string) {
  const recoveryCode = makeCode(4);
  const secrets = {
    passwordHash: await hashPassword(password),
    recoveryHash: hashCode(recoveryCode),
  };
  return { recoveryCode, secrets };
}
