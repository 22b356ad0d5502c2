import type { Files } from './files/types';
import type { Input } from './input/types';
import type { Media } from './media/types';
import type { Printing } from './printing/types';
import type { Sharing } from './sharing/types';
import type { Sound } from './sound/types';
import type { Sqlite } from './sqlite/types';
import type { System } from './system/types';

/** Everything that the app asks of the phone or the browser. */
export interface Device extends System {
  sqlite: Sqlite;
  sound: Sound;
  media: Media;
  input: Input;
  files: Files;
  sharing: Sharing;
  printing: Printing;
}
