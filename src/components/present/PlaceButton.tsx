import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  ListRow,
  Pager,
  RowCard,
  Sheet,
  useRowsThatFit,
  useShortPlace,
  type IconName,
} from '@/components/ui';
import type { Passage } from '@/lib/text';
import { excerptOf } from '@/services/notes';
import { space } from '@/theme';

/** What a sheet's title, a setting and the page buttons take. */
const FRAME_HEIGHT = 280;
/** The most of the window's width that the place may take from the title, when it is written out. */
const PLACE_SHARE = 0.16;

interface Props<Line> {
  lines: readonly Line[];
  at: number;
  markOf?(line: Line): IconName | null;
  onGoTo(at: number): void;
}

/** Lines to go to, a page at a time. It opens on the current one, and follows it. */
export function LineList<Line extends Passage>({ lines, at, markOf, onGoTo }: Props<Line>) {
  const rows = useRowsThatFit(FRAME_HEIGHT);
  const [turned, setTurned] = useState<{ at: number; page: number }>();
  const pages = Math.ceil(lines.length / rows);
  const page = Math.min(turned?.at === at ? turned.page : Math.floor(at / rows), pages - 1);
  const first = page * rows;
  return (
    <Column>
      <RowCard>
        {lines.slice(first, first + rows).map((line, row) => (
          <ListRow
            key={first + row}
            title={excerptOf(line.text)}
            lang={line.lang}
            trailing={markOf?.(line) ?? null}
            selected={first + row === at || undefined}
            onSelect={() => onGoTo(first + row)}
          />
        ))}
      </RowCard>
      <Pager page={page} pages={pages} onPage={(next) => setTurned({ at, page: next })} />
    </Column>
  );
}

/** "3 of 9", which opens the lines to go to, under any settings. */
export function PlaceButton<Line extends Passage>({
  children,
  onGoTo,
  ...list
}: Props<Line> & { children?: ReactNode }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const pages = list.lines.length;
  const page = Math.min(list.at + 1, pages);
  const place = t('common.pageOf', { page, pages });
  const short = useShortPlace(page, pages, PLACE_SHARE);

  function goTo(at: number) {
    setOpen(false);
    onGoTo(at);
  }

  return (
    <>
      <Button
        preset={short ? 'small' : 'caption'}
        label={`${place}, ${t('present.goTo')}`}
        caption={short ?? place}
        style={styles.place}
        onSelect={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('present.goTo')} onClose={() => setOpen(false)}>
          {children}
          <LineList {...list} onGoTo={goTo} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: space.sm } });
