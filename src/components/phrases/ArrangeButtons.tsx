import { useTranslation } from 'react-i18next';

import { Button, useAttempt } from '@/components/ui';
import { useWorkspace } from '@/runtime/context';
import { reordering } from '@/services/phrases';
import type { Category, Phrase } from '@/types/records';

interface Props {
  siblings: readonly (Category | Phrase)[];
  /** Of the one to move, or -1. */
  index: number;
}

/** Reordering without dragging. */
export function ArrangeButtons({ siblings, index }: Props) {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const { attempt } = useAttempt();
  const moves = [
    { label: t('phrases.arrange.first'), icon: 'up', to: 0 },
    { label: t('phrases.arrange.earlier'), icon: 'back', to: index - 1 },
    { label: t('phrases.arrange.later'), icon: 'forward', to: index + 1 },
  ] as const;
  return moves.map(({ to, ...button }) => (
    <Button
      key={button.icon}
      {...button}
      shape="stacked"
      firm
      stays
      disabled={index < 0 || to === index || !(to in siblings)}
      onSelect={() =>
        attempt(() => library.save(reordering(siblings[index].kind, siblings, siblings[index].id, to)))
      }
    />
  ));
}
