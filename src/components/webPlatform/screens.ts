export { WebPlatformPage } from './WebPlatformPage';
export { WebPlatform } from './WebPlatform';
