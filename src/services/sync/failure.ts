import { storageProblemOf } from '@/db/problems';
import { failureOf, isApiError } from '@/services/api';

import type { Failure } from './types';

/** Classifies the error of a job that both calls the server and stores something. */
export const whatFailed = (error: unknown): Failure =>
  isApiError(error) ? failureOf(error) : storageProblemOf(error);
