import { useTranslation } from 'react-i18next';

import { Button, Column, Row, type IconName } from '@/components/ui';
import { PRESETS, presetOf, turnOn, type PresetName } from '@/services/access';

import type { DraftProps } from './useAccessDraft';

const ROWS: [PresetName, IconName][][] = [
  [
    ['oneSwitch', 'oneSwitch'],
    ['twoSwitches', 'twoSwitches'],
    ['screenTap', 'screenTap'],
  ],
  [
    ['stepAndWait', 'wait'],
    ['shortAndLong', 'timer'],
    ['swipes', 'swipes'],
  ],
];

export function Presets({ draft: { name: method, options, change } }: DraftProps) {
  const { t } = useTranslation();
  const current = method === 'scanning' && presetOf(options);
  return (
    <Column gap="sm">
      {ROWS.map((row) => (
        <Row key={row[0][0]}>
          {row.map(([name, icon]) => (
            <Button
              key={name}
              shape="stacked"
              even
              firm
              icon={icon}
              label={t(`access.presets.${name}`)}
              selected={name === current}
              onSelect={() => change({ ...PRESETS[name], ...turnOn('scanning') })}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
