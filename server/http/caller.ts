import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';

import { DEVICE_HEADER } from '@/types/api';

import type { Log } from '../log';
import type { Caller } from './gate';

function parse(address = '') {
  // Some proxies add the caller's port, which is new on every connection.
  const host = address.replace(/^([\d.]+):\d+$|^\[(.+)\](:\d+)?$/, '$1$2');
  return ipaddr.isValid(host) ? ipaddr.process(host) : undefined;
}

/** The caller's IPv4 address, or the first bits of an IPv6 one. All of a /64 belongs to one household. */
export const networkOf = ({ ip }: Request, bits = 64) =>
  parse(ip)
    ?.toByteArray()
    .slice(0, bits / 8)
    .join('.') ?? 'unknown';

export const deviceOf = (request: Request) => request.get(DEVICE_HEADER) ?? '';

/** For a request that needs no account. */
export const callerOf = (request: Request): Caller => [networkOf(request), deviceOf(request)];

const INTERNAL = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
const isInternal = (address?: string) => INTERNAL.includes(parse(address)?.range() ?? '');

/** Express's `trust proxy` for one proxy on this machine or its private network. Nobody on the internet can pass for it. */
export const nearbyProxy = (address: string, hop: number) => hop === 0 && isInternal(address);

const OWN_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Warns, once, if the address that is counted looks like a proxy's. Health checks are GETs, and come direct. */
export function watchProxies(log: Log): RequestHandler {
  let warned = false;
  return (request, _response, next) => {
    if (!warned && request.method === 'POST') {
      const forwarded = request.get('X-Forwarded-For')?.split(',').length ?? 0;
      const believed = request.ips.length;
      warned =
        forwarded === 0
          ? isInternal(request.ip) && !OWN_NAMES.includes(request.hostname)
          : forwarded > believed;
      if (warned)
        log.warn(
          { forwarded, believed },
          'all callers may share one rate limit: check X-Forwarded-For and TRUST_PROXY',
        );
    }
    next();
  };
}
