import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useBrowserExit } from '@/components/phrases/editor/useBrowserExit';
import { lookOf, useBoard } from '@/components/phrases/useBoard';
import {
  Button,
  Callout,
  flex,
  Icon,
  ListRow,
  RowCard,
  rowStyles,
  RowWording,
  Sheet,
  Text,
  ToggleRow,
} from '@/components/ui';
import { useShell } from '@/runtime/context';
import type { SendOutcome } from '@/runtime/webPlatform';
import { failureOf } from '@/services/api';
import { reachedFrom, type Section } from '@/services/phrases';
import { nameOf } from '@/services/webPlatform';
import { useTheme } from '@/theme';

import { useOpenAccount, usePeople } from '../context';
import { useAdvice } from '../useAdvice';

interface Recipient {
  /** Null for the supporter's own account. */
  id: string | null;
  name: string;
  email: string;
}

/** How it went for one person, or that it is under way. */
function OutcomeRow({ title, outcome }: { title: string; outcome?: SendOutcome }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const adviceOn = useAdvice();

  function describe() {
    if (!outcome) return t('webPlatform.send.sending');
    if ('error' in outcome && failureOf(outcome.error) === 'noAccess') return t('supporters.ended');
    if ('error' in outcome) return adviceOn(outcome.error) ?? t('common.notSavedAdvice');
    const { added, awaited } = outcome;
    const done = added > 0 ? t('import.report.added', { count: added }) : t('webPlatform.send.nothingNew');
    return awaited > 0 ? `${done}\n${t('webPlatform.send.awaited', { number: awaited })}` : done;
  }

  return (
    <View role="status" style={rowStyles.row}>
      {!outcome ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : 'error' in outcome || outcome.awaited > 0 ? (
        <Icon name="warning" color={colors.accent} />
      ) : (
        <Icon name="check" />
      )}
      <View style={flex.fill}>
        <RowWording title={title} detail={describe()} />
      </View>
    </View>
  );
}

/** Sends a category, with its media, to any of the supporter's other people. */
export function SendSheet({ section, onClose }: { section: Section; onClose(): void }) {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const { account, platform } = useOpenAccount();
  const { email, people } = usePeople();
  // As they were on opening, so that everyone gets the same, and someone whose access ends can still be named.
  const [board] = useState(useBoard());
  const [others] = useState<Recipient[]>(() => people.filter(({ id }) => id !== account.personId));
  const [own] = useState<Recipient[]>(
    account.personId === null ? [] : [{ id: null, name: t('supporters.people.own'), email }],
  );
  const [ticked, setTicked] = useState<readonly Recipient[]>([]);
  // A supported person's recordings may be their banked voice, which is not the supporter's to hand round.
  const [recordings, setRecordings] = useState(account.personId === null);
  const [withLinked, setWithLinked] = useState(false);
  const [outcomes, setOutcomes] = useState<ReadonlyMap<Recipient['id'], SendOutcome> | null>(null);
  const [closing] = useState(() => new AbortController());
  useEffect(() => () => closing.abort(), [closing]);

  const reached = useMemo(() => reachedFrom(section, board), [board, section]);
  const sent = withLinked ? reached : [section];
  const offered = [...others, ...own];
  const chosen = offered.filter((person) => ticked.includes(person));
  const running = outcomes !== null && outcomes.size < chosen.length;
  const failed = chosen.filter(({ id }) => 'error' in (outcomes?.get(id) ?? {}));

  function send(recipients: readonly Recipient[]) {
    const ids = recipients.map(({ id }) => id);
    setOutcomes(new Map([...(outcomes ?? [])].filter(([id]) => !ids.includes(id))));
    void platform.send(
      { board, categoryIds: sent.map(({ id }) => id), recordings, media: account.media },
      ids,
      (id, outcome) => setOutcomes((known) => new Map(known).set(id, outcome)),
      closing.signal,
    );
  }

  async function close() {
    const question = { title: t('webPlatform.send.stop'), dismissLabel: t('common.continue') };
    if (!running || (await dialogs.confirm({ ...question, label: t('common.stop'), tone: 'danger' })))
      onClose();
  }
  useBrowserExit(() => running, close);

  function tick(...group: Recipient[]) {
    const checked = group.every((person) => ticked.includes(person));
    const rest = ticked.filter((person) => !group.includes(person));
    return {
      role: 'checkbox',
      checked,
      onSelect: () => setTicked(checked ? rest : [...rest, ...group]),
    } as const;
  }

  const title = t('webPlatform.send.heading', { name: lookOf(section.category, t).name });
  if (outcomes) {
    const names = failed.map(nameOf).join(', ');
    const footer =
      !running && failed.length > 0 ? (
        <Callout tone="problem" text={t('webPlatform.send.failed', { names })}>
          <Button tone="primary" label={t('common.tryAgain')} onSelect={() => send(failed)} />
        </Callout>
      ) : (
        <Button
          tone="primary"
          label={running ? t('webPlatform.send.sending') : t('common.done')}
          busy={running}
          onSelect={close}
        />
      );
    return (
      <Sheet title={title} onClose={close} footer={footer}>
        <RowCard>
          {chosen.map((person) => (
            <OutcomeRow key={person.email} title={nameOf(person)} outcome={outcomes.get(person.id)} />
          ))}
        </RowCard>
      </Sheet>
    );
  }

  const recorded = sent.some(({ phrases }) => phrases.some(({ audioKey }) => audioKey));
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <Button
          tone="primary"
          icon="send"
          label={t('webPlatform.send.start')}
          disabled={chosen.length === 0}
          onSelect={() => send(chosen)}
        />
      }
    >
      <Text tone="softInk">{t('webPlatform.send.about')}</Text>
      {(recorded || reached.length > 1) && (
        <RowCard>
          {reached.length > 1 && (
            <ToggleRow
              icon="category"
              title={t('webPlatform.send.linked')}
              detail={reached
                .slice(1)
                .map(({ category }) => lookOf(category, t).name)
                .join(' · ')}
              value={withLinked}
              onChange={setWithLinked}
            />
          )}
          {recorded && (
            <ToggleRow
              icon="record"
              title={t('webPlatform.send.recordings')}
              detail={t('webPlatform.send.recordingsDetail')}
              value={recordings}
              onChange={setRecordings}
            />
          )}
        </RowCard>
      )}
      <RowCard>
        {others.length > 1 && (
          <ListRow icon="supporter" title={t('phrases.arrange.all')} {...tick(...others)} />
        )}
        {offered.map((person) => (
          <ListRow
            key={person.email}
            icon="account"
            title={nameOf(person)}
            detail={person.name ? person.email : undefined}
            {...tick(person)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
