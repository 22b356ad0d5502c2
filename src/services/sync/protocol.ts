import { clamp } from '@/lib/clamp';
import type { PullQuery, PullReply } from '@/types/api';
import { recordKey } from '@/types/records';

/** Where a pull goes on after this page, now or at the next sync. */
export const queryAfter = ({ cursor, floor, generation }: PullReply): PullQuery => ({
  since: cursor,
  floor,
  generation,
});

/** Fetches pages until they hold `enough` records or there are no more, and gives them as one page. */
export async function pullPages(
  query: PullQuery,
  fetchPage: (query: PullQuery) => Promise<PullReply>,
  enough = Infinity,
): Promise<PullReply> {
  const records = new Map<string, PullReply['records'][number]>();
  const unreadable = new Map<string, PullReply['unreadable'][number]>();
  let [reset, restored] = [false, false];

  for (let page = await fetchPage(query); ; page = await fetchPage(queryAfter(page))) {
    if (page.reset) for (const listed of [records, unreadable]) listed.clear();
    reset ||= page.reset;
    restored ||= page.restored;
    // A record that changes between two pages is on both.
    for (const record of page.records) {
      unreadable.delete(recordKey(record));
      records.set(recordKey(record), record);
    }
    for (const record of page.unreadable) {
      records.delete(recordKey(record));
      unreadable.set(recordKey(record), record);
    }
    if (!page.more || records.size >= enough)
      return {
        ...page,
        reset,
        restored,
        records: [...records.values()],
        unreadable: [...unreadable.values()],
      };
  }
}

/** Makes a call, and corrects how far the server's clock is thought to be ahead of `now`. */
export async function callWithClock<Reply extends { serverTime: string }>(
  call: () => Promise<Reply>,
  now: () => number,
  offsetSoFar: number,
) {
  const sentAt = now();
  const reply = await call();
  const serverTime = Date.parse(reply.serverTime);
  // The server read its clock at some point during the call, so a slow reply proves no offset wrong.
  return {
    reply,
    serverTime,
    offset: Math.round(clamp(offsetSoFar, serverTime - now(), serverTime - sentAt)),
  };
}
