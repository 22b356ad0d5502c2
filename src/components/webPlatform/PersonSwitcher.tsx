import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, PagedRows, Sheet, useRaised } from '@/components/ui';
import { nameOf } from '@/services/webPlatform';

import { useOpenAccount, usePeople } from './context';
import { useLeaveAccount } from './useSignOut';

/** A whole caseload, since a supporter can scroll. */
export const PEOPLE_ON_A_PAGE = 50;

/** Says whose phrases and settings are on show, and leads to everyone else's. */
export function PersonSwitcher() {
  const { t } = useTranslation();
  const { account, platform, goTo } = useOpenAccount();
  const { email, people, person } = usePeople();
  const leaveAccount = useLeaveAccount();
  const raised = useRaised();
  const [open, setOpen] = useState(false);
  const own = t('supporters.people.own');
  const title = person ? nameOf(person) : account.personId ? t('common.loading') : own;
  const label = t('supporters.people.change');

  function close(next: () => unknown) {
    setOpen(false);
    next();
  }

  const choose = (id: string | null) =>
    close(() => id !== account.personId && leaveAccount(() => platform.choose(id)));

  return (
    <>
      <ListRow
        title={title}
        label={`${label}: ${title}`}
        detail={
          person
            ? t('supporters.people.place', { place: people.indexOf(person) + 1, total: people.length })
            : label
        }
        trailing="down"
        style={raised}
        onSelect={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={
            <Button
              icon="supporter"
              label={t('supporters.people.title')}
              onSelect={() => close(() => goTo('people'))}
            />
          }
        >
          <PagedRows
            role="radiogroup"
            aria-label={label}
            items={[...people, { id: null, name: own, email }]}
            pageSize={PEOPLE_ON_A_PAGE}
            renderItem={(each) => (
              <ListRow
                key={each.email}
                role="radio"
                title={nameOf(each)}
                detail={each.name ? each.email : undefined}
                checked={each.id === account.personId}
                onSelect={() => choose(each.id)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
