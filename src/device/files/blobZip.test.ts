import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { openBlobZip } from './blobZip';

const CONTENTS = [0, 1, 500, 20_000].map((count) => strToU8('Tea? '.repeat(count)));
const open = (bytes: Uint8Array) => openBlobZip(new Blob([bytes]));

test.each([0, 6])(
  'small and large entries packed at level %i come out whole, in the order asked',
  async (level) => {
    const zip = await open(zipSync({ ...CONTENTS }, { level, extra: { 7: Uint8Array.of(1, 2) } }));
    expect(await zip.read([3, 2, 1, 0])).toEqual(CONTENTS.toReversed());
  },
);

test.each([1, 3])('a changed letter in entry %i is noticed', async (at) => {
  const bytes = Buffer.from(zipSync({ a: CONTENTS[at] }, { level: 0 }));
  bytes.write('S', bytes.indexOf('Tea'));
  await expect((await open(bytes)).read([0])).rejects.toThrow();
});
