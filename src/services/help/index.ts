export * from './calendar';
export { watchDeeds } from './deeds';
export * from './tutorials';
export * from './videos';
