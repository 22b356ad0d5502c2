import { lazy } from 'react';

export const PresentScreen = lazy(async () => ({ default: (await import('./PresentScreen')).PresentScreen }));
