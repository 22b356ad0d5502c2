export { LANGUAGES, type Composer, type Language } from './table';
