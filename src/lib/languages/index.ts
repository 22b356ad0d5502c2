export { LANGUAGES } from './table';
