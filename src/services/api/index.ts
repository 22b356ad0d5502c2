export { createApi, type Api, type CallOptions, type Download } from './client';
export { apiError, failureOf, isApiError, type ApiFailure } from './failure';
export { pushBatches } from './pushBatches';
