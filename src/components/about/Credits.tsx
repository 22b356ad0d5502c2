import { useState } from 'react';

import { ListRow, PagedRows, Pager, SpokenText, Sheet, Text, usePages } from '@/components/ui';
import { CREDITS, type Credit } from '@/lib/credits';

/** Licences are quoted in the language that they were written in. */
const LANG = 'en';
const PARAGRAPHS_A_PAGE = 3;

function CreditSheet({ work, onClose }: { work: Credit; onClose(): void }) {
  const { shown, paging } = usePages(work.notice?.split(/\n\s*\n/) ?? [], PARAGRAPHS_A_PAGE);
  return (
    <Sheet title={work.name} onClose={onClose} footer={<Pager {...paging} />}>
      <SpokenText lang={LANG}>{work.credit}</SpokenText>
      {[work.licence, work.address, ...shown].map((paragraph, index) => (
        <Text key={index} preset="caption" tone="softInk" lang={LANG}>
          {paragraph.replace(/\s+/g, ' ')}
        </Text>
      ))}
    </Sheet>
  );
}

export function Credits() {
  const [open, setOpen] = useState<Credit | null>(null);
  return (
    <>
      <PagedRows
        items={CREDITS}
        pageSize={5}
        renderItem={(work) => (
          <ListRow
            key={work.name}
            title={work.name}
            detail={work.licence}
            lang={LANG}
            onSelect={() => setOpen(work)}
          />
        )}
      />
      {open && <CreditSheet work={open} onClose={() => setOpen(null)} />}
    </>
  );
}
