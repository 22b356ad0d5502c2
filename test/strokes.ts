import { disassemble } from 'es-hangul';

import { LANGUAGES } from '@/lib/languages';
import { toHiragana } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

const TONES = /\u0300|\u0301|\u0303|\u0309|\u0323/g;
const MARK_KEYS: Record<string, string> = { '\u0301': '΄', '\u0308': '¨', '\u3099': '゛', '\u309a': '゜' };

/** The keys of a reading: each kana's own where the first layer has no modifier keys. */
export function kanaStrokes(reading: string, withModifiers: boolean): string {
  if (!withModifiers) return reading;
  return reading
    .normalize('NFD')
    .replace(/\p{M}/gu, (mark) => MARK_KEYS[mark])
    .replace(/[ぁぃぅぇぉっゃゅょゎ]/g, (small) => `${String.fromCharCode(small.charCodeAt(0) + 1)}小`);
}

/** The keys that a writer of the language presses for the first character of `text`, or its first syllable. */
export function strokesFor(text: string, lang: LanguageTag): string {
  const [first] = text;
  switch (LANGUAGES[lang].inputMethod) {
    case 'hangul':
      return disassemble(first);
    case 'kana':
      return toHiragana(/^[ァ-ヶ][ァ-ヶー]*/.exec(text)?.[0] ?? first);
    case 'greek': {
      const [letter, ...marks] = first.normalize('NFD');
      return marks.map((mark) => MARK_KEYS[mark] ?? mark).join('') + letter;
    }
    case 'vietnamese': {
      const syllable = (/^\p{L}+/u.exec(text)?.[0] ?? first).normalize('NFD');
      return syllable.replace(TONES, '').normalize('NFC') + (syllable.match(TONES)?.[0] ?? '');
    }
    default:
      return first;
  }
}
