import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Column,
  flex,
  Heading,
  ListRow,
  PagedRows,
  Remark,
  rowStyles,
  Sheet,
  useSpoken,
  type IconName,
} from '@/components/ui';
import type { Place, RemarkReason } from '@/services/import';

type Reason = RemarkReason | 'unlisted';
type Line = Place & { reason: Reason };

/** More than this many with one reason fold into a row that opens them. A set of boards has hundreds. */
const MOST_UNFOLDED = 5;

export const describePlace = ({ row, file, board, label }: Place, t: TFunction) =>
  [row && t('transfer.report.row', { row }), file, board, label].filter(Boolean).join(' · ');

interface Props {
  heading: string;
  icon: IconName;
  remarks: readonly Line[];
}

/** Each row or button that an import has something to say about, with the reason. */
export function Remarks({ heading, icon, remarks }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Reason | null>(null);
  useSpoken(remarks.length > 0 ? heading : null);
  if (remarks.length === 0) return null;

  const lines = remarks.map((remark, key) => ({ ...remark, key, folded: 0 }));
  const withReason = (reason: Reason) => lines.filter((line) => line.reason === reason);
  const rows = [...new Set(lines.map(({ reason }) => reason))]
    .map(withReason)
    .flatMap((group) => (group.length > MOST_UNFOLDED ? { ...group[0], folded: group.length } : group));

  return (
    <Column gap="sm">
      <Heading>{heading}</Heading>
      <PagedRows
        items={rows}
        pageSize={MOST_UNFOLDED}
        renderItem={({ key, reason, folded, ...place }) => {
          const why = t(`transfer.reasons.${reason}`);
          const [title, detail] =
            folded > 0
              ? [why, t('transfer.report.seeAll', { total: folded })]
              : [describePlace(place, t), why];
          // Every row is a control, so that a scan or a keyboard brings it into view and reads it out.
          return (
            <ListRow
              key={key}
              icon={icon}
              title={title}
              detail={detail}
              cue={`${title}\n${detail}`}
              onSelect={() => setOpened(reason)}
            />
          );
        }}
      />
      {opened && (
        <Sheet title={t(`transfer.reasons.${opened}`)} onClose={() => setOpened(null)}>
          <PagedRows
            items={withReason(opened)}
            renderItem={(line) => (
              <View key={line.key} style={rowStyles.row}>
                <Remark style={flex.fill}>{describePlace(line, t)}</Remark>
              </View>
            )}
          />
        </Sheet>
      )}
    </Column>
  );
}
