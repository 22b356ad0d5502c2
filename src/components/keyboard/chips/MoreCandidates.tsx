import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  Pager,
  ScanGroup,
  Selectable,
  Sheet,
  useBox,
  usePages,
  useWindowShape,
} from '@/components/ui';
import type { Offer, Writer } from '@/services/talk';
import { corner, size, space, useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { useWriterLang } from '../languagePair';
import { ChipFace } from './ChipFace';
import { useChipGrid } from './useChipGrid';

const MOST_CANDIDATES = 240;

interface ListProps {
  offers: readonly Offer[];
  lang: LanguageTag;
  onPick(offer: Offer): void;
  onClose(): void;
}

function CandidateList({ offers, lang, onPick, onClose }: ListProps) {
  const { t } = useTranslation();
  const [box, onLayout] = useBox();
  const { short, ...window } = useWindowShape();
  const columns = useTheme().fontScale > 1.5 ? 3 : 4;
  const rows = short ? 3 : 5;
  const height = Math.min(
    useChipGrid(window.width).height,
    Math.max(size.target, window.height / (rows + 4)),
  );
  const { shown, paging } = usePages(offers, columns * rows);
  const cell = { width: (box?.width ?? 0) / columns, height };
  return (
    <Sheet title={t('keyboard.moreCandidates')} onClose={onClose} footer={<Pager {...paging} />}>
      <View onLayout={onLayout} style={{ height: rows * height }}>
        {box &&
          Array.from({ length: rows }, (_, row) => (
            <ScanGroup key={row} style={styles.row}>
              {shown.slice(row * columns, (row + 1) * columns).map((offer, column) => (
                <Selectable
                  key={column}
                  label={offer.face}
                  cueLang={lang}
                  onSelect={() => onPick(offer)}
                  style={[styles.cell, cell]}
                >
                  {({ lit }) => <ChipFace word={offer.face} lang={lang} lit={lit} {...cell} />}
                </Selectable>
              ))}
            </ScanGroup>
          ))}
      </View>
    </Sheet>
  );
}

/** One sound has far more characters than there are chips. This opens them all, a page at a time. */
export function MoreCandidates({ writer }: { writer: Writer }) {
  const { t } = useTranslation();
  const lang = useWriterLang(writer);
  const composing = useStore(writer.store, ({ message }) => message.composing > 0);
  const [offers, setOffers] = useState<Offer[] | null>(null);

  function pick(offer: Offer) {
    setOffers(null);
    writer.pick(offer);
  }

  return (
    <>
      <Button
        shape="icon"
        icon="down"
        label={t('keyboard.moreCandidates')}
        disabled={!composing}
        onSelect={() => setOffers(writer.allOffers(MOST_CANDIDATES))}
        style={styles.button}
      />
      {offers && <CandidateList offers={offers} lang={lang} onPick={pick} onClose={() => setOffers(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { margin: space.xs / 2, borderRadius: corner.key },
  row: { flexDirection: 'row', borderRadius: corner.key },
  cell: { borderRadius: corner.paper },
});
