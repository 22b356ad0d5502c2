import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowCard, Sheet, SpokenText, ToggleRow, useAttempt, useFormat } from '@/components/ui';
import { useShell } from '@/runtime/context';
import { invitationLink, PEOPLE_PAGE } from '@/services/webPlatform/people';
import type { NewInvitation, Rights } from '@/types/api';

import { CodeCard } from '../CodeCard';

interface Props {
  invite(rights: Rights): Promise<NewInvitation>;
  share?(link: string): unknown;
  onClose(): void;
}

function Invitation({ code, expiresAt, share }: NewInvitation & Pick<Props, 'share'>) {
  const { t } = useTranslation();
  const { api, device } = useShell();
  const time = useFormat().dateTime(expiresAt);
  const origin = device.platform === 'browser' ? location.origin : api.serverUrl.replace(/\/$/, '');
  const link = invitationLink(origin, code);
  return (
    <>
      <SpokenText>{t('supporters.invitation.body', { time })}</SpokenText>
      <CodeCard code={code} copy={{ label: t('supporters.invitation.copy'), text: link }}>
        {share && device.sharing.hasSheet && (
          <Button icon="share" label={t('supporters.invitation.share')} onSelect={() => share(link)} />
        )}
      </CodeCard>
      <SpokenText preset="caption" tone="softInk">
        {t('supporters.invitation.where', { address: origin.replace(/^\w+:\/\//, '') + PEOPLE_PAGE })}
      </SpokenText>
    </>
  );
}

export function InviteSheet({ invite, share, onClose }: Props) {
  const { t } = useTranslation();
  const { attempt, busy } = useAttempt();
  const [seesNotes, setSeesNotes] = useState(false);
  const [made, setMade] = useState<NewInvitation | null>(null);

  // A sheet of its own, so that scanning starts again from its top.
  if (made)
    return (
      <Sheet key="made" title={t('supporters.invitation.title')} onClose={onClose}>
        <Invitation {...made} share={share} />
      </Sheet>
    );
  return (
    <Sheet title={t('supporters.invitation.invite')} onClose={onClose}>
      <SpokenText>{t('supporters.about')}</SpokenText>
      <RowCard>
        <ToggleRow icon="notes" title={t('supporters.seesNotes')} value={seesNotes} onChange={setSeesNotes} />
      </RowCard>
      <Button
        tone="primary"
        label={t('supporters.invitation.make')}
        busy={busy}
        onSelect={() => attempt(() => invite({ seesNotes }).then(setMade))}
      />
    </Sheet>
  );
}
