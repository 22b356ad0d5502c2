import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Directional,
  flex,
  Icon,
  ScanGroup,
  sealedFill,
  Selectable,
  Text,
  useBox,
  useTextStyle,
} from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { snapToGrapheme } from '@/lib/text';
import { useRuntime } from '@/runtime/context';
import { corner, fittedSize, opacity, size, space, useTheme } from '@/theme';

import { SCAN_ORDER } from '../scanOrder';

const BESIDE_TEXT = size.smallIcon + space.md * 3;

/** One whole sentence that the message may become. The slot keeps its place while there is none. */
export function SentenceSlot() {
  const { t } = useTranslation();
  const { talk } = useRuntime();
  const { writer } = talk;
  const { colors, outlineWidth } = useTheme();
  const [box, onLayout] = useBox();
  const sentence = useStore(talk.sentence);
  const lang = useStore(writer.store, (state) => state.lang);
  const typed = useStore(writer.store, ({ message }) => (sentence ? message.text.trimStart().length : 0));
  const { fontSize, lineHeight } = useTextStyle({ preset: 'body', lang });
  const edge = { borderColor: colors.outline, borderWidth: outlineWidth };

  function wording(text: string, color: string) {
    const room = box && { width: box.width - BESIDE_TEXT, height: box.height - space.xs, maxLines: Infinity };
    const fitted = room
      ? fittedSize(text, { ...room, largest: fontSize, leading: lineHeight / fontSize })
      : fontSize;
    const look = { size: fitted, color, lang };
    // A change of weight inside a word would break Arabic's joins.
    const cut =
      LANGUAGES[lang].script === 'Arab' ? text.lastIndexOf(' ', typed) + 1 : snapToGrapheme(text, typed);
    return (
      <Text {...look} style={flex.fill}>
        {text.slice(0, cut)}
        <Text {...look} face="bold">
          {text.slice(cut)}
        </Text>
      </Text>
    );
  }

  return (
    <Directional
      direction={LANGUAGES[lang].direction}
      style={[styles.slot, { minHeight: Math.max(size.target, fontSize * 2) }]}
      onLayout={onLayout}
    >
      <ScanGroup
        role="group"
        aria-label={t('keyboard.sentence')}
        order={SCAN_ORDER.sentence}
        style={sealedFill}
      >
        {sentence === null ? (
          <View style={[styles.box, styles.empty, edge]}>
            <Icon name="history" size={size.smallIcon} />
          </View>
        ) : (
          <Selectable
            label={sentence}
            cueLang={lang}
            guardKey="sentence"
            onSelect={() => writer.edit({ type: 'replace', text: sentence })}
            style={[styles.box, edge, { backgroundColor: colors.paper }]}
          >
            {({ lit }) => (
              <>
                <Icon name="history" size={size.smallIcon} color={lit ? colors.onScanFill : colors.ink} />
                {wording(sentence, lit ? colors.onScanFill : colors.ink)}
              </>
            )}
          </Selectable>
        )}
      </ScanGroup>
    </Directional>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1 },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
    borderStyle: 'dashed',
  },
  empty: { opacity: opacity.disabled },
});
