import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceList, ListRow, Sheet, useRaised } from '@/components/ui';
import { nameOf } from '@/services/webPlatform';

import { useOpenAccount, usePeople } from './context';
import { useLeaveAccount } from './useSignOut';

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
          <ChoiceList<string | null>
            title={label}
            options={[
              ...people.map((each) => ({
                value: each.id,
                title: nameOf(each),
                detail: each.name ? each.email : undefined,
              })),
              { value: null, title: own, detail: email },
            ]}
            value={account.personId}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
