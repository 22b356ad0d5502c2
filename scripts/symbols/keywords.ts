import type { KeywordPack } from '@/services/symbols/packs';
import type { LanguageTag } from '@/types/enums';

import { BORROWED, type OpenMoji } from './choose';
import { readPackageFile } from './packageFile';

type Annotations = Record<string, { default?: string[]; tts?: string[] } | undefined>;

export function keywordsOf(symbols: readonly OpenMoji[], lang: LanguageTag): KeywordPack {
  const file = `cldr-annotations-full/annotations/${lang === 'nb' ? 'no' : lang}/annotations.json`;
  const annotations: Annotations = JSON.parse(readPackageFile(file)).annotations.annotations;

  return symbols.map(({ hexcode, emoji, annotation, openmoji_tags }) => {
    const borrowed = BORROWED[hexcode];
    const found = (borrowed ? [...borrowed] : [emoji]).flatMap(
      (sign) => annotations[sign.replaceAll('\ufe0f', '')] ?? [],
    );
    // A key's own sign, such as 7, names it in every language.
    const fallback = annotation.replace('keycap: ', '');
    const name =
      borrowed && lang === 'en' ? annotation : found.flatMap(({ tts = [] }) => tts).join(' + ') || fallback;
    const keywords = [...found.flatMap((entry) => entry.default ?? []), lang === 'en' ? openmoji_tags : ''];
    const words = new Set(keywords.join(' ').split(/[ ,]+/));
    for (const word of ['', ...name.split(' ')]) words.delete(word);
    return [name, [...words].join(' ')];
  });
}
