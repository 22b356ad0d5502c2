import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/runtime/context';
import { corner, useTheme, widthInEms } from '@/theme';
import type { QuickReply, ShortcutType } from '@/types/records';

import { BarRows } from './BarRows';
import { LoudnessButton } from './LoudnessButton';
import { ShortcutButton, useShortcutWidths } from './ShortcutButton';

type Tool = Exclude<ShortcutType, QuickReply>;

const USUAL_NAME_EMS = 4;

/** A longer name takes more of the strip, to stay on one line. The unseen border is thin in every theme. */
const cellStyle = (name: string) => ({
  flexGrow: Math.max(1, widthInEms(name) / USUAL_NAME_EMS),
  borderWidth: 1,
});

/** One quiet strip, so that the shortcuts are not taken for the buttons that edit the message. */
export function ShortcutBar({ types }: { types: readonly Tool[] }) {
  const { colors, plain } = useTheme();
  const { t } = useTranslation();
  const { shortcuts, talk } = useRuntime();

  function askAbout(screen: Href) {
    // Accepts any unfinished input, so that the screen finds the whole message.
    talk.current();
    router.navigate(screen);
  }

  const actions: Record<Exclude<Tool, 'loudness'>, () => void> = {
    notes: () => router.navigate('/notes'),
    share: shortcuts.shareMessage,
    translate: () => askAbout('/translate'),
    aiChat: () => askAbout('/assistant'),
    draw: () => router.navigate('/draw'),
    sayAgain: shortcuts.sayAgain,
    copy: shortcuts.copyMessage,
  };
  // A plain theme has no fill to show the strip by. A border would take room from its labels.
  const boxShadow = plain ? `0 0 0 1px ${colors.outline}` : undefined;
  return (
    <BarRows
      strip
      role="group"
      aria-label={t('settings.titles.shortcuts')}
      style={{ backgroundColor: colors.functionKey, borderRadius: corner.control, boxShadow }}
      widths={useShortcutWidths(types)}
      cells={types.map((type) =>
        type === 'loudness' ? (
          <LoudnessButton key={type} />
        ) : (
          <ShortcutButton
            key={type}
            tone="quiet"
            type={type}
            style={cellStyle(t(`shortcuts.names.${type}`))}
            onSelect={actions[type]}
          />
        ),
      )}
    />
  );
}
