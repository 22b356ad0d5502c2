import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { boardOf } from '@/services/phrases';
import { addCategory, bring, everythingIn, offer } from '@test/backup';
import { clip, fieldSample, zipOf } from '@test/packages';
import { startRuntime } from '@test/runtime';

import { describePackage } from '../../../scripts/describePackage';

const inspect = (file: File, columns?) => describePackage(file.name, file, { columns });
const saying = (...texts: string[]) => texts.map((text) => ({ text }));
const boardIn = (app) => boardOf(app.library.store.getState());
const COMFORT = { categories: [{ name: 'Comfort', phrases: saying('Move my pillow', 'Too warm') }] };
const NOT_THE_PAIN = {
  phrases: saying('I love you', 'Yes please'),
  skipped: [{ row: 2, reason: 'missing_file' }],
};

test.each(
  Object.entries({
    'same-name-other-folder.zip': NOT_THE_PAIN,
    'list-per-folder.zip': { ...NOT_THE_PAIN, warnings: [] },
    'german-headings.zip': { refused: 'columns_unknown' },
    'polish-windows-names.zip': { refused: 'old_file_names' },
    'zip-inside.zip': {
      phrases: saying('Hello'),
      warnings: [{ file: 'bank.zip', reason: 'package_inside' }],
    },
    'codecs.zip': {
      phrases: saying('Sleep well'),
      skipped: [{ reason: 'unsupported_audio' }, { reason: 'unsupported_audio' }],
    },
    'speaks-and-links.obz': {
      categories: [
        {
          columns: 3,
          phrases: [
            { text: 'I feel dizzy' },
            { label: 'Sore', text: 'It is sore in my', opens: 'Body' },
            { opensOnly: true, opens: 'Body' },
          ],
        },
        { name: 'Body' },
      ],
    },
    'words-with-an-action.obf': {
      categories: [{ phrases: saying('In a little while', 'Tea would be nice') }],
      skipped: [{ label: 'Clear', reason: 'action' }],
    },
    'my-phrases.txt': { phrases: saying('Please open the window', 'My glasses, please', 'I need to sit up') },
    'other-app.gridset': COMFORT,
    'other-app.grd': COMFORT,
    'other-app-cboard.json': COMFORT,
    'Comfort.phr': { refused: 'unknown_kind' },
  }),
)('%s', async (name, result) => expect(await inspect(fieldSample(name))).toMatchObject(result));

describe('the preview', () => {
  test('stores nothing, and reads the columns as the user says', async () => {
    const app = await startRuntime();
    const before = await everythingIn(app);
    const { pending } = await offer(app, fieldSample('german-headings.zip'));
    const [{ key, top, settledBy }] = pending.draft.questions;
    expect([top[0], settledBy]).toEqual([['Nachricht', 'Kategorie', 'Datei'], null]);
    const draft = await pending.read({ columns: { [key]: { text: 0, category: 1 } } });
    expect(await pending.clip(draft.categories[0].phrases[0].audio)).toMatchObject({ type: 'audio/wav' });
    expect(await everythingIn(app)).toEqual(before);

    await pending.add(draft, {}, {});
    expect(boardIn(app)).toMatchObject([
      { category: { name: 'Familie' }, phrases: saying('Ich liebe dich') },
      { category: { name: 'Essen' }, phrases: saying('Einen Tee, bitte') },
    ]);
  });

  test('sets the language and the category for all', async () => {
    const app = await startRuntime();
    await addCategory(app, { name: 'Mine', phrases: [{ text: 'Tengo frío', lang: 'es' }] });
    await bring(app, fieldSample('wrong-locale.obf'), {}, { lang: 'es', categoryId: boardIn(app)[0].id });
    expect(boardIn(app)).toMatchObject([{ phrases: [{ lang: 'es' }, { lang: 'es' }, { lang: 'es' }] }]);
  });
});

describe('recordings', () => {
  test('a voice note becomes a WAV file where there is a decoder, and elsewhere says where there is one', async () => {
    const app = await startRuntime();
    const { refusal } = await bring(app, fieldSample('voice-notes.zip'));
    expect(refusal.skipped).toMatchObject([{ reason: 'convert_in_browser' }]);
    app.device.files.decodeAudio = async () => new Float32Array(100);
    await bring(app, fieldSample('voice-notes.zip'));
    const [{ text, audioKey }] = boardIn(app)[0].phrases;
    expect([text, (await app.media.read(audioKey)).type]).toEqual(['Happy birthday', 'audio/wav']);
  });

  test('several can be picked with their list, and a WAV file of ADPCM is no success', async () => {
    const adpcm = clip(2).with(20, 0x11);
    const files = { 'a.wav': clip(1), 'b.wav': adpcm, 'l.csv': 'file,text\nsound/a.wav,Yes\nsound/b.wav,No' };
    const picked = Object.entries(files).map(([name, content]) => new File([content], name));
    expect(await bring(await startRuntime(), picked, { sharedName: 'Recordings' })).toMatchObject({
      report: { categories: [{ name: 'Recordings' }], added: 1, skipped: [{ reason: 'unsupported_audio' }] },
    });
  });
});

