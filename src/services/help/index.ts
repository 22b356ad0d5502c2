export * from './calendar';
export { watchTutorialEvents } from './tutorialEvents';
export * from './tutorials';
export * from './videos';
