import type { AccountReply, Person } from '@/types/api';

export const nameOf = ({ name, email }: Pick<Person, 'name' | 'email'>) => name || email;

/** With its people in order of name, Room 4 before Room 10. */
export function sortingPeople(account: AccountReply, lang: string): AccountReply {
  const { compare } = new Intl.Collator(lang, { numeric: true });
  return { ...account, people: [...account.people].sort((a, b) => compare(nameOf(a), nameOf(b))) };
}

/** Null for the account's own workspace, which is of no use to someone who only supports others. */
export const firstToOpen = ({ hasRecords, people }: AccountReply) =>
  hasRecords ? null : (people.at(0)?.id ?? null);

export const PEOPLE_PAGE = '/manage/people';

/** The code is in the fragment, which no proxy sees or logs. */
export const invitationLink = (origin: string, code: string) => `${origin}${PEOPLE_PAGE}#${code}`;
