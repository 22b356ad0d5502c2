export { createHistory, type History } from './history';
export type { Completion } from './suggestions';
