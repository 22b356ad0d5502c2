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
  SpokenText,
  rowStyles,
  Sheet,
  useSpoken,
  type IconName,
} from '@/components/ui';
import type { Place, IssueReason } from '@/services/import';

type Reason = IssueReason | 'unlisted';
type Line = Place & { reason: Reason };

/** More than this many with one reason fold into a row that opens them. A set of boards has hundreds. */
const MOST_UNFOLDED = 5;

export const describePlace = ({ row, file, board, label }: Place, t: TFunction) =>
  [row && t('import.report.row', { row }), file, board, label].filter(Boolean).join(' · ');

interface Props {
  heading: string;
  icon: IconName;
  issues: readonly Line[];
}

/** Each row or button that an import has something to say about, with the reason. */
export function ImportIssues({ heading, icon, issues }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Reason | null>(null);
  useSpoken(issues.length > 0 ? heading : null);
  if (issues.length === 0) return null;

  const lines = issues.map((issue, key) => ({ ...issue, key, folded: 0 }));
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
          const why = t(`import.reasons.${reason}`);
          const [title, detail] =
            folded > 0 ? [why, t('import.report.seeAll', { total: folded })] : [describePlace(place, t), why];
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
        <Sheet title={t(`import.reasons.${opened}`)} onClose={() => setOpened(null)}>
          <PagedRows
            items={withReason(opened)}
            renderItem={(line) => (
              <View key={line.key} style={rowStyles.row}>
                <SpokenText style={flex.fill}>{describePlace(line, t)}</SpokenText>
              </View>
            )}
          />
        </Sheet>
      )}
    </Column>
  );
}
