import type { ErrorCode } from '@/types/api';

/** Why a call failed: the server's own code, or what kept it from giving one. */
export type ApiFailure = ErrorCode | 'noConnection' | 'timeout' | 'cancelled' | 'pageTooOld' | 'unexpected';

/** Holds the reason alone. An axios error also holds the request, with its words or password. */
export const apiError = (failure: ApiFailure) => Object.assign(new Error(failure), { name: 'ApiError' });

export const isApiError = (error: unknown): error is Error =>
  error instanceof Error && error.name === 'ApiError';

/** Classifies whatever a call rejected with. `signedOut` is the 401 of a token that no longer works. */
export const failureOf = (error: unknown): ApiFailure =>
  isApiError(error) ? (error.message as ApiFailure) : 'unexpected';
