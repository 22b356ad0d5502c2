import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/lib/clamp';
import { size, space, widthInEms } from '@/theme';

import { RowCard } from '../layout/Card';
import { Column, flex, Row, useWindowShape } from '../layout/flex';
import { useSelector } from '../select';
import { Text, useTextStyle } from '../text/Text';
import { useFormat } from '../text/useFormat';
import { Button } from './Button';

const ROWS = { least: 3, most: 10 };

/** How many two-line rows make a page that needs no scrolling, when the rest takes `frameHeight`. */
export function useRowsThatFit(frameHeight: number): number {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowShape().height - top - bottom - frameHeight;
  const wording =
    useTextStyle({ preset: 'strong' }).lineHeight + useTextStyle({ preset: 'caption' }).lineHeight;
  const rows = Math.floor(room / (Math.max(size.row, wording + space.lg) + 1));
  return clamp(rows, ROWS.least, ROWS.most);
}

export interface Paging {
  /** From 0. */
  page: number;
  pages: number;
  onPage(page: number): void;
}

/** One page of a list. It goes back to the first when `listKey`, such as a search text, changes. */
export function usePages<Item>(items: readonly Item[], pageSize: number, listKey = '') {
  const [place, setPlace] = useState({ listKey, page: 0 });
  const pages = Math.max(1, Math.ceil(items.length / pageSize));
  const page = place.listKey === listKey ? Math.min(place.page, pages - 1) : 0;
  const paging: Paging = { page, pages, onPage: (next) => setPlace({ listKey, page: next }) };
  return { shown: items.slice(page * pageSize, (page + 1) * pageSize), paging };
}

/** "3/9", where "3 of 9" or a later place would take more than this share of the width. Otherwise null. */
export function useShortPlace(page: number, pages: number, share: number) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { fontSize } = useTextStyle({ preset: 'caption' });
  const widest = widthInEms(t('common.pageOf', { page: pages, pages })) * fontSize;
  return widest > useWindowShape().width * share ? `${number(page)}/${number(pages)}` : null;
}

const PLACE_SHARE = 0.27;

function Place({ page, pages, children }: Omit<Paging, 'onPage'> & { children: string }) {
  return (
    <Text preset="caption" tone="softInk" align="center" aria-live="polite" style={styles.place}>
      {useShortPlace(page + 1, pages, PLACE_SHARE) ?? children}
    </Text>
  );
}

/** Page buttons, for people who cannot scroll. They go round, so the last page is one step from the first. */
export function Pager({ page, pages, onPage }: Paging) {
  const { t } = useTranslation();
  const { announce } = useSelector();
  if (pages <= 1) return null;
  const placeOf = (index: number) => t('common.pageOf', { page: index + 1, pages });
  const turnBy = (step: number) => () => {
    const next = (page + pages + step) % pages;
    onPage(next);
    announce({ text: placeOf(next) });
  };
  const button = { shape: 'icon', stays: true, style: flex.fill } as const;
  return (
    <Row cue={t('common.pages')} style={styles.pager}>
      <Button {...button} icon="previous" label={t('common.previousPage')} onSelect={turnBy(-1)} />
      <Place page={page} pages={pages}>
        {placeOf(page)}
      </Place>
      <Button {...button} icon="next" label={t('common.nextPage')} onSelect={turnBy(1)} />
    </Row>
  );
}

interface PagedRowsProps<Item> extends Omit<ViewProps, 'children'> {
  items: readonly Item[];
  /** Gives a row with its `key`. */
  renderItem(item: Item): ReactElement;
  pageSize?: number;
  listKey?: string;
}

/** A RowCard of any length, a page at a time. */
export function PagedRows<Item>({ items, renderItem, pageSize = 7, listKey, ...card }: PagedRowsProps<Item>) {
  const { shown, paging } = usePages(items, pageSize, listKey);
  if (items.length === 0) return null;
  return (
    <Column>
      <RowCard {...card}>{shown.map((item) => renderItem(item))}</RowCard>
      <Pager {...paging} />
    </Column>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center' },
  place: { flexShrink: 1, paddingHorizontal: space.lg },
});
