import { Directional, Prose, type ProseProps } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import type { Passage } from '@/services/speech/types';

/** Someone's words, in the typeface and direction of their language. */
export function PassageText({ text, lang, ...look }: Passage & Omit<ProseProps, 'children'>) {
  return (
    <Directional direction={LANGUAGES[lang].direction}>
      <Prose {...look} lang={lang}>
        {text}
      </Prose>
    </Directional>
  );
}
