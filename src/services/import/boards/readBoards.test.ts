import { clip, picture, zipOf } from '@test/packages';
import { expect, test } from 'vitest';

import { pickedBlob } from '@/device/files/pickedBlob';

import { openPackage, readPackage } from '..';

const sink = { add: async ({ type }) => type, freeSpace: async () => Infinity };
const read = async (file: File) => readPackage(await openPackage(pickedBlob(file.name, file)), sink);
const readBoard = (board, name = 'board.obf') => read(new File([JSON.stringify(board)], name));
const fieldsIn = ({ phrases }) => phrases.map(({ fields }) => fields);
const inline = (bytes) => `data:application/octet-stream;base64,${Buffer.from(bytes).toString('base64')}`;

test('buttons come in grid order, and say their vocalization or else their label', async () => {
  const { categories } = await readBoard({
    name: 'Drinks',
    locale: 'sv_SE',
    strings: { sv_SE: { ':tea': 'Te' } },
    grid: {
      order: [
        [2, null],
        ['1', 'gone'],
      ],
    },
    buttons: [
      { id: 3, label: 7, background_color: 'nonsense' },
      { id: 1, label: ':tea', background_color: 'rgba(0, 255, 0, 0.5)' },
      { id: '2', label: 'Kaffe', vocalization: 'Kaffe, tack', background_color: 'rgb( 200, 200, 200) ' },
      null,
    ],
  });
  expect(categories[0].fields.name).toBe('Drinks');
  expect(fieldsIn(categories[0])).toEqual([
    { text: 'Kaffe, tack', label: 'Kaffe', lang: 'sv', color: '#c8c8c8' },
    { text: 'Te', label: null, lang: 'sv', color: '#80ff80' },
    { text: '7', label: null, lang: 'sv', color: null },
  ]);
});

test('links, hidden buttons and buttons that edit, spell or say nothing are reported', async () => {
  const buttons = [
    { label: 'Yes', actions: [], load_board: null },
    { label: 'Food', load_board: { id: 9 } },
    { label: 'Clear', action: ':clear' },
    { label: 'a', actions: ['+a'] },
    { label: 'Secret', hidden: true },
    { label: ' ' },
  ];
  const { categories, skipped } = await readBoard({ buttons }, 'renamed by mail.json');
  expect(fieldsIn(categories[0])).toMatchObject([{ text: 'Yes' }]);
  expect(skipped.map(({ reason }) => reason)).toEqual(['link', 'action', 'action', 'hidden', 'no_text']);
});

test('media comes from data or a path, and a button whose media is elsewhere is kept', async () => {
  const board = {
    buttons: [
      { label: 'data', image_id: 0, sound_id: 0 },
      { label: 'path', image_id: 'path' },
      { label: 'indexed', image_id: 'indexed' },
      { label: 'url', image_id: 'url', sound_id: 'page' },
    ],
    images: [
      { id: 0, data: inline(picture(1)), path: 'sun.svg' },
      { id: 'path', data: 'data:;base64,%%%', path: 'sun.svg' },
      { id: 'url', url: 'https://example.com/sun.svg' },
    ],
    sounds: [
      { id: 0, data: inline(clip(1)) },
      { id: 'page', data: inline('<html>') },
    ],
  };
  const { categories, warnings } = await read(
    await zipOf({
      'set/other.obf': JSON.stringify({ buttons: [{ label: 'Other' }] }),
      'set/home.obf': JSON.stringify(board),
      'set/manifest.json': JSON.stringify({ root: 'home.obf', paths: { images: { indexed: 'moon.png' } } }),
      'set/sun.svg': '<?xml version="1.0"?>\n<svg xmlns="http://www.w3.org/2000/svg"/>',
      'set/moon.png': picture(2),
    }),
  );
  expect(categories.map(({ fields }) => fields.name)).toEqual(['home', 'other']);
  expect(categories[0].phrases.map(({ imageKey, audioKey }) => [imageKey, audioKey])).toEqual([
    ['image/png', 'audio/wav'],
    ['image/svg+xml', null],
    ['image/png', null],
    [null, null],
  ]);
  expect(warnings).toEqual([
    { board: 'home', label: 'url', reason: 'picture_left_out' },
    { board: 'home', label: 'url', reason: 'sound_left_out' },
  ]);
});

test('a board that is cut short is refused by name', async () => {
  await expect(read(await zipOf({ 'home.obf': '{"buttons": [' }))).rejects.toMatchObject({
    refusal: { reason: 'damaged', file: 'home.obf' },
  });
});
