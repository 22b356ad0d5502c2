import type { TFunction } from 'i18next';

import { living, loadedTables, type Library, type RecordChange } from '@/services/library';
import { waveformOf, type DeviceMediaStore } from '@/services/media';
import { colorAt } from '@/services/phrases';

interface Dependencies {
  library: Library;
  media: DeviceMediaStore;
  t: TFunction;
  uuid(): string;
}

/** Makes a phrase, in a new category, of each recording and picture that has lost its own. */
export async function keepStrayMedia({ library, media, t, uuid }: Dependencies): Promise<void> {
  const { category } = await loadedTables(library);
  const categoryId = uuid();
  const lang = library.settings('profile').primaryLang;
  const phrases: RecordChange[] = [];
  for (const key of await media.unused()) {
    const file = await media.read(key);
    if (!file) continue;
    const order = phrases.length + 1;
    const content = file.type.startsWith('image/')
      ? { imageKey: key, text: t('rescue.strays.picture', { number: order }) }
      : {
          audioKey: key,
          waveform: waveformOf(file),
          text: '',
          label: t('rescue.strays.recording', { number: order }),
        };
    phrases.push({ kind: 'phrase', id: uuid(), fields: { ...content, categoryId, lang, order } });
  }
  if (phrases.length === 0) return;
  const orders = living(category).map(({ order }) => order);
  const fields = {
    name: t('rescue.strays.category'),
    color: colorAt(orders.length),
    order: Math.max(0, ...orders) + 1,
  };
  await library.save([{ kind: 'category', id: categoryId, fields }, ...phrases]);
}
