import { Directional, Text, type TextLook } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import type { Passage } from '@/services/speech/types';

/** Someone's words, in the typeface and direction of their language. */
export function PassageText({ text, lang, ...look }: Passage & TextLook & { numberOfLines?: number }) {
  return (
    <Directional direction={LANGUAGES[lang].direction}>
      <Text {...look} lang={lang}>
        {text}
      </Text>
    </Directional>
  );
}
