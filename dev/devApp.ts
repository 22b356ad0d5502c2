import cors from 'cors';
import express from 'express';

import { createApp, type AppParts } from '../server/app';
import { faults } from './faults';

interface DevOptions {
  fault?: string;
  /** This computer's name on the network, when a phone is to reach it. */
  host?: string;
}

/** The real app, with faults on demand, and open to pages that Metro serves from another port. */
export function createDevApp(parts: AppParts, { fault, host }: DevOptions = {}) {
  const ownHosts = ['localhost', '127.0.0.1', host];
  const isOwn = (origin = '') => URL.canParse(origin) && ownHosts.includes(new URL(origin).hostname);
  return express()
    .use(cors({ origin: (origin, allow) => allow(null, isOwn(origin)), maxAge: 600 }))
    .use(faults(fault))
    .use(createApp(parts));
}
