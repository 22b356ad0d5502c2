import type { Request, Response } from 'express';

import { callerOf, networkOf } from './caller';
import type { Context } from './context';
import { createGate, whileWanted } from './gate';
import type { Use } from './rateLimits';

export const SLOWED_SIGN_IN_MS = 2000;
/** One customer of an IPv6 provider may hold a whole /48. */
const CUSTOMER_BITS = 48;

/** Bounds the guessing of passwords, in ways that a guesser cannot turn against the people who know theirs. */
export function createGuessLimit({ clock, limit, count, giveBack }: Context) {
  const slowLane = createGate({ running: Infinity, each: 1, waiting: 500 });
  const pause = () => new Promise<void>((resolve) => clock.after(SLOWED_SIGN_IN_MS, resolve));

  /**
   * Counts a sign-in as a wrong guess before it is checked, so that guesses sent together cannot pass
   * a limit. Gives the way to take that back.
   */
  return async (request: Request, response: Response, email: string) => {
    const [network, device] = callerOf(request);
    const uses: Use[] = [];
    const noted = (...use: Use) => uses[uses.push(use) - 1];

    await limit(response, ...noted('guessesByEmailAndDevice', email, network, device));
    await limit(response, ...noted('guessesByEmailAndNetwork', email, network));
    // A few networks can spend an address's allowance, so each one's first tries have another.
    const isFirst =
      (await count(...noted('firstGuesses', email, networkOf(request, CUSTOMER_BITS)))) === null;
    await limit(response, ...noted(isFirst ? 'firstGuessesByEmail' : 'guessesByEmail', email));
    if ((await count(...noted('guessesByNetwork', network))) !== null)
      await slowLane([network, device], whileWanted(response), pause);

    return () => Promise.all(uses.map((use) => giveBack(...use)));
  };
}