describe('plain lists', () => {
  const BOTH = saying('My glasses, please', 'Too warm');

  test.each([
    ['list.txt', '1.\tMy glasses, please\r\n2.\tToo warm'],
    ['list.csv', 'My glasses, please\nToo warm'],
    ['list.csv', '"My glasses, please"\nToo warm\nToo warm'],
    ['list.csv', 'Phrase\nMy glasses, please\nToo warm'],
    ['list.csv', 'My glasses, please;;\nToo warm;;'],
    ['list.csv', 'Ward 4\n\nNo.,Text\n1,"My glasses, please"\n2,Too warm'],
    ['list.csv', '```csv\nText\nMy glasses, please\nToo warm\n```'],
    ['other.csv', 'Category,Text\nlist,"My glasses, please"\nLIST.,Too warm'],
    ['list.tsv', 'Label\tText\nGlasses\tMy glasses, please\nWarm\tToo warm'],
    ['list.json', '["My glasses, please", "Too warm"]'],
  ])('%s: %j', async (name, list) => {
    expect(await inspect(new File([list], name))).toMatchObject({ category: 'list', phrases: BOTH });
  });

  test('a phrase that could be a heading is a phrase', async () => {
    const texts = ['Yes, please', 'Message', 'Name, please'];
    for (const name of ['list.txt', 'list.csv'])
      expect((await inspect(new File([texts.join('\n')], name))).phrases).toMatchObject(saying(...texts));
  });

  function workbook(sheets: Record<string, string[][]>) {
    const each = (write) => Object.entries(sheets).map(([name, rows], at) => write(at + 1, name, rows));
    const cell = (row) => (text, at) => `<c r="${'ABC'[at]}${row}" t="inlineStr"><is><t>${text}</t></is></c>`;
    const row = (cells, at) => `<row r="${at + 1}">${cells.map(cell(at + 1)).join('')}</row>`;
    const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
    const parts = [
      [
        'xl/workbook.xml',
        `<workbook xmlns:r="${type}"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`).join('')}</sheets></workbook>`,
      ],
      [
        'xl/_rels/workbook.xml.rels',
        `<Relationships>${each((id) => `<Relationship Id="r${id}" Type="${type}/worksheet" Target="worksheets/sheet${id}.xml"/>`).join('')}</Relationships>`,
      ],
      ...each((id, _, rows) => [
        `xl/worksheets/sheet${id}.xml`,
        `<worksheet><sheetData>${rows.map(row).join('')}</sheetData></worksheet>`,
      ]),
    ];
    return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])));
  }

  test('each sheet of a workbook is a category, and a workbook can be a bank’s manifest', async () => {
    const sheets = { Ward: [['My glasses, please'], [], ['Too warm']], Empty: [], Home: [['Text'], ['Tea']] };
    expect((await inspect(new File([workbook(sheets)], 'list.xlsx'))).categories).toMatchObject([
      { name: 'Ward', phrases: BOTH },
      { name: 'Home', phrases: saying('Tea') },
    ]);
    const bank = await zipOf({
      'l.xlsx': workbook({
        One: [
          ['File', 'Text'],
          ['a.wav', 'Tea'],
        ],
      }),
      'a.wav': clip(1),
    });
    expect((await inspect(bank)).phrases).toMatchObject([{ text: 'Tea', file: 'a.wav' }]);
  });

  test.each([
    ['not_unicode', 'list.txt', Buffer.from('Café', 'latin1')],
    ['too_large', 'list.txt', Array.from({ length: 20_001 }, (_, at) => `Phrase ${at}`).join('\n')],
    [
      'too_large',
      'corner.xlsx',
      zipSync({ 'sheet.xml': strToU8('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>') }),
    ],
    ['nothing_to_import', 'list.csv', ''],
    ['unknown_kind', 'settings.json', '{"volume": 3}'],
    ['unknown_kind', 'letter.docx', zipSync({ '[Content_Types].xml': strToU8('<Types/>') })],
  ])('%s is the reason given for %s', async (refused, name, content) => {
    expect(await inspect(new File([content], name))).toEqual({ refused });
  });
});

test.each([
  ['words.txt', 'Sound\nLight', ['Sound', 'Light']],
  ['me.txt', 'Name\nAge', ['Name', 'Age']],
  ['phone.txt', 'Text\nCall', ['Text', 'Call']],
  ['pasted.txt', 'Phrase\nPlay song.mp3', ['Play song.mp3']],
  ['pills.txt', '# of pills\nTea', ['# of pills', 'Tea']],
  ['blanks.txt', '{name} is my carer\nTea', ['{name} is my carer', 'Tea']],
  ['excel.txt', '"Tea, please"\r\n"Say ""hi"""', ['Tea, please', 'Say "hi"']],
  ['sheets.tsv', 'label\ttext\nHi\t"Hello" to you\nT\tTea', ['"Hello" to you', 'Tea']],
])('no phrase of %s is lost or changed', async (name, content, texts) => {
  expect((await inspect(new File([content], name))).phrases).toMatchObject(saying(...texts));
});

test('a title above one column is reported, and comes back if the heading is a phrase after all', async () => {
  const file = new File(['Phone,,\r\n,,\r\nMessage,,\r\n"Call, please",,\r\n'], 'list.csv');
  expect(await inspect(file)).toMatchObject({
    phrases: saying('Call, please'),
    skipped: [{ label: 'Phone', reason: 'title' }],
  });
  expect(await inspect(file, { hasHeadings: false })).toMatchObject({
    phrases: saying('Phone', 'Message', 'Call, please'),
    skipped: [],
  });
});

test('a recording whose name has no extension is known by its content', async () => {
  expect((await inspect(new File([clip(1)], 'Voice 9.30'))).phrases).toMatchObject(saying('Voice 9.30'));
});
