import { expect, test } from 'vitest';

import { isUnplayableAudio, mediaTypeOf } from './mediaType';

const starting = (head: string) => Buffer.from(head, 'latin1');

test.each([
  ['RIFF\n\0\0\0WAVEfmt ', 'audio/wav'],
  ['ID3\x04', 'audio/mpeg'],
  ['\xff\xfb\x90', 'audio/mpeg'],
  ['\xff\xf1\x50', 'audio/aac'],
  ['\0\0\0\x1cftypM4A ', 'audio/mp4'],
  ['\0\0\0\x18ftypmp42', 'audio/mp4'],
  ['fLaC', 'audio/flac'],
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['RIFF\0\0\0\0WEBPVP8 ', 'image/webp'],
  ['<?xml version="1.0"?>\n<!-- drawn -->\n<svg\nwidth="1">', 'image/svg+xml'],
  ['<!DOCTYPE html><svg >', null],
  ['\0\0\0\x18ftypheic', null],
  ['\xff\xfeU\0T\0F\0', null],
  ['', null],
])('a file that starts %j is %s', (head, type) => {
  expect(mediaTypeOf(starting(head))).toBe(type);
});

test('a recording that some platform cannot play is told from a file that is no recording', () => {
  expect(['OggS', '\x1aE\xdf\xa3', '<html>'].map(starting).map(isUnplayableAudio)).toEqual([
    true,
    true,
    false,
  ]);
});
