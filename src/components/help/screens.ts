export { BookingScreen } from './booking/BookingScreen';
export { HelpScreen } from './HelpScreen';
export { TutorialScreen } from './tutorial/TutorialScreen';
export { VideoScreen } from './video/VideoScreen';
