import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, ScanGroup, useFormat, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { adjusted, paceOf, type Adjustment } from '@/services/access';
import { space } from '@/theme';
import { callWayOf } from '@/types/records';

const PACES = ['slower', 'faster'] as const;
const VOLUMES = ['quieter', 'louder'] as const;
const ICONS = { slower: 'wait', faster: 'speed', quieter: 'sample', louder: 'speak' } as const;

/** What a tiring user needs at once and without a PIN. */
export function ScanTools({ mode }: { mode: 'all' | 'callOnly' | 'none' }) {
  const { t } = useTranslation();
  const { seconds, percent } = useFormat();
  const { short } = useWindowShape();
  const { access, notices } = useRuntime();
  const { options } = useStore(access.method);
  const [turned, setTurned] = useState(false);
  const listening = options.auditoryPreview;
  const callLeads = !useStore(access.calling) && callWayOf(options) === 'firstStop';

  function adjust(change: Adjustment) {
    const changes = adjusted(options, change);
    access.adjust(change);
    const ms = changes.intervalMs ?? changes.dwellMs;
    notices.done(ms ? seconds(ms) : percent(changes.previewRate ?? changes.previewVolume ?? 1));
  }

  const tool = {
    shape: 'stacked',
    disabled: mode !== 'all',
    style: short ? styles.low : styles.narrow,
  } as const;
  const adjuster = (change: Adjustment) => (
    <Button
      {...tool}
      key={change}
      stays
      icon={ICONS[change]}
      label={t(`access.tools.${change}`)}
      onSelect={() => adjust(change)}
    />
  );
  const firstSide = (
    <>
      {listening && (
        <Button {...tool} icon="listen" label={t('access.tools.read')} onSelect={access.readBack} />
      )}
      {paceOf(options) && PACES.map(adjuster)}
      <Button {...tool} icon="rest" label={t('access.tools.rest')} onSelect={access.selector.rest} />
    </>
  );
  const secondSide = (
    <>
      <Button {...tool} icon="text" label={t('access.tools.spell')} onSelect={access.spellWord} />
      {VOLUMES.map(adjuster)}
    </>
  );
  const call = { ...tool, icon: 'call', label: t('access.tools.call'), onSelect: access.call } as const;
  return (
    <>
      {callLeads && <Button {...call} disabled={false} order={-1} />}
      <ScanGroup
        cue={callLeads ? undefined : t('access.tools.title')}
        style={[styles.tools, !short && styles.level]}
      >
        {!callLeads && <Button {...call} disabled={mode === 'none'} />}
        {listening && turned ? secondSide : firstSide}
        {listening && (
          <Button
            {...tool}
            stays
            repeats={false}
            icon="more"
            label={t('common.moreOptions')}
            onSelect={() => setTurned(!turned)}
          />
        )}
      </ScanGroup>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flex: 4, gap: space.xs },
  level: { flexDirection: 'row' },
  // Six tools and the supporter's corner must still fit the smallest phone.
  narrow: { minWidth: 0 },
  low: { minHeight: 0 },
});
