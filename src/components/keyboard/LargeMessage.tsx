import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Cover, Directional, FitText, flex, Pager, Row, usePages } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { splitSentences, type Passage } from '@/lib/text';
import { useRuntime } from '@/runtime/context';
import { space, useTheme } from '@/theme';

const LARGEST = 220;
/** A page breaks between words where it can, and holds no more than can be read from across a table. */
const PAGE = /[^]{1,240}(?:\s+|$)|[^]{1,160}\p{M}*/gu;
/** Present shows a sentence large when it has no voice, and a tutorial's message stays in the tutorial. */
const NO_PRESENTING = /^\/(present|help)/;

/** The message as large as the screen allows. Flipped, it faces someone sitting opposite. */
export function LargeMessage({ text, lang, stretches, onClose }: Passage & { onClose(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [flipped, setFlipped] = useState(false);
  const { shown, paging } = usePages(text.match(PAGE) ?? [''], 1, text);
  const { presenting } = useRuntime();
  const presentable = !NO_PRESENTING.test(usePathname()) && splitSentences(text.trim(), lang).length > 1;

  function present() {
    presenting.offered.setState({ text, lang, stretches }, true);
    onClose();
    router.navigate('/present');
  }

  return (
    <Cover
      label={t('keyboard.showLarge')}
      onClose={onClose}
      style={[styles.cover, { backgroundColor: colors.raised }]}
    >
      <Directional direction={LANGUAGES[lang].direction} style={[flex.fill, flipped && styles.flipped]}>
        <FitText preset="message" size={LARGEST} lang={lang}>
          {shown[0].trim()}
        </FitText>
      </Directional>
      <Pager {...paging} />
      <Row wrap>
        <Button tone="primary" icon="close" label={t('common.close')} onSelect={onClose} style={flex.grow} />
        <Button
          icon="flip"
          label={t('keyboard.flip')}
          selected={flipped}
          onSelect={() => setFlipped(!flipped)}
          style={flex.grow}
        />
        {presentable && (
          <Button icon="present" label={t('present.title')} onSelect={present} style={flex.grow} />
        )}
      </Row>
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: { padding: space.lg, gap: space.md },
  flipped: { transform: [{ rotate: '180deg' }] },
});
