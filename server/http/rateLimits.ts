import { millisecondsInMinute } from 'date-fns/constants';
import type { Request, Response } from 'express';
import ipaddr from 'ipaddr.js';

import type { Clock } from '@/lib/clock';

import { refusal } from '../refusal';
import { sha256 } from '../secrets';
import type { RateStore } from '../store/types';

/** Limits by network are generous, since a whole clinic or care home shares one address. */
export const RATE_LIMITS = {
  signUpsByNetwork: { max: 20, minutes: 60 },
  signInsByNetwork: { max: 100, minutes: 15 },
  /** The tight limit is for one network, so that a stranger's guesses do not lock the owner out. */
  signInsByEmailAndNetwork: { max: 15, minutes: 15 },
  signInsByEmail: { max: 200, minutes: 60 },
  passwordChecksByAccount: { max: 10, minutes: 15 },
  engineCallsByAccount: { max: 30, minutes: 1 },
  /** A voice may speak every word as it is typed. */
  speechByNetwork: { max: 240, minutes: 1 },
  trainingByNetwork: { max: 20, minutes: 60 },
};
export type RateLimits = typeof RATE_LIMITS;

/** The caller's IPv4 address, or the /64 of an IPv6 one, all of which belongs to one household. */
export function networkOf({ ip = '' }: Pick<Request, 'ip'>) {
  // Some proxies add the caller's port, which is new on every connection.
  const host = ip.replace(/^([\d.]+):\d+$|^\[(.+)\](:\d+)?$/, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  return ipaddr.process(host).toByteArray().slice(0, 8).join('.');
}

/** Counts one use by `who`, and refuses once the window's allowance is spent. */
export const createLimiter =
  (rates: RateStore, clock: Clock, limits: RateLimits) =>
  async (response: Response, name: keyof RateLimits, ...who: string[]) => {
    const { max, minutes } = limits[name];
    const now = clock.now();
    const key = sha256(JSON.stringify([name, ...who]));
    const { count, resetsAt } = await rates.count(key, now, minutes * millisecondsInMinute);
    if (count <= max) return;
    response.setHeader('Retry-After', Math.ceil((resetsAt - now) / 1000));
    throw refusal('rateLimited');
  };
export type Limiter = ReturnType<typeof createLimiter>;
