import type { ErrorCode, ErrorReply } from '@/types/api';

type Refusal = Error & { reply: ErrorReply['error'] };

/** An error that is meant for the caller. Anything else that is thrown becomes a bare 500. */
export const refusal = (
  code: ErrorCode,
  { fields, cause }: { fields?: string[]; cause?: unknown } = {},
): Refusal => Object.assign(new Error(code, { cause }), { name: 'Refusal', reply: { code, fields } });

export const isRefusal = (error: unknown): error is Refusal =>
  error instanceof Error && error.name === 'Refusal';
