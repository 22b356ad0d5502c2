import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListRow,
  RowCard,
  Sheet,
  SpokenText,
  ToggleRow,
  useAttempt,
  useFormat,
} from '@/components/ui';
import { useShell } from '@/runtime/context';
import type { WithToken } from '@/services/api';
import type { Invitation, Supporter } from '@/types/api';

interface Changing {
  /** Makes a call, and reads the list again. */
  change: WithToken;
}

/** As one long word, an address would shrink until it could not be read. */
const breakable = (email: string) => email.replace(/(?=[.@])/g, '\u200b');

export function SupporterRow({ id, email, seesNotes, lastChangeAt, change }: Supporter & Changing) {
  const { t } = useTranslation();
  const { api, dialogs, notices } = useShell();
  const format = useFormat();
  const rights = useAttempt();
  const ending = useAttempt();
  const [open, setOpen] = useState(false);
  const activity =
    lastChangeAt === null
      ? t('supporters.noChange')
      : t('supporters.lastChange', { time: `${format.date(lastChangeAt)} ${format.time(lastChangeAt)}` });
  const detail = seesNotes ? `${activity}\n${t('supporters.seesNotes')}` : activity;

  async function end() {
    const question = { title: t('supporters.endQuestion', { email }), body: t('supporters.endBody') };
    if (!(await dialogs.confirm({ ...question, label: t('supporters.end'), tone: 'danger' }))) return;
    if (await ending.attempt(() => change((token) => api.endAccess(token, id))))
      notices.done(t('supporters.ended'));
  }

  const allowNotes = (allowed: boolean) =>
    rights.attempt(() => change((token) => api.setRights(token, id, { seesNotes: allowed })));

  return (
    <>
      <ListRow
        icon="account"
        title={breakable(email)}
        label={email}
        setting={detail}
        onSelect={() => setOpen(true)}
      />
      {open && (
        <Sheet title={breakable(email)} onClose={() => setOpen(false)}>
          <SpokenText>{activity}</SpokenText>
          <RowCard>
            <ToggleRow
              icon="notes"
              title={t('supporters.seesNotes')}
              value={seesNotes}
              onChange={allowNotes}
            />
          </RowCard>
          <Button tone="danger" label={t('supporters.end')} busy={ending.busy} onSelect={end} />
        </Sheet>
      )}
    </>
  );
}

export function InvitationRow({ id, expiresAt, change }: Invitation & Changing) {
  const { t } = useTranslation();
  const { api, dialogs } = useShell();
  const { attempt } = useAttempt();
  const title = t('supporters.invitation.title');
  const body = t('supporters.invitation.open', { time: useFormat().dateTime(expiresAt) });

  async function withdraw() {
    if (await dialogs.confirm({ title, body, label: t('supporters.invitation.withdraw'), tone: 'danger' }))
      await attempt(() => change((token) => api.withdrawInvitation(token, id)));
  }

  return <ListRow icon="wait" title={title} setting={body} trailing="clear" onSelect={withdraw} />;
}
