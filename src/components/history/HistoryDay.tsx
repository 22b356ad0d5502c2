import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PassageText } from '@/components/shortcuts/PassageText';
import {
  Column,
  flex,
  Heading,
  Icon,
  RowCard,
  rowStyles,
  RowWithAction,
  Selectable,
  Text,
  useCurrentRowStyle,
  useFormat,
} from '@/components/ui';
import { openingOf } from '@/lib/text/graphemes';
import { useRuntime } from '@/runtime/context';
import { size, space, useTheme } from '@/theme';
import type { HistoryEntry } from '@/types/history';

/** The speaker, with its gap. */
const BESIDE_TEXT = size.icon + space.md;
/** A scan waits for each cue, and an entry may be a whole speech. */
const LONGEST_CUE = 120;

function EntryRow({ entry, onMore }: { entry: HistoryEntry; onMore(): void }) {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  // Larger text gets more lines, to show about as many words.
  const current = useCurrentRowStyle();
  const lines = Math.round(2 + fontScale);
  const { time } = useFormat();
  const { speech, talk, library } = useRuntime();
  const { id, text, lang } = entry;
  const playing = useStore(speech.store, ({ sounding }) => sounding?.tag === id);
  const recorded = useStore(library.store, () => talk.isRecorded(entry));
  const voice = recorded ? [t('keyboard.ownVoice.plays')] : [];

  return (
    <RowWithAction
      action={{
        icon: 'more',
        label: `${t('common.moreOptions')}: ${text}`,
        cue: t('common.moreOptions'),
        onSelect: onMore,
      }}
    >
      <Selectable
        label={text}
        cue={openingOf(text, LONGEST_CUE)}
        cueLang={lang}
        onSelect={playing ? speech.stop : () => talk.say(entry, { tag: id })}
        style={[rowStyles.row, flex.fill, playing && current]}
      >
        {({ lit }) => {
          const color = lit ? colors.onScanFill : undefined;
          return (
            <>
              <Icon name={playing ? 'stop' : recorded ? 'record' : 'sample'} color={color} />
              <View style={flex.fill}>
                <PassageText
                  text={text}
                  lang={lang}
                  beside={BESIDE_TEXT}
                  preset="strong"
                  color={color}
                  numberOfLines={lines}
                />
                <Text preset="caption" tone="softInk" color={color}>
                  {[time(entry.spokenAt), ...voice].join(' · ')}
                </Text>
              </View>
            </>
          );
        }}
      </Selectable>
    </RowWithAction>
  );
}

/** The messages of one day, under its name. */
export function HistoryDay({
  entries,
  onMore,
}: {
  entries: HistoryEntry[];
  onMore(entry: HistoryEntry): void;
}) {
  const { t } = useTranslation();
  const { date } = useFormat();
  const { clock } = useRuntime();
  const [{ spokenAt }] = entries;
  const daysAgo = differenceInCalendarDays(clock.now(), spokenAt);
  return (
    <Column gap="xs">
      <Heading>{[t('history.today'), t('history.yesterday')][daysAgo] ?? date(spokenAt)}</Heading>
      <RowCard>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} onMore={() => onMore(entry)} />
        ))}
      </RowCard>
    </Column>
  );
}
