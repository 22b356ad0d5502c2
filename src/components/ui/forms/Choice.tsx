import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { size, space, widthInEms } from '@/theme';

import { ListRow, type ListRowProps } from '../controls/ListRow';
import { PagedRows } from '../controls/Pager';
import type { IconName } from '../icons/registry';
import { useRaised } from '../layout/Card';
import { Sheet } from '../overlays/Sheet';
import { useTextStyle } from '../text/Text';

interface Option<Value> extends Pick<
  ListRowProps,
  'title' | 'detail' | 'lang' | 'icon' | 'leading' | 'disabled'
> {
  value: Value;
}

interface ChoiceProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of several, as a card of radio rows. */
export function ChoiceList<Value>({ title, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <PagedRows
      role="radiogroup"
      aria-label={title}
      items={options}
      renderItem={({ value: own, ...row }) => (
        <ListRow
          key={String(own)}
          {...row}
          role="radio"
          checked={own === value}
          onSelect={() => onChange(own)}
        />
      )}
    />
  );
}

/** The same list on a sheet, which closes once a choice is made. */
export function ChoiceSheet<Value>({ onClose, onChange, ...list }: ChoiceProps<Value> & { onClose(): void }) {
  const choose = (value: Value) => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet title={list.title} onClose={onClose}>
      <ChoiceList {...list} onChange={choose} />
    </Sheet>
  );
}

/** A row that shows the current choice and opens the others. */
export function ChoiceRow<Value>({ icon, ...choice }: ChoiceProps<Value> & { icon?: IconName }) {
  const [open, setOpen] = useState(false);
  const current = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <ListRow icon={icon} title={choice.title} setting={current?.title} onSelect={() => setOpen(true)} />
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

interface PickerBoxProps extends Pick<ListRowProps, 'title' | 'lang' | 'onSelect'> {
  /** What is being chosen. The title is the current choice. */
  label: string;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** What the arrow and the margins take. */
const BOX_FRAME = 56;
/** Over half of a phone's line, and within the narrowest form. */
const LONG_BOX = 240;

/** A form's drop-down box. The caller opens the choices. */
export function PickerBox({ label, style, ...row }: PickerBoxProps) {
  // A wrapping row then gives a long choice a line of its own.
  const wanted =
    widthInEms(row.title) * useTextStyle({ preset: 'strong' }).fontSize +
    BOX_FRAME +
    (row.leading ? size.target : 0);
  return (
    <ListRow
      {...row}
      label={`${label}: ${row.title}`}
      cueLang={undefined}
      trailing="down"
      style={[styles.box, { minWidth: Math.min(wanted, LONG_BOX) }, useRaised(), style]}
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: size.target, gap: space.sm, paddingVertical: space.xs },
});
