import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { directionOf, typefaceLangOf } from '@/components/keyboard/message/MessageLanguage';
import { MessageText } from '@/components/keyboard/message/MessageText';
import { RuledPaper } from '@/components/keyboard/message/RuledPaper';
import { Button, Directional, flex, Row, useTextStyle, useWindowShape } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { useRuntime } from '@/runtime/context';
import { size, space } from '@/theme';

/** The most of the window's height that large text may take from the tiles. */
const HEIGHT_SHARE = 0.12;
/** On an upright phone one line holds only two or three words of the sentence. */
const TWO_LINES = 76;

/** The Keyboard's message, above the tiles that add to it. */
export function MessageBar({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { phrases, speech, talk } = useRuntime();
  const { writer } = talk;
  const lang = useStore(writer.store, typefaceLangOf);
  const direction = useStore(writer.store, directionOf);
  const empty = useStore(writer.store, ({ message }) => message.text === '');
  const speaking = useStore(speech.store, ({ sounding }) => sounding?.kind === 'message' && !sounding.tag);
  const { height, tablet, short } = useWindowShape();
  const { lineHeight } = useTextStyle({ preset: 'message', lang });
  const wanted = lineHeight + (tablet ? size.target : space.xxl);
  const least = tablet || short ? size.action : TWO_LINES;
  const shape = tablet ? 'row' : 'icon';

  return (
    <Row
      cue={t('keyboard.message')}
      style={[{ height: clamp(wanted, least, Math.max(least, height * HEIGHT_SHARE)) }, style]}
    >
      <Directional direction={direction} style={flex.fill}>
        <RuledPaper lang={lang}>
          {(ruling) => <MessageText {...ruling} readOnly writer={writer} label={t('keyboard.message')} />}
        </RuledPaper>
      </Directional>
      <Button
        shape={shape}
        icon="deleteWord"
        label={t('common.delete')}
        stays
        repeats={false}
        disabled={empty}
        style={styles.delete}
        onSelect={phrases.tiles.deleteLast}
      />
      <Button
        shape={shape}
        tone="primary"
        icon={speaking ? 'stop' : 'speak'}
        label={speaking ? t('common.stop') : t('common.speak')}
        order={-1}
        style={tablet ? styles.wideSpeak : styles.speak}
        onSelect={speaking ? speech.stop : talk.speak}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  delete: { minWidth: size.action },
  // Apart from Delete, for a hand that misses.
  speak: { width: size.target * 1.5, marginStart: space.xs },
  wideSpeak: { width: '24%', marginStart: space.sm },
});
