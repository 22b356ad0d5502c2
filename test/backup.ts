import fc from 'fast-check';

import { pickedBlob } from '@/device/files/pickedBlob';
import { importOrRestore, writeBackup, type Written } from '@/services/backup';
import type { Placement, Reading } from '@/services/import';
import { LANGUAGE_TAGS } from '@/types/enums';

import { clip, picture } from './packages';
import type { startRuntime } from './runtime';

type App = Awaited<ReturnType<typeof startRuntime>>;

/** Gives files to Import or Restore. */
export const offer = (app: App, files: File | File[], job = {}) =>
  importOrRestore(
    [files].flat().map((file) => pickedBlob(file.name, file)),
    { ...app, ...app.backup },
    { wantsOlderSettings: async () => false, ...job },
  );

/** The same, and confirms the preview after making these choices in it. */
export async function bring(app: App, files: File | File[], job = {}, choices: Reading & Placement = {}) {
  const outcome = await offer(app, files, job);
  if (outcome.kind !== 'preview') return outcome;
  return outcome.pending.add(await outcome.pending.read(choices), choices, job);
}

export async function savedFile(app: App, { file }: Written) {
  await file.save();
  return app.device.files.disk.saved.at(-1)!;
}

export const backUp = async (app: App) => savedFile(app, await writeBackup({ ...app, ...app.backup }, {}));

/** All that an install holds, in a form that can be compared. */
export async function everythingIn({ library, media, backup }: App) {
  const files = await Promise.all((await media.keys()).map(async (key) => [key, await media.read(key)]));
  return {
    ...library.store.getState(),
    ...(await backup.personal.collect()),
    media: Object.fromEntries(files),
  };
}

export const anyWords = fc
  .oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom('con', '._a', 'Yes', 'yes', '=1+1', 'a/b.zip'),
  )
  .filter((words) => words.trim() !== '' && !words.includes('\0'));

export const anyCategory = fc.record({
  name: anyWords,
  phrases: fc.array(
    fc
      .record({
        text: fc.option(anyWords, { nil: '' }),
        label: fc.option(anyWords),
        lang: fc.constantFrom(...LANGUAGE_TAGS),
        symbol: fc.option(fc.constant('1F375')),
        link: fc.option(fc.constant('https://example.com/?a="b"')),
        color: fc.option(fc.constant('#C4DFF0')),
        useCount: fc.nat(9),
        audio: fc.option(fc.nat(4)),
        image: fc.option(fc.nat(4)),
      })
      .filter(({ text, audio }) => text !== '' || audio !== null),
    { minLength: 1, maxLength: 6 },
  ),
});

/** `audio` and `image` are marks from which a phrase's files are made. */
export async function addCategory({ library, media, device }: App, { name, phrases }) {
  const id = device.crypto.uuid();
  await library.save([{ kind: 'category', id, fields: { name, icon: '1F37D', color: '#F6C9C6', order: 1 } }]);
  for (const [order, { audio = null, image = null, ...phrase }] of phrases.entries()) {
    const audioKey = audio === null ? null : await media.add({ bytes: clip(audio), type: 'audio/wav' });
    const imageKey = image === null ? null : await media.add({ bytes: picture(image), type: 'image/png' });
    const fields = { lang: 'en', ...phrase, audioKey, imageKey, categoryId: id, order };
    await library.save([{ kind: 'phrase', id: device.crypto.uuid(), fields }]);
  }
}
