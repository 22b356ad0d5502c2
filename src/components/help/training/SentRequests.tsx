import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Column, Heading, ListRow, PagedRows, ScanGroup, useFormat } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { timeOn } from '@/services/help';

const PAGE_SIZE = 3;

export function SentRequests() {
  const { t } = useTranslation();
  const { date } = useFormat();
  const { dialogs, help } = useRuntime();
  const sent = useStore(help.trainingRequests.store, (state) => state.sent);
  if (sent.length === 0) return null;
  return (
    <ScanGroup cue={t('help.training.earlier')} order={1}>
      <Column>
        <Heading>{t('help.training.earlier')}</Heading>
        <PagedRows
          items={sent}
          pageSize={PAGE_SIZE}
          renderItem={({ id, preferredDate, topic, contact }) => {
            const title = preferredDate ? date(timeOn(preferredDate)) : '';
            const body = `${topic}\n\n${t('help.training.reply', { email: contact })}`;
            return (
              <ListRow
                key={id}
                icon="calendar"
                title={title}
                detail={topic}
                label={`${t('help.statuses.sent')}: ${title}, ${topic}`}
                onSelect={() => dialogs.ask({ title, body })}
              />
            );
          }}
        />
      </Column>
    </ScanGroup>
  );
}
