import { lazy } from 'react';

export const MyVoiceScreen = lazy(async () => ({ default: (await import('./MyVoiceScreen')).MyVoiceScreen }));
export const RecordScreen = lazy(async () => ({ default: (await import('./RecordScreen')).RecordScreen }));
