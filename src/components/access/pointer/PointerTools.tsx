import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, useReach, useSelector, useWindowShape } from '@/components/ui';
import { size } from '@/theme';

import { StatusLine, ToolBar } from '../layer/ToolBar';
import { RestButton } from './RestButton';

const WAYS = ['up', 'down'] as const;

interface Props {
  onCall?(): void;
  canRest?: boolean;
}

/** Call, Rest and the page buttons of whatever scrolls, unless the screen has no need of them. */
export function PointerTools({ onCall, canRest = true }: Props) {
  const { t } = useTranslation();
  const { short } = useWindowShape();
  const hasOwnTools = useReach((reach) => reach.hasOwnTools);
  const pages = { up: useReach((reach) => reach.pages.up), down: useReach((reach) => reach.pages.down) };
  if (hasOwnTools && !pages.up && !pages.down) return null;

  const tool = { shape: 'stacked', even: true, style: !short && styles.tall } as const;
  return (
    <ToolBar label={t('access.tools.title')}>
      {onCall && (
        <Button {...tool} whileResting icon="call" label={t('access.tools.call')} onSelect={onCall} />
      )}
      <RestButton {...tool} replacesTools={false} disabled={!canRest} />
      {WAYS.map((way) => (
        <Button
          {...tool}
          key={way}
          stays
          icon={way}
          label={t(`access.directions.${way}`)}
          disabled={!pages[way]}
          onSelect={() => pages[way]?.turnPage(way)}
        />
      ))}
    </ToolBar>
  );
}

export function RestingStatus() {
  const { t } = useTranslation();
  return (
    useStore(useSelector().pointer.resting) && <StatusLine icon="rest" text={t('access.pointer.resting')} />
  );
}

// Trackers are least exact at the edge of the screen.
const styles = StyleSheet.create({ tall: { minHeight: size.action } });
