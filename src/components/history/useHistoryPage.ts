import { useState } from 'react';

import { useScreenQuery, type Paging } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

/** One page of history. Saying a message again does not reload it, so no row moves under a finger. */
export function useHistoryPage(pageSize: number) {
  const { history } = useRuntime();
  const [{ search, page }, setPlace] = useState({ search: '', page: 0 });
  const {
    data: value,
    isError: failed,
    refetch: reload,
    dataUpdatedAt,
  } = useScreenQuery([search, page, pageSize], () => history.page({ search, page, pageSize }));
  // Counting reads every entry, so the page does not wait for it.
  const { data: matches = 0 } = useScreenQuery([value?.search, dataUpdatedAt], async () =>
    value?.days.length ? history.count(value.search) : 0,
  );
  const paging: Paging = {
    page: value?.page ?? 0,
    pages: Math.ceil(matches / pageSize),
    onPage: (next) => setPlace({ search, page: next }),
  };
  return {
    found: value,
    failed,
    reload,
    paging,
    search,
    setSearch: (text: string) => setPlace({ search: text, page: 0 }),
  };
}
