import { clip, picture, zipOf } from '@test/packages';
import { expect, test } from 'vitest';

import { pickedBlob } from '@/device/files/pickedBlob';

import { openPackage, playableWith, readPackage, unpackDraft } from '..';

const sink = { add: async ({ type }) => type, freeSpace: async () => Infinity };
async function read(file: File, reading = {}) {
  const source = await openPackage([pickedBlob(file.name, file)]);
  return unpackDraft(source, await readPackage(source, reading), sink, playableWith(null));
}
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
    { text: 'Kaffe, tack', label: 'Kaffe', lang: 'sv', color: '#c8c8c8', position: { row: 0, column: 0 } },
    { text: 'Te', label: null, lang: 'sv', color: '#80ff80', position: { row: 1, column: 0 } },
    { text: '7', label: null, lang: 'sv', color: null },
  ]);
});

test('dead links, hidden buttons and buttons that edit, spell or say nothing are reported', async () => {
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

test('a button keeps its own words and its web address, and a link to nothing but keys is no dead end', async () => {
  const buttons = [
    { label: 'I need help', action: ':speak' },
    { label: 'I am fine', action: ':speak' },
    { label: 'Want', actions: ['+I want', ':space'] },
    { label: 'News', url: 'https://example.com/news' },
    { label: 'Trick', url: 'javascript:alert(1)' },
    { label: 's', vocalization: '+s' },
    { label: 'Keyboard', load_board: { id: 'keys' } },
  ];
  const keys = {
    id: 'keys',
    buttons: [
      { label: 'a', action: '+a' },
      { label: 'Home', action: ':home' },
    ],
  };
  const { categories, skipped } = await read(
    await zipOf({ 'a.obf': JSON.stringify({ buttons }), 'b.obf': JSON.stringify(keys) }),
  );
  expect(categories.flatMap(fieldsIn).map(({ text, link }) => link ?? text)).toEqual([
    'I need help',
    'I am fine',
    'I want',
    'https://example.com/news',
    'Trick',
  ]);
  expect(skipped.map(({ label }) => label)).toEqual(['s', 'Keyboard', 'a', 'Home']);
});

test('a Grid 3 cell keeps its runs of words, place, picture, colour and jump, and a word list fills its cells', async () => {
  const start = `<?xml version="1.0"?><Grid><Cells>
    <Cell><Content><ContentType>Workspace</ContentType><ContentSubType>Chat</ContentSubType></Content></Cell>
    <Cell X="2" Y="1"><Content>
      <Commands>
        <Command ID="Jump.To"><Parameter Key="grid">drinks</Parameter></Command>
        <Command ID="Action.InsertText"><Parameter Key="text"><p>
          <s><r>I&#8217;d</r></s>
          <s><r><![CDATA[ ]]></r></s>
          <s><r>like</r></s>
        </p></Parameter></Command>
      </Commands>
      <CaptionAndImage><Caption>007</Caption><Image>.png</Image></CaptionAndImage>
      <Style><BackColour>#FF0000FF</BackColour></Style>
    </Content></Cell></Cells></Grid>`;
  const drinks = `<Grid><Cells><Cell Y="1"><Content><ContentSubType>WordList</ContentSubType></Content></Cell></Cells>
    <WordList><Items>${['tea', 'G &amp; T'].map((word) => `<WordListItem><Text><s><r>${word}</r></s></Text></WordListItem>`).join('')}</Items></WordList></Grid>`;
  const { categories } = await read(
    await zipOf({
      'Grids/Drinks/grid.xml': drinks,
      'Grids/Start/grid.xml': start,
      'Grids/Start/2-1.png': picture(1),
      'Settings0/settings.xml': '<GridSetSettings><StartGrid>Start</StartGrid></GridSetSettings>',
    }),
  );
  expect(categories[0].phrases).toMatchObject([
    {
      fields: { text: 'I’d like', label: '007', color: '#ff0000', position: { row: 1, column: 2 } },
      opens: categories[1].origin,
      imageKey: 'image/png',
    },
  ]);
  expect(fieldsIn(categories[1])).toMatchObject([
    { text: 'tea', position: { row: 1, column: 0 } },
    { text: 'G & T' },
  ]);
  await expect(read(await zipOf({ 'Grids/Start/grid.xml': picture(1) }))).rejects.toThrow('protected_grids');
});

test('an AsTeRICS grid is read in its own language, or in the one chosen if it has that too', async () => {
  const gridElements = [
    { label: { en: 'I', de: 'Ich', es: 'yo' }, x: 1, y: 0, actions: [{ modelName: 'GridActionSpeak' }] },
  ];
  const file = new File(
    [JSON.stringify({ grids: [{ gridElements }], metadata: { localeConfig: { contentLang: 'de' } } })],
    'a.grd',
  );
  expect(fieldsIn((await read(file)).categories[0])).toMatchObject([{ text: 'Ich', lang: 'de' }]);
  expect(fieldsIn((await read(file, { lang: 'es' })).categories[0])).toMatchObject([
    { text: 'yo', lang: 'es' },
  ]);
});

test('an AsTeRICS grid in several languages, with none in use, is read in the user’s own', async () => {
  const gridElements = [
    { label: { de: 'Durst', en: 'thirsty' }, actions: [{ modelName: 'GridActionSpeak' }] },
  ];
  const file = new File([JSON.stringify({ grids: [{ gridElements }] })], 'ward.grd.json');
  expect(fieldsIn((await read(file, { ownLang: 'en' })).categories[0])).toMatchObject([{ text: 'thirsty' }]);
  expect(fieldsIn((await read(file, { ownLang: 'sv' })).categories[0])).toMatchObject([{ lang: 'de' }]);
});

test('a Cboard folder only opens its board, and a tile with only a key is named after it, with a warning', async () => {
  const { categories, warnings } = await readBoard(
    [
      { id: 'chat', name: 'Chat', tiles: [{ labelKey: 'cboard.symbol.thankYou' }] },
      { id: 'root', name: 'Home', tiles: [{ label: 'Talk', loadBoard: 'chat' }] },
    ],
    'boards.json',
  );
  expect(categories.flatMap(fieldsIn)).toMatchObject([
    { text: 'Talk', opensOnly: true },
    { text: 'thank you', lang: 'en' },
  ]);
  expect(warnings).toMatchObject([{ reason: 'label_from_key' }]);
});
