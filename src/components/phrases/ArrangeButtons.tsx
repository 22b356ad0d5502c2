import { useTranslation } from 'react-i18next';

import { Button, type IconName } from '@/components/ui';
import { canMove, type Move } from '@/services/phrases';

interface MoveButton {
  label: string;
  icon: IconName;
  move: Move;
}

interface Props {
  /** Of the one to move, or -1. */
  index: number;
  count: number;
  /** In fixed columns, a tile also goes up and down. */
  columns?: number | null;
  onMove(move: Move): void;
}

/** Reordering without dragging. */
export function ArrangeButtons({ index, count, columns, onMove }: Props) {
  const { t } = useTranslation();
  const leaps: MoveButton[] = columns
    ? [
        { label: t('phrases.arrange.up'), icon: 'up', move: (from) => from - columns },
        { label: t('phrases.arrange.down'), icon: 'down', move: (from) => from + columns },
      ]
    : [{ label: t('phrases.arrange.first'), icon: 'up', move: () => 0 }];
  const moves: MoveButton[] = [
    ...leaps,
    { label: t('phrases.arrange.earlier'), icon: 'back', move: (from) => from - 1 },
    { label: t('phrases.arrange.later'), icon: 'forward', move: (from) => from + 1 },
  ];
  return moves.map(({ move, ...button }) => (
    <Button
      key={button.icon}
      {...button}
      shape="stacked"
      firm
      stays
      disabled={!canMove(move, index, count)}
      onSelect={() => onMove(move)}
    />
  ));
}
