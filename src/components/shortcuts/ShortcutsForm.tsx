import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Column, Heading, RowCard, ToggleRow, useAttempt } from '@/components/ui';
import { useRecords, useShell, useWorkspace } from '@/runtime/context';
import { barOf, createBarEdits, isQuickReply, switchedOn } from '@/services/shortcuts';
import { MAX_SHORTCUTS, type ShortcutType } from '@/types/records';

import { BarArranger } from './BarArranger';

const GROUPS = [
  { name: 'tools', types: ['notes', 'share', 'translate', 'aiChat', 'draw', 'copy', 'loudness'] },
  { name: 'replies', types: ['yes', 'no', 'wait', 'sayAgain'] },
] as const;

/** The shortcuts that are on, and the ways to change them. */
export function useShortcutBar() {
  const { t } = useTranslation();
  const { notices } = useShell();
  const { library } = useWorkspace();
  const { attempt } = useAttempt();
  const edits = useMemo(() => createBarEdits(library), [library]);
  const shortcuts = useRecords('shortcut');
  const on = switchedOn(shortcuts);
  const full = t('shortcuts.manager.full', { most: MAX_SHORTCUTS });

  return {
    bar: barOf(shortcuts),
    warning: on.length > MAX_SHORTCUTS && full,
    isOn: (type: ShortcutType) => on.some(({ id }) => id === type),
    turn: (type: ShortcutType, enabled: boolean) =>
      attempt(async () => (await edits.turn(type, enabled)) || notices.problem(full)),
    move: (type: ShortcutType, step: 1 | -1) => attempt(() => edits.move(type, step)),
  };
}

/** The Shortcuts Manager. It needs only a workspace. */
export function ShortcutsForm() {
  const { t } = useTranslation();
  const { bar, warning, isOn, turn, move } = useShortcutBar();
  return (
    <Column>
      <BarArranger bar={bar} onMove={move} />
      {warning && <Callout text={warning} />}
      {GROUPS.map(({ name, types }) => (
        <Fragment key={name}>
          <Heading>{t(`shortcuts.manager.${name}`)}</Heading>
          <RowCard>
            {types.map((type) => (
              <ToggleRow
                key={type}
                icon={type}
                title={t(`shortcuts.names.${type}`)}
                detail={isQuickReply(type) ? undefined : t(`shortcuts.details.${type}`)}
                value={isOn(type)}
                onChange={(enabled) => turn(type, enabled)}
              />
            ))}
          </RowCard>
        </Fragment>
      ))}
    </Column>
  );
}
