import { pino, type DestinationStream, type Level, type Logger } from 'pino';

export type Log = Logger;

interface Fault {
  type: string;
  code?: unknown;
  at?: string[];
  cause?: Fault;
}

const FRAMES = 5;

/** An error without its message: Drizzle's and JSON's quote the user's words. */
function describeFault(error: unknown): Fault {
  if (!(error instanceof Error)) return { type: typeof error };
  const lines = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    at: lines.flatMap((line) => /^ {4}at (.+)/.exec(line)?.[1] ?? []).slice(0, FRAMES),
    cause: error.cause === undefined ? undefined : describeFault(error.cause),
  };
}

/** JSON lines. Log an error as `{ fault }`. */
export const createLog = (level: Level | 'silent', destination?: DestinationStream): Log =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { fault: describeFault },
    },
    destination,
  );
