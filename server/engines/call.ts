/** An engine's failure. Only the code reaches the log, since an engine's own message may quote the text. */
export const engineFault = (code: string) => Object.assign(new Error(code), { code });

interface Call {
  signal: AbortSignal;
  /** Makes it a POST. */
  body?: object;
  bearer?: string;
}

export async function callEngine(baseUrl: string, path: string, { signal, body, bearer }: Call) {
  const response = await fetch(baseUrl.replace(/\/+$/, '') + path, {
    signal,
    // A user's words go to the address that the operator set, and nowhere else.
    redirect: 'error',
    method: body ? 'POST' : 'GET',
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(bearer && { Authorization: `Bearer ${bearer}` }),
    },
  });
  if (response.ok) return response;
  await response.body?.cancel();
  throw engineFault(`HTTP_${response.status}`);
}

const LIST_LIFETIME_MS = 60_000;
/** Leaves time to turn to another engine. */
const LIST_TIMEOUT_MS = 5000;

/** An engine's list of voices or languages, read at most once a minute. The last one stands while it is away. */
export function engineList<List>(read: (signal: AbortSignal) => Promise<List>) {
  let known: List | undefined;
  let readAt = -Infinity;
  let reading: Promise<List> | undefined;

  async function refresh() {
    try {
      known = await read(AbortSignal.timeout(LIST_TIMEOUT_MS));
    } catch (fault) {
      if (known === undefined) throw fault;
    } finally {
      reading = undefined;
    }
    readAt = Date.now();
    return known;
  }

  return async () =>
    known !== undefined && Date.now() - readAt < LIST_LIFETIME_MS ? known : (reading ??= refresh());
}
