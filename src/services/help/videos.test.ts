import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { captionAt, captionsOf, VIDEO_NAMES, videoFile } from './videos';

test.each(VIDEO_NAMES)(
  'the video "%s" is small H.264 that starts early and ends with its captions',
  (name) => {
    const file = readFileSync(`assets/videos/${videoFile(name)}`);
    const header = file.indexOf('mvhd');
    const seconds = file.readUInt32BE(header + 20) / file.readUInt32BE(header + 16);
    expect(file.length).toBeLessThan(1_000_000);
    expect(file.includes('avcC')).toBe(true);
    expect(header).toBeLessThan(file.indexOf('mdat'));
    expect(seconds).toBe(captionsOf(name).at(-1)?.end);
  },
);

test('a caption shows from its start until the next one, and the last one stays', () => {
  const captions = captionsOf('talking');
  captions.forEach(({ start, end }, place) => {
    expect([captionAt(captions, start), captionAt(captions, end - 0.1)]).toEqual([place, place]);
  });
  expect(captionAt(captions, 1000)).toBe(captions.length - 1);
});
