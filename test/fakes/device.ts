import type { Clock } from '@/lib/clock';

import { memorySqlite } from '../sqlite';
import { fakeFiles } from './files';
import { fakeInput } from './input';
import { fakeMedia } from './media';
import { fakeSharing } from './sharing';
import { fakeSound } from './sound';
import { fakeSystem } from './system';

export const fakeDevice = (clock: Clock) => ({
  ...fakeSystem(),
  sqlite: memorySqlite(),
  sound: fakeSound(clock),
  media: fakeMedia(clock),
  input: fakeInput(),
  files: fakeFiles(),
  sharing: fakeSharing(),
});
