import { lazy } from 'react';

// What two routes share is loaded at start-up, so they reach the whole platform through one chunk.
const screens = () => import('./screens');

export const WebPlatform = lazy(async () => ({ default: (await screens()).WebPlatform }));
export const WebPlatformPage = lazy(async () => ({ default: (await screens()).WebPlatformPage }));
