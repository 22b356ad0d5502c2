export { createAccountSession, type AccountSession } from './session';
export { signIn } from './signIn';
export { createSpaces, TO_ADD } from './spaces';
