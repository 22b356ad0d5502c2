export { ManagePage } from './ManagePage';
export { WebPlatform } from './WebPlatform';
