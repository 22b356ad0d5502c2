import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, space, useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/registry';
import { flex } from '../layout/flex';
import { Selectable, type SelectableProps } from '../select';
import { useWholeWords } from '../text/Prose';
import { Text } from '../text/Text';
import { ToggleTrack } from './Toggle';

interface Wording {
  title: string;
  detail?: string;
  /** The title's language, if not the interface's. */
  lang?: LanguageTag;
}

/** The most that margins, a picture and a switch take from a row's line. */
const ROW_FRAME = 168;

export function RowWording({ title, detail, lang, color }: Wording & { color?: string }) {
  const titleSize = useWholeWords(title, 'strong', ROW_FRAME);
  const detailSize = useWholeWords(detail ?? '', 'caption', ROW_FRAME);
  return (
    <>
      <Text preset="strong" size={titleSize} color={color} lang={lang}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text preset="caption" size={Math.min(detailSize, titleSize)} tone="softInk" color={color}>
          {detail}
        </Text>
      )}
    </>
  );
}

/** What marks the current row of a RowCard. A plain theme has no wash, so there it is an outline. */
export function useCurrentRowStyle() {
  const { colors, plain, outlineWidth } = useTheme();
  const borderWidth = plain ? outlineWidth * 2 : 0;
  return {
    backgroundColor: colors.accentWash,
    borderColor: colors.accent,
    borderWidth,
    paddingHorizontal: space.md - borderWidth,
    paddingVertical: space.sm - borderWidth,
  };
}

export interface ListRowProps extends Wording, Omit<SelectableProps, 'label' | 'children'> {
  /** The accessible name, if not the title. */
  label?: string;
  /** What the row is set to. It is shown as the detail, and said after the title. */
  setting?: string;
  icon?: IconName;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** What a button row ends in. Other roles show whether they are checked. */
  trailing?: IconName | null;
}

/** A row of a RowCard: a way to another screen, or, by its `role`, a radio, checkbox or switch. */
export function ListRow({
  title,
  setting,
  detail = setting,
  lang,
  icon,
  leading,
  trailing = 'next',
  style,
  ...control
}: ListRowProps) {
  const { colors } = useTheme();
  const current = useCurrentRowStyle();
  const { role, checked = false } = control;

  function ending(color: string | undefined) {
    if (role === 'switch') return <ToggleTrack on={checked} />;
    if (role === 'radio' || role === 'checkbox') {
      return (
        <Icon
          name={checked ? 'chosen' : 'unchosen'}
          size={MARK_SIZE}
          color={color ?? (checked ? colors.accent : colors.ink)}
        />
      );
    }
    return trailing && <Icon name={trailing} color={color} />;
  }

  return (
    <Selectable
      cue={setting && `${title}, ${setting}`}
      cueLang={lang}
      {...control}
      label={control.label ?? title}
      style={[rowStyles.row, control.selected && current, style]}
    >
      {({ lit }) => {
        const color = lit ? colors.onScanFill : undefined;
        return (
          <>
            {leading ?? (icon && <Icon name={icon} color={color} />)}
            <View style={flex.fill}>
              <RowWording title={title} detail={detail} lang={lang} color={color} />
            </View>
            {ending(color)}
          </>
        );
      }}
    </Selectable>
  );
}

interface ToggleRowProps extends Omit<ListRowProps, 'onSelect' | 'role' | 'checked'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function ToggleRow({ value, onChange, ...row }: ToggleRowProps) {
  return <ListRow {...row} role="switch" checked={value} onSelect={() => onChange(!value)} />;
}

const MARK_SIZE = 28;

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
});
