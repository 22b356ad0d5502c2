import type { KeywordPack } from '@/services/symbols/packs';
import type { LanguageTag } from '@/types/enums';

import { BORROWED, OPENMOJI } from './choose';
import { readPackageFile } from './packageFile';
import { COMPOUNDS, WORDS } from './words';

type Annotations = Record<string, { default?: string[]; tts?: string[] } | undefined>;

export function keywordsOf(ids: readonly string[], lang: LanguageTag): KeywordPack {
  const file = `cldr-annotations-full/annotations/${lang === 'nb' ? 'no' : lang}/annotations.json`;
  const annotations: Annotations = JSON.parse(readPackageFile(file)).annotations.annotations;

  /** The name and then the keywords that CLDR and OpenMoji give. */
  function published(id: string): string[] {
    const symbol = OPENMOJI.get(id);
    if (!symbol) return [];
    const { emoji, annotation, openmoji_tags } = symbol;
    const borrowed = BORROWED[id];
    const found = (borrowed ? [...borrowed] : [emoji]).flatMap(
      (sign) => annotations[sign.replaceAll('\ufe0f', '')] ?? [],
    );
    // A key's own sign, such as 7, names it in every language.
    const fallback = annotation.replace('keycap: ', '');
    const name =
      borrowed && lang === 'en' ? annotation : found.flatMap(({ tts = [] }) => tts).join(' + ') || fallback;
    return [name, ...found.flatMap((entry) => entry.default ?? []), lang === 'en' ? openmoji_tags : ''];
  }

  function wordsFor(id: string) {
    const cell = WORDS.get(id)?.[lang];
    return cell === '' ? published(id).slice(0, 1) : cell?.split('/');
  }

  return ids.map((id) => {
    const words = wordsFor(id);
    const parts = COMPOUNDS.get(id)?.map((part) => wordsFor(part)?.[0] ?? part);
    const name = words?.[0] ?? parts?.join(': ') ?? published(id)[0];
    if (!name) throw new Error(`${id} has no name in ${lang}`);
    const keywords = new Set(published(id).join(' ').split(/[ ,]+/));
    for (const word of ['', ...name.split(' '), ...(words ?? [])]) keywords.delete(word);
    const others = [...keywords].join(' ');
    return words ? [name, others, words] : [name, others];
  });
}
