import { StyleSheet, View } from 'react-native';

import {
  Column,
  Icon,
  Pager,
  Row,
  Selectable,
  Text,
  useBox,
  usePages,
  useRaised,
  useTextStyle,
  useWindowShape,
  type SelectableProps,
} from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { corner, size, space, useTheme, widthInEms } from '@/theme';
import type { LanguageTag } from '@/types/enums';

export interface LanguageOption extends Pick<SelectableProps, 'cue' | 'checked' | 'onSelect'> {
  title: string;
  /** The title's language, if not the interface's. */
  lang?: LanguageTag;
  translated?: string;
}

const COLUMNS = { least: 2, most: 5 };
const LEAST_EMS = 5.5;

function Option({ title, lang, translated, width, ...control }: LanguageOption & { width: number }) {
  const { colors } = useTheme();
  const fitted = (text: string, largest: number) =>
    clamp(Math.floor((width - space.sm) / widthInEms(text)), size.legible, largest);
  const titleSize = fitted(title, useTextStyle({ preset: 'strong' }).fontSize);
  const translatedSize = fitted(translated ?? title, useTextStyle({ preset: 'small' }).fontSize);
  const chosen = control.checked && { backgroundColor: colors.accentWash, borderColor: colors.accent };
  return (
    <Selectable
      {...control}
      role="radio"
      label={translated ? `${title}, ${translated}` : title}
      style={[styles.option, { width }, useRaised(), chosen]}
    >
      {({ lit }) => {
        const look = { align: 'center', color: lit ? colors.onScanFill : undefined } as const;
        return (
          <>
            <Text {...look} preset="strong" size={titleSize} lang={lang}>
              {title}
            </Text>
            {translated && (
              <Text {...look} tone={chosen ? 'ink' : 'softInk'} size={translatedSize}>
                {translated}
              </Text>
            )}
            {chosen && (
              <View style={[styles.mark, { backgroundColor: colors.accent }]}>
                <Icon name="check" size={space.lg} color={colors.onAccent} />
              </View>
            )}
          </>
        );
      }}
    </Selectable>
  );
}

interface Props {
  /** What is being chosen. */
  title: string;
  options: readonly LanguageOption[];
  rows: number;
  /** The grid goes back to its first page when this changes. */
  listKey: string;
}

/** Several languages to a row, so that all of them take a few pages and a switch reaches each by row and column. */
export function LanguageGrid({ title, options, rows, listKey }: Props) {
  const [box, onLayout] = useBox();
  const windowWidth = useWindowShape().width;
  const room = (box?.width ?? Math.min(windowWidth, size.readable) - 2 * space.lg) + space.sm;
  const leastWidth = useTextStyle({ preset: 'strong' }).fontSize * LEAST_EMS + space.sm;
  const columns = clamp(Math.floor(room / leastWidth), COLUMNS.least, COLUMNS.most);
  const { shown, paging } = usePages(options, rows * columns, listKey);
  return (
    <Column onLayout={onLayout}>
      <Column gap="xs" role="radiogroup" aria-label={title}>
        {Array.from({ length: Math.ceil(shown.length / columns) }, (_, row) => (
          <Row key={row}>
            {shown.slice(row * columns, (row + 1) * columns).map((option) => (
              <Option key={option.lang ?? 'none'} {...option} width={room / columns - space.sm} />
            ))}
          </Row>
        ))}
      </Column>
      <Pager {...paging} />
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexShrink: 1,
    minHeight: size.action,
    justifyContent: 'center',
    marginVertical: space.xs / 2,
    borderRadius: corner.control,
  },
  mark: { position: 'absolute', top: -space.xs, end: -space.xs, padding: 1, borderRadius: corner.round },
});
