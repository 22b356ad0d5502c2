export { createApi, type Api, type CallOptions, type WithToken } from './client';
export { apiError, failureOf, isApiError, type ApiFailure } from './failure';
export { pushBatches } from './pushBatches';
