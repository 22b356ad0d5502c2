import expected from '@test/fixtures/message-banks/expected.json';
import { clip, sampleBank, zipOf } from '@test/packages';
import { describe, expect, test } from 'vitest';

import { describePackage } from '../../../../scripts/describePackage';

const inspect = (file: File, columns?) => describePackage(file.name, file, { columns });
const clips = { 'a.wav': clip('a'), 'b.wav': clip('b') };
const read = async (files, options?) => inspect(await zipOf({ ...clips, ...files }, options));
const spoken = ({ phrases }) => phrases.map(({ text, file }) => `${file}: ${text}`);
const CLEAN = 'label,text,file\nHi,Hello there,a.wav\nTa,Thank you,b.wav\n';
const BOTH = ['a.wav: Hello there', 'b.wav: Thank you'];

test.each(Object.entries(expected))(
  'sample %s gives its expected result',
  async (name, { about, ...result }) => {
    expect(await inspect(sampleBank(name)), about).toStrictEqual(result);
  },
);

describe('zips made in other ways', () => {
  test.each([{ zip64: true }, { level: 0 }, { dataDescriptor: false }, { dataDescriptorSignature: false }])(
    '%o',
    async (options) => expect(spoken(await read({ 'list.csv': CLEAN }, options))).toEqual(BOTH),
  );

  test('names may start with a slash or a dot, and a manifest may point out of its folder', async () => {
    const list = 'file,text\n..\\new\\a.wav,New\n./../old/a.wav,Old';
    const file = await zipOf({ './x/lists/l.csv': list, '/x/old/a.wav': clip(1), './x/new/a.wav': clip(2) });
    expect(spoken(await inspect(file))).toEqual(['x/new/a.wav: New', 'x/old/a.wav: Old']);
  });

  test('a zip is known by its content, whatever it is called', async () => {
    expect(await read({ 'list.csv': CLEAN }, { name: 'attachment' })).toMatchObject({
      category: 'attachment',
    });
  });

  test('a name that leaves its folder is refused', async () => {
    expect(await read({ '../c.wav': clip('c') })).toEqual({ refused: 'damaged' });
  });

  /** Rewrites the unpacked size that the zip's directory gives for each entry. */
  async function declaring(size: number, files) {
    const bytes = Buffer.from(await (await zipOf(files)).arrayBuffer());
    for (let at = 0; (at = bytes.indexOf('PK\x01\x02', at + 1)) > 0;) bytes.writeUInt32LE(size, at + 24);
    return inspect(new File([bytes], 'bomb.zip'));
  }

  test('a package that would unpack to 12 GB is refused unread', async () => {
    expect(await declaring(4e9, { ...clips, 'c.wav': clip('c') })).toEqual({ refused: 'too_large' });
  });

  test('an entry that holds more than it declares is refused', async () => {
    expect(await declaring(100, { 'a.wav': clip(' '.repeat(5e6)) })).toEqual({ refused: 'damaged' });
  });
});

