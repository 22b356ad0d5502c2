export { TrainingScreen } from './training/TrainingScreen';
export { HelpScreen } from './HelpScreen';
export { TutorialScreen } from './tutorial/TutorialScreen';
export { VideoScreen } from './video/VideoScreen';
