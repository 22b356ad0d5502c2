import { lazy } from 'react';

export const PrintScreen = lazy(async () => ({ default: (await import('./PrintScreen')).PrintScreen }));
