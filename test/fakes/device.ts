import type { Printout } from '@/device/printing/types';
import type { Clock } from '@/lib/clock';

import { memorySqlite } from '../sqlite';
import { fakeFiles } from './files';
import { fakeInput } from './input';
import { fakeMedia } from './media';
import { fakeSharing } from './sharing';
import { fakeSound } from './sound';
import { fakeSystem } from './system';

function fakePrinting() {
  const printed: Printout[] = [];
  const print = async (printout: Printout) => void printed.push(printout);
  return { printed, print, savePdf: print };
}

export const fakeDevice = (clock: Clock) => ({
  ...fakeSystem(),
  sqlite: memorySqlite(),
  sound: fakeSound(clock),
  media: fakeMedia(clock),
  input: fakeInput(),
  files: fakeFiles(),
  sharing: fakeSharing(),
  printing: fakePrinting(),
});
