import { lazy } from 'react';

// What two chunks share is loaded at start-up, so these screens make one chunk, with react-query in it.
const screens = () => import('./screens');

export const ChatScreen = lazy(async () => ({ default: (await screens()).ChatScreen }));
export const TranslateScreen = lazy(async () => ({ default: (await screens()).TranslateScreen }));
