import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

interface Props {
  /** Of the one to move, or -1. */
  index: number;
  count: number;
  /** In fixed columns, a tile also goes up and down. */
  columns?: number | null;
  onMove(to: number): void;
}

/** Reordering without dragging. */
export function ArrangeButtons({ index, count, columns, onMove }: Props) {
  const { t } = useTranslation();
  const leaps = columns
    ? ([
        { label: t('phrases.arrange.up'), icon: 'up', to: index - columns },
        { label: t('phrases.arrange.down'), icon: 'down', to: index + columns },
      ] as const)
    : ([{ label: t('phrases.arrange.first'), icon: 'up', to: 0 }] as const);
  const moves = [
    ...leaps,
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
      disabled={index < 0 || to === index || to < 0 || to >= count}
      onSelect={() => onMove(to)}
    />
  ));
}
