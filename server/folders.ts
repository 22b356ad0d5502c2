import { resolve } from 'node:path';

/** npm runs every script in the project's root. */
export const WEB_FOLDER = resolve('dist');
export const VIDEO_FOLDER = resolve('assets/videos');
export const MIGRATIONS_FOLDER = resolve('server/store/migrations');
export const JAPANESE_DICTIONARY_FOLDER = resolve('node_modules/kuromoji/dict');
