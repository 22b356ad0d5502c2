import { Fragment, memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  flex,
  Icon,
  ScanGroup,
  sealedFill,
  Selectable,
  useBox,
  useTextStyle,
  type Box,
} from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import type { Writer, WriterState } from '@/services/talk';
import { corner, space, useTheme } from '@/theme';

import { KeyBackground, KeyLabel } from '../keyParts';
import { UNKNOWN_MARK } from '../keyParts/types';
import { InWritingDirection } from '../languagePair';
import { SCAN_ORDER } from '../scanOrder';
import { useDeferredWriter } from '../useDeferredWriter';
import { rowCells } from './rowCells';

const Separator = memo(function Separator() {
  return (
    <View style={styles.separator}>
      <Icon name="next" size={space.md} color={useTheme().colors.softInk} />
    </View>
  );
});

const whole = (state: WriterState) => state;

/** The words are worked out once the key's letter and chips have been drawn, so that they never hold those up. */
const Words = memo(function Words({ writer, ...box }: Box & { writer: Writer }) {
  const state = useDeferredWriter(writer, whole);
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lang } = state;
  const { fontSize, lineHeight } = useTextStyle({ preset: 'strong', lang });
  const cells = rowCells(writer.rowOf(state), { ...box, largest: fontSize, leading: lineHeight / fontSize });
  return cells.map(({ offer, text, width, size, corrects }, place) => (
    <Fragment key={place}>
      {place > 0 && <Separator />}
      <Selectable
        bare
        label={offer.face}
        {...(cells[0].corrects ? { cue: t('keyboard.correctTo', { word: offer.face }) } : { cueLang: lang })}
        guardKey="sentence"
        onSelect={() => writer.pick(offer)}
        style={[styles.word, { width }]}
      >
        {({ lit }) => (
          <KeyBackground inset={0} borderRadius={corner.control} backgroundColor="transparent">
            <KeyLabel
              preset="strong"
              size={size}
              lang={lang}
              color={lit ? colors.onScanFill : colors.ink}
              style={{ width: width - space.md, ...(corrects && UNKNOWN_MARK) }}
            >
              {text}
            </KeyLabel>
          </KeyBackground>
        )}
      </Selectable>
    </Fragment>
  ));
});

/** The dashed row of likely next words. Choosing one takes everything up to it. */
export const SentenceSlot = memo(function SentenceSlot({ ref }: { ref?: Ref<View> }) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const [box, onLayout] = useBox();
  const { writer } = useRuntime().talk;
  const paint = { borderColor: colors.outline, borderWidth: outlineWidth, backgroundColor: colors.paper };
  const name = t('keyboard.sentence');
  return (
    <InWritingDirection writer={writer} style={flex.fill} onLayout={onLayout}>
      <View ref={ref} style={[StyleSheet.absoluteFill, styles.edge, paint]} />
      <ScanGroup
        role="group"
        aria-label={name}
        cue={name}
        order={SCAN_ORDER.sentence}
        style={[sealedFill, styles.row]}
      >
        {box && <Words writer={writer} width={box.width} height={box.height} />}
      </ScanGroup>
    </InWritingDirection>
  );
});

const styles = StyleSheet.create({
  edge: { borderRadius: corner.control, borderStyle: 'dashed' },
  row: { flexDirection: 'row', borderRadius: corner.control },
  word: { borderRadius: corner.control },
  separator: { alignSelf: 'center', marginHorizontal: -space.md / 2, pointerEvents: 'none', zIndex: 2 },
});
