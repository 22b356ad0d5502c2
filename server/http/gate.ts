import type { Response } from 'express';

import { refusal } from '../refusal';

/** A network or an account, and one of its devices. A device names itself, so it can only divide its group's share. */
export type Caller = readonly [group: string, device: string];

export interface GateSize {
  running: number;
  /** The most that one group may run. Under `running`, it leaves room for whoever comes next. */
  each: number;
  waiting: number;
}

/** What a group or a device has at the gate. */
interface Share {
  key: string;
  jobs: number;
  running: number;
  lastTurn: number;
}

interface Waiter {
  group: Share;
  device: Share;
  start(): void;
  turnAway(reason: unknown): void;
}

const by = (field: 'jobs' | 'lastTurn', a: Waiter, b: Waiter) =>
  a.group[field] - b.group[field] || a.device[field] - b.device[field];

/**
 * Runs a few jobs at a time. Groups take turns, as do the devices of a group, however many jobs each
 * has waiting. When the queue is full, whoever has the most loses their newest.
 */
export function createGate(size: GateSize) {
  const shares = new Map<string, Share>();
  const queue = new Set<Waiter>();
  let running = 0;
  let turn = 0;

  function join(...names: string[]) {
    const key = JSON.stringify(names);
    const share = shares.get(key) ?? { key, jobs: 0, running: 0, lastTurn: turn - 1 };
    shares.set(key, share);
    share.jobs++;
    return share;
  }

  function startNext() {
    if (running >= size.running) return;
    const ready = [...queue].filter(({ group }) => group.running < size.each);
    if (ready.length === 0) return;
    const next = ready.reduce((first, other) => (by('lastTurn', other, first) < 0 ? other : first));
    queue.delete(next);
    running++;
    next.group.running++;
    next.group.lastTurn = next.device.lastTurn = ++turn;
    next.start();
  }

  function drop(waiter: Waiter) {
    if (queue.delete(waiter)) waiter.turnAway(refusal('unavailable'));
  }

  const waitForTurn = (group: Share, device: Share, signal: AbortSignal) =>
    new Promise<void>((start, turnAway) => {
      const waiter = { group, device, start, turnAway };
      queue.add(waiter);
      if (signal.aborted) return drop(waiter);
      startNext();
      if (queue.has(waiter)) signal.addEventListener('abort', () => drop(waiter));
      if (queue.size > size.waiting)
        drop([...queue].reduce((most, other) => (by('jobs', other, most) >= 0 ? other : most)));
    });

  return async <Result>(caller: Caller, signal: AbortSignal, job: () => Promise<Result>) => {
    const [group, device] = [join(caller[0]), join(...caller)];
    let started = false;
    try {
      await waitForTurn(group, device, signal);
      started = true;
      return await job();
    } finally {
      for (const share of [group, device]) if (--share.jobs === 0) shares.delete(share.key);
      if (started) {
        running--;
        group.running--;
        startNext();
      }
    }
  };
}

/** Aborts if the caller goes away unanswered. */
export function whileWanted(response: Response) {
  const controller = new AbortController();
  if (response.closed) controller.abort();
  response.once('close', () => response.writableEnded || controller.abort());
  return controller.signal;
}
