import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  FitText,
  flex,
  Icon,
  ListRow,
  PagedRows,
  Sheet,
  Text,
  useBox,
  useFormat,
  useSelector,
  useTextStyle,
} from '@/components/ui';
import { openingOf } from '@/lib/text/graphemes';
import { useRuntime } from '@/runtime/context';
import { canHold, isUnsaid, type HeldMessage } from '@/services/talk';
import { size, space, TILE_COLORS, widthInEms } from '@/theme';

import { useDeferredWriter } from '../useDeferredWriter';
import { StickyNote } from './StickyNote';

/** Enough for its writer to know which message it is. */
const OPENING = 60;
const ROOM_FOR_LIST = size.target * 3;

const titleOf = ({ message }: HeldMessage) => openingOf(message.text.trim(), OPENING);

export function HoldButton() {
  const { t } = useTranslation();
  const { writer, held } = useRuntime().talk;
  const { announce } = useSelector();
  const possible = useDeferredWriter(writer, canHold);

  function hold() {
    held.hold();
    announce({ text: t('keyboard.held.setAside') });
  }

  return (
    <Button
      shape="stacked"
      firm
      icon="hold"
      label={t('keyboard.held.hold')}
      disabled={!possible}
      onSelect={hold}
    />
  );
}

/** Too narrow for the message's opening, it has only its name. */
function ResumeFace({ held, color }: { held?: HeldMessage; color: string }) {
  const { t } = useTranslation();
  const [box, onLayout] = useBox();
  const name = t('keyboard.held.resume');
  const fontSize = useTextStyle({ preset: 'small' }).fontSize + 2;
  const narrow = box !== null && box.width < widthInEms(name) * fontSize + size.target;
  return (
    <View style={[styles.face, !narrow && styles.line]} onLayout={onLayout}>
      <Icon name="resume" color={color} />
      {narrow ? (
        <FitText preset="small" color={color}>
          {name}
        </FitText>
      ) : (
        <>
          <Text preset="label" size={fontSize} color={color}>
            {name}
          </Text>
          <Text
            preset="caption"
            size={fontSize}
            color={color}
            lang={held?.lang}
            numberOfLines={1}
            style={flex.shrink}
          >
            {held && titleOf(held)}
          </Text>
        </>
      )}
    </View>
  );
}

/**
 * Brings back the message that was set aside last, and lists them all if there are more and it has the room.
 * `inPlaceOfHold`, it cannot be chosen again to go through them, so of several it asks which.
 */
export function Resume({ inPlaceOfHold }: { inPlaceOfHold?: boolean }) {
  const { t } = useTranslation();
  const { held } = useRuntime().talk;
  const { announce } = useSelector();
  const { number } = useFormat();
  const waiting = useStore(held.store);
  const [listing, setListing] = useState(false);
  const [box, onLayout] = useBox();
  const next = waiting.at(0);
  const name = t('keyboard.held.resume');
  const listName = `${t('keyboard.held.all')}: ${number(waiting.length)}`;
  const asks = inPlaceOfHold && waiting.length > 1;

  function resume(message: HeldMessage) {
    setListing(false);
    held.resume(message);
    announce({ text: titleOf(message), lang: message.lang });
  }

  return (
    <View style={styles.resume} onLayout={onLayout}>
      <StickyNote
        label={asks ? listName : next ? `${name}: ${titleOf(next)}` : name}
        guardKey="resume"
        color={next && TILE_COLORS.orange}
        disabled={!next}
        onSelect={() => (asks ? setListing(true) : next && resume(next))}
      >
        {(ink) => <ResumeFace held={next} color={ink} />}
      </StickyNote>
      {waiting.length > 1 && box && box.width >= ROOM_FOR_LIST && (
        <Button
          icon="list"
          preset="small"
          label={listName}
          caption={number(waiting.length)}
          style={styles.count}
          onSelect={() => setListing(true)}
        />
      )}
      {listing && (
        <Sheet title={t('keyboard.held.all')} onClose={() => setListing(false)}>
          <PagedRows
            items={waiting}
            pageSize={5}
            renderItem={(it) => (
              <ListRow
                key={it.message.text}
                icon="resume"
                title={titleOf(it)}
                lang={it.lang}
                trailing={null}
                onSelect={() => resume(it)}
              />
            )}
          />
        </Sheet>
      )}
    </View>
  );
}

/** Both in one place: Hold while a message is being written, and otherwise Resume if one waits. */
export function HoldOrResume() {
  const { writer, held } = useRuntime().talk;
  const writing = useDeferredWriter(writer, isUnsaid);
  const hasHeld = useStore(held.store, (waiting) => waiting.length > 0);
  return hasHeld && !writing ? <Resume inPlaceOfHold /> : <HoldButton />;
}

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: space.xs / 2, alignItems: 'center' },
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  resume: { flex: 1, flexDirection: 'row', gap: space.xs },
  count: { gap: space.xs, paddingHorizontal: space.sm },
});