describe('manifests as people write them', () => {
  test.each([
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ["Excel's separator line", `sep=;\n${CLEAN.replaceAll(',', ';')}`],
    ['a space after each comma', 'text, file\n"Hello there", "a.wav"\nThank you, b.wav'],
    ['decorated headings', 'File name (.wav),Phrase:\na,Hello there\nb,Thank you'],
    ['a translation first', 'Text (Spanish),file,Text\nHola,a.wav,Hello there\nGracias,b.wav,Thank you'],
    ['paths copied from Explorer', 'text,file\nHello there,"""C:\\Jo\\a.wav"""\nThank you,C:\\Jo\\b.wav'],
    ['longer headings', 'Message text,Topic,WAV file\nHello there,Family,a.wav\nThank you,Family,b.wav'],
    ['many blank rows first', `${',,\n'.repeat(30)}${CLEAN}`],
    [
      'the earliest listed column name',
      'path,file,transcript,text\nx,a.wav,x,Hello there\nx,b.wav,x,Thank you',
    ],
  ])('%s', async (_, list) => {
    const result = await read({ 'list.csv': list });
    expect(spoken(result)).toEqual(BOTH);
    expect(result).toMatchObject({ skipped: [], warnings: [] });
  });

  test.each([
    'a.wav\tHello there\t2.5\nb.wav\tThank you\t1.0',
    'Filnamn;Etikett;Text\na.wav;Hi;Hello there\nb.wav;Ta;Thank you',
    'Datei;Satz\na;Hello there\nb;Thank you',
    'Fil;Meddelande\na.wav;Hello there\nb.wav;Thank you',
  ])('a clear table with no known header is read, with a warning: %j', async (list) => {
    const result = await read({ 'list.csv': list });
    expect(spoken(result)).toEqual(BOTH);
    expect(result.warnings).toEqual([{ file: 'list.csv', reason: 'no_header' }]);
  });

  test.each([
    ['list.csv', 'a.wav,Hello there,Hi\nb.wav,Thank you,Ta'],
    ['list.csv', 'file,words\na.wav,Hello there\nb.wav,Thank you'],
    ['list.txt', 'Datei\tSatz\tKurz\na.wav\tHello there\tHi\nb.wav\tThank you\tTa'],
  ])('of an unclear %s, the user is asked which column has the words', async (name, list) => {
    const file = await zipOf({ ...clips, [name]: list });
    expect(await inspect(file)).toEqual({ refused: 'columns_unknown' });
    expect(spoken(await inspect(file, { text: 1 }))).toEqual(BOTH);
  });

  test.each([
    ['list.xlsx', 'PK'],
    ['list.csv', 'date,speaker\nMonday,Me'],
    ['recorder.json', '[{"path": "cover.png"}]'],
  ])('an unusable %s is named in the report, and file names are used', async (file, list) => {
    const result = await read({ [file]: list });
    expect(spoken(result)).toEqual(['a.wav: a', 'b.wav: b']);
    expect(result.warnings).toEqual([{ file, reason: 'list_not_used' }]);
  });

  test.each([
    ['7', '007.wav'],
    ['Monday/7.wav', 'Monday/007.wav'],
    ['tea.wav', 'tea.wav.wav'],
    ['C:\\Jo\\Tuesday\\a.wav', 'Tuesday/a.wav'],
  ])('a row that says %s finds %s', async (written, file) => {
    const result = await read({ 'l.csv': `file,text\n${written},Tea`, [file]: clip('c') });
    expect(spoken(result)).toEqual([`${file}: Tea`]);
  });

  test('a row does not take the same number from another folder', async () => {
    const result = await read({
      'l.csv': 'file,text\na.wav,Hi\nTuesday/7.wav,Tea',
      'Monday/007.wav': clip('c'),
    });
    expect(spoken(result)).toEqual(['a.wav: Hi']);
  });

  test.each([
    ['its folder is absent', ['Tue/1.wav'], ['Mon/1.wav']],
    ['only the last folder is the same', ['Week 1/Mon/1.wav'], ['Week 2/Mon/1.wav']],
    ['it is a full path', ['C:\\Jo\\Tue\\1.wav', 'C:\\Jo\\Mon\\2.wav'], ['Mon/1.wav', 'Mon/2.wav']],
    ['another row has the extension', ['1.mp3', '1.wav'], ['1.wav']],
    ['another row has the zeros', ['1.wav', '01.wav'], ['01.wav']],
    ['another row has the folder', ['1.wav', 'Mon/1.wav'], ['Mon/1.wav']],
    ['two folders were poured into one', ['Tue/1.wav', 'Mon/1.wav'], ['1.wav']],
  ])('a row takes no other message’s recording when %s', async (_, written, files) => {
    const { skipped } = await read({
      'l.csv': ['file,text', ...written.map((file) => `${file},Words`), 'a.wav,Hi'].join('\n'),
      ...Object.fromEntries(files.map((file) => [file, clip(file)])),
    });
    expect(skipped[0]).toMatchObject({ row: 1, reason: expect.stringMatching(/_file$/) });
  });

  test('commas typed into a last column of text stay in it', async () => {
    expect(spoken(await read({ 'l.csv': 'file,text\na.wav,Yes, please, now,' }))).toEqual([
      'a.wav: Yes, please, now',
    ]);
  });

  test('a read-me in a legacy code page does not stop the import', async () => {
    const readMe = Buffer.from('Café, start with a.wav\nand go on\nfrom there', 'latin1');
    expect(spoken(await read({ 'read me.txt': readMe, 'list.csv': CLEAN }))).toEqual(BOTH);
  });

  test.each([
    ['list.json', '[{"file": "a.wav", "text": "Hello"},]'],
    ['list.json', '// Mine\n[{"file": "a.wav", "text": "Hello"}]'],
    ['list.csv', 'file,text\na.wav,"Hello\nb.wav,Thanks'],
  ])('a broken %s is refused rather than misread', async (name, list) => {
    expect(await read({ [name]: list })).toEqual({ refused: 'damaged' });
  });

  test('JSON numbers become text, null is empty, and NULs and half emoji are dropped', async () => {
    const rows = [
      { file: 'a', text: 42, label: null },
      { File_Name: 'b.wav', Message: 'O\0K\ud83d' },
    ];
    const list = JSON.stringify({ tags: ['x'], data: { rows } });
    expect(spoken(await read({ 'list.json': list }))).toEqual(['a.wav: 42', 'b.wav: OK']);
  });

  test('too many rows, or too large a manifest, is refused', async () => {
    const refused = { refused: 'too_large' };
    expect(await read({ 'l.csv': `file,text\n${'a.wav,x\n'.repeat(20_001)}` })).toEqual(refused);
    expect(await read({ 'l.csv': CLEAN + '\n'.repeat(2e6) })).toEqual(refused);
    expect(await read({ 'l.csv': CLEAN + ' '.repeat(17e6) })).toEqual(refused);
  });
});

describe('several manifests', () => {
  test('each folder may have its own', async () => {
    const file = await zipOf({
      'mon/list.csv': 'file,text\n1.wav,Monday',
      'mon/1.wav': clip(1),
      'tue/list.json': '[{"file":"1.wav","text":"Tuesday"}]',
      'tue/1.wav': clip(2),
    });
    expect(spoken(await inspect(file))).toEqual(['mon/1.wav: Monday', 'tue/1.wav: Tuesday']);
  });

  test('of two that name the same recording, the fuller is used and the other reported', async () => {
    const result = await read({ 'draft.csv': 'file,text\na.wav,Old', 'list.csv': CLEAN });
    expect(spoken(result)).toEqual(BOTH);
    expect(result.warnings).toEqual([{ file: 'draft.csv', reason: 'list_not_used' }]);
  });
});

test('outside a zip, a recording is a bank of one and a manifest is a plain list', async () => {
  expect(spoken(await inspect(new File([clip(1)], 'Good_night.wav')))).toEqual([
    'Good_night.wav: Good night',
  ]);
  expect(await inspect(new File([CLEAN], 'list.csv'))).toMatchObject({
    phrases: [{ text: 'Hello there' }, { text: 'Thank you' }],
    warnings: [{ reason: 'sound_left_out' }, { reason: 'sound_left_out' }],
  });
  expect(await inspect(new File([], 'empty.zip'))).toEqual({ refused: 'damaged' });
});
