import { secondsInMinute } from 'date-fns/constants';
import type { Response } from 'express';
import { RateLimiterRes } from 'rate-limiter-flexible';

import { refusal } from '../refusal';
import { sha256 } from '../secrets';
import type { RateStore } from '../store/types';

/**
 * A whole care home shares one network. A device is counted first, and what it is refused does not
 * count against its network, so one device cannot spend its neighbours' allowance.
 */
export const RATE_LIMITS = {
  signUpsByDevice: { max: 60, minutes: 60 },
  signUpsByNetwork: { max: 200, minutes: 60 },
  guessesByEmailAndDevice: { max: 15, minutes: 15 },
  guessesByEmailAndNetwork: { max: 30, minutes: 15 },
  guessesByEmail: { max: 200, minutes: 60 },
  /** How many of a network's guesses at one address count as its first. */
  firstGuesses: { max: 3, minutes: 60 },
  firstGuessesByEmail: { max: 1000, minutes: 60 },
  /** Past this a network is slowed, and not refused. */
  guessesByNetwork: { max: 100, minutes: 15 },
  recoveriesByEmailAndDevice: { max: 15, minutes: 15 },
  /** By token, so that a device in the wrong hands cannot keep the owner from changing the password. */
  passwordChecksByToken: { max: 10, minutes: 15 },
  invitationsByAccount: { max: 30, minutes: 60 },
  acceptancesByAccount: { max: 100, minutes: 60 },
  engineCallsByAccount: { max: 30, minutes: 1 },
  /** A voice may speak every word as it is typed. */
  speechByDevice: { max: 600, minutes: 1 },
  speechByNetwork: { max: 4800, minutes: 1 },
  trainingByDevice: { max: 40, minutes: 60 },
  trainingByNetwork: { max: 100, minutes: 60 },
};
export type RateLimits = typeof RATE_LIMITS;

/** A limit, and who is being counted against it. */
export type Use = [name: keyof RateLimits, ...who: string[]];

export function createLimiter(counter: RateStore['counter'], limits: RateLimits) {
  const counters = Object.fromEntries(
    Object.entries(limits).map(([name, { max, minutes }]) => [
      name,
      counter({ keyPrefix: name, points: max, duration: minutes * secondsInMinute }),
    ]),
  );
  const keyOf = (who: string[]) => sha256(JSON.stringify(who));

  /** Counts one use. Gives the seconds until the window ends if its allowance is spent, and otherwise null. */
  const count = (...[name, ...who]: Use) =>
    counters[name].consume(keyOf(who)).then(
      () => null,
      (spent) =>
        spent instanceof RateLimiterRes ? Math.ceil(spent.msBeforeNext / 1000) : Promise.reject(spent),
    );

  return {
    count,
    giveBack: (...[name, ...who]: Use) => counters[name].reward(keyOf(who)),
    /** Counts one use, and refuses once the allowance is spent. */
    async limit(response: Response, ...use: Use) {
      const wait = await count(...use);
      if (wait === null) return;
      response.setHeader('Retry-After', wait);
      throw refusal('rateLimited');
    },
  };
}
export type Limiter = ReturnType<typeof createLimiter>;
