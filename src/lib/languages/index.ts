export { isTypedByReading, LANGUAGES } from './table';
