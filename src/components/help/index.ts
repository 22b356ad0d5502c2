import { lazy } from 'react';

// One chunk, which keeps the video player out of the start-up script.
const screens = () => import('./screens');

export const HelpScreen = lazy(async () => ({ default: (await screens()).HelpScreen }));
export const TutorialScreen = lazy(async () => ({ default: (await screens()).TutorialScreen }));
export const VideoScreen = lazy(async () => ({ default: (await screens()).VideoScreen }));
export const TrainingScreen = lazy(async () => ({ default: (await screens()).TrainingScreen }));
