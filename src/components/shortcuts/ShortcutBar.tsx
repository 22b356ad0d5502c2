import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/runtime/context';
import type { ShortcutType } from '@/types/records';

import { BarRows } from './BarRows';
import { LoudnessButton } from './LoudnessButton';
import { ShortcutButton, useShortcutWidths } from './ShortcutButton';

export function ShortcutBar({ types }: { types: readonly ShortcutType[] }) {
  const { t } = useTranslation();
  const { shortcuts, talk } = useRuntime();

  function askAbout(screen: Href) {
    // Accepts any unfinished input, so that the screen finds the whole message.
    talk.current();
    router.navigate(screen);
  }

  const actions: Record<Exclude<ShortcutType, 'loudness'>, () => void> = {
    notes: () => router.navigate('/notes'),
    share: shortcuts.shareMessage,
    translate: () => askAbout('/translate'),
    aiChat: () => askAbout('/assistant'),
    draw: () => router.navigate('/draw'),
    yes: () => shortcuts.reply('yes'),
    no: () => shortcuts.reply('no'),
    wait: () => shortcuts.reply('wait'),
    sayAgain: shortcuts.sayAgain,
    copy: shortcuts.copyMessage,
  };
  return (
    <BarRows
      role="group"
      aria-label={t('settings.titles.shortcuts')}
      widths={useShortcutWidths(types)}
      cells={types.map((type) =>
        type === 'loudness' ? (
          <LoudnessButton key={type} />
        ) : (
          <ShortcutButton key={type} type={type} onSelect={actions[type]} />
        ),
      )}
    />
  );
}
