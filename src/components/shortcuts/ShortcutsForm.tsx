import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Column, Heading, RowCard, ToggleRow, useAttempt } from '@/components/ui';
import { useRecords, useShell, useWorkspace } from '@/runtime/context';
import { barOf, createBarEdits, switchedOn } from '@/services/shortcuts';
import { MAX_SHORTCUTS, type ShortcutType } from '@/types/records';

import { BarArranger } from './BarArranger';

const GROUPS = [
  { name: 'tools', types: ['notes', 'share', 'translate', 'aiChat', 'draw', 'copy', 'loudness'] },
  { name: 'replies', types: ['yes', 'no', 'wait', 'sayAgain'] },
] as const;

/** The Shortcuts Manager. It needs only a workspace. */
export function ShortcutsForm() {
  const { t } = useTranslation();
  const { notices } = useShell();
  const { library } = useWorkspace();
  const { attempt } = useAttempt();
  const edits = useMemo(() => createBarEdits(library), [library]);
  const shortcuts = useRecords('shortcut');
  const on = switchedOn(shortcuts);
  const full = t('shortcuts.manager.full', { most: MAX_SHORTCUTS });

  const turn = (type: ShortcutType, enabled: boolean) =>
    attempt(async () => (await edits.turn(type, enabled)) || notices.problem(full));

  return (
    <Column>
      <BarArranger bar={barOf(shortcuts)} onMove={(type, step) => attempt(() => edits.move(type, step))} />
      {on.length > MAX_SHORTCUTS && <Callout text={full} />}
      {GROUPS.map(({ name, types }) => (
        <Fragment key={name}>
          <Heading>{t(`shortcuts.manager.${name}`)}</Heading>
          <RowCard>
            {types.map((type) => (
              <ToggleRow
                key={type}
                icon={type}
                title={t(`shortcuts.names.${type}`)}
                detail={
                  type === 'yes' || type === 'no' || type === 'wait'
                    ? undefined
                    : t(`shortcuts.details.${type}`)
                }
                value={on.some(({ id }) => id === type)}
                onChange={(enabled) => turn(type, enabled)}
              />
            ))}
          </RowCard>
        </Fragment>
      ))}
    </Column>
  );
}
