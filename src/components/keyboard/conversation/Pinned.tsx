import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  FitText,
  Icon,
  ListRow,
  PagedRows,
  ScanGroup,
  Sheet,
  Text,
  useBox,
  useTextStyle,
  useWindowShape,
} from '@/components/ui';
import { openingOf } from '@/lib/text/graphemes';
import { useRuntime } from '@/runtime/context';
import { corner, size, space, useTheme, widthInEms } from '@/theme';

import { SCAN_ORDER } from '../scanOrder';
import { countFitting, inLines, pinWidth } from './pinLayout';
import { StickyNote } from './StickyNote';
import { usePins, type Pin } from './usePins';

/** Characters that can still be read on a note. Its owner knows how a longer phrase goes on. */
const LONGEST = { row: 32, column: 60 };
const TALLEST = size.target * 2.25;
/** What a button's icon and margins take from its line. */
const BESIDE_LABEL = size.icon + size.target;

function PinNote({ pin, text, style }: { pin: Pin; text: string; style?: ViewStyle }) {
  const { speech } = useRuntime();
  const playing = useStore(speech.store, ({ sounding }) => sounding?.tag === pin.id);
  return (
    <StickyNote
      label={pin.label}
      cueLang={pin.lang}
      color={pin.color}
      style={style}
      onSelect={playing ? speech.stop : pin.say}
    >
      {(ink) => (
        <>
          <FitText preset="tile" color={ink} lang={pin.lang}>
            {text}
          </FitText>
          {(playing || pin.recorded) && (
            <View style={styles.mark}>
              <Icon name={playing ? 'speak' : 'record'} size={space.lg} color={ink} />
            </View>
          )}
        </>
      )}
    </StickyNote>
  );
}

function MorePins({ pins }: { pins: readonly Pin[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function say(pin: Pin) {
    setOpen(false);
    pin.say();
  }

  return (
    <>
      <Button shape="icon" icon="more" label={t('keyboard.pinned.more')} onSelect={() => setOpen(true)} />
      {open && (
        <Sheet title={t('keyboard.pinned.title')} onClose={() => setOpen(false)}>
          <PagedRows
            items={pins}
            pageSize={5}
            renderItem={(pin) => (
              <ListRow
                key={pin.id}
                icon={pin.recorded ? 'record' : 'sample'}
                title={pin.label}
                lang={pin.lang}
                trailing={null}
                onSelect={() => say(pin)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

/** Fills its room: a column on a tablet, and one row on a phone. What does not fit is behind More. */
export function Pinned() {
  const pins = usePins();
  const { t } = useTranslation();
  const { tablet } = useWindowShape();
  const { colors } = useTheme();
  const [box, onLayout] = useBox();
  const { width, height } = box ?? { width: size.dialog / 2, height: size.dialog / 2 };
  const textOf = (pin: Pin) =>
    tablet ? openingOf(pin.label, LONGEST.column) : openingOf(pin.short ?? pin.label, LONGEST.row);

  const lines = inLines(pins);
  const fitting = tablet
    ? lines.slice(
        0,
        countFitting(
          lines.map(() => size.action),
          height,
          space.sm,
        ),
      )
    : [
        pins.slice(
          0,
          countFitting(
            pins.map((pin) => pinWidth(textOf(pin))),
            width,
            space.xs,
          ),
        ),
      ];
  const rest = pins.slice(fitting.flat().length);
  const note = (pin: Pin) => (
    <PinNote
      key={pin.id}
      pin={pin}
      text={textOf(pin)}
      style={tablet ? undefined : { flexBasis: pinWidth(textOf(pin)) }}
    />
  );
  const name = t('keyboard.pinned.title');
  const offer = t('keyboard.pinned.offer');
  const offerWidth = widthInEms(offer) * useTextStyle({ preset: 'label' }).fontSize + BESIDE_LABEL;
  const spare = pins.length === 0 || (tablet && lines.length * (TALLEST + space.sm) + size.target <= height);

  return (
    <View style={styles.room} onLayout={onLayout}>
      <ScanGroup
        role="group"
        aria-label={name}
        cue={name}
        order={SCAN_ORDER.pinned}
        style={[styles.pins, tablet ? styles.column : styles.row]}
      >
        {fitting.map((line) =>
          tablet ? (
            <View key={line[0].id} style={styles.line}>
              {line.map(note)}
            </View>
          ) : (
            line.map(note)
          ),
        )}
        {rest.length > 0 && <MorePins pins={rest} />}
        {spare && (
          <Button
            shape={width < offerWidth ? 'stacked' : 'row'}
            tone="quiet"
            preset="label"
            icon="add"
            label={offer}
            style={[styles.offer, { borderColor: colors.outline }]}
            onSelect={() => router.navigate('/settings/pinned')}
          />
        )}
        {tablet && pins.length === 0 && (
          <Text preset="small" face="regular" tone="softInk" align="center">
            {t('keyboard.pinned.advice')}
          </Text>
        )}
      </ScanGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minWidth: size.target, minHeight: size.target },
  pins: { position: 'absolute', inset: 0, borderRadius: corner.key },
  row: { flexDirection: 'row', gap: space.xs },
  column: { gap: space.sm },
  // Yes and No stand well apart.
  line: { flex: 1, flexBasis: TALLEST, maxHeight: TALLEST, flexDirection: 'row', gap: space.md },
  mark: { position: 'absolute', top: space.xs / 2, end: 0 },
  offer: { flex: 1, maxHeight: TALLEST, borderStyle: 'dotted' },
});
