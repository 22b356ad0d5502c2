import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Picture } from '@/components/phrases/tiles/pictures';
import { lookOf, useBoard } from '@/components/phrases/useBoard';
import { Button, Column, Heading, PickerBox, Sheet, useFormat } from '@/components/ui';
import type { Section } from '@/services/phrases';
import { space } from '@/theme';

import { useOpenAccount } from '../context';
import { PlaceRow } from '../PlaceRow';
import { WIDTHS } from '../useRoom';

interface Props {
  /** None while a search is on show. */
  current: Section | null;
  onChoose(categoryId: string): void;
  onAdd(): void;
}

function CategoryMark({ section }: { section: Section }) {
  const { icon, color } = lookOf(section.category, useTranslation().t);
  return <Picture symbol={icon} color={icon ? 'transparent' : color} />;
}

function CategoryList({ current, onChoose, onAdd }: Props) {
  const { t } = useTranslation();
  const { goTo } = useOpenAccount();
  const { number } = useFormat();
  return (
    <Column gap="sm">
      {useBoard().map((section) => (
        <PlaceRow
          key={section.id}
          outlined
          leading={<CategoryMark section={section} />}
          label={lookOf(section.category, t).name}
          count={number(section.phrases.length)}
          selected={section.id === current?.id}
          onSelect={() => onChoose(section.id)}
        />
      ))}
      <Button icon="add" label={t('common.add')} style={styles.add} onSelect={onAdd} />
      <Button tone="quiet" preset="label" label={t('phrases.starters')} onSelect={() => goTo('starters')} />
    </Column>
  );
}

export function CategoryColumn(props: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <ScrollView contentContainerStyle={styles.columnContent}>
        <Heading preset="action" tone="ink">
          {t('phrases.arrange.categories')}
        </Heading>
        <CategoryList {...props} />
      </ScrollView>
    </View>
  );
}

/** The same list as a drop-down, for a narrow window. */
export function CategoryMenu({ current, onChoose, onAdd }: Props & { current: Section }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  function closeAnd(act: () => void) {
    setOpen(false);
    act();
  }
  return (
    <>
      <PickerBox
        label={t('phrases.editor.category')}
        title={lookOf(current.category, t).name}
        leading={<CategoryMark section={current} />}
        onSelect={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('phrases.arrange.categories')} onClose={() => setOpen(false)}>
          <CategoryList
            current={current}
            onChoose={(id) => closeAnd(() => onChoose(id))}
            onAdd={() => closeAnd(onAdd)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: WIDTHS.categories },
  columnContent: { gap: space.sm, paddingVertical: space.xl, paddingStart: space.lg, paddingEnd: space.sm },
  add: { borderStyle: 'dashed' },
});
