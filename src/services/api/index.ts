export { createApi, type Api, type CallOptions, type Download } from './client';
export { apiError, failureOf, type ApiFailure } from './failure';
export { pushBatches } from './pushBatches';
