import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, ScanGroup, useFormat, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { paceOf, withPace, withVolume } from '@/services/access';
import { space } from '@/theme';
import type { AccessOptions } from '@/types/records';

const PACES = ['slower', 'faster'] as const;
const VOLUMES = ['quieter', 'louder'] as const;
const ICONS = { slower: 'wait', faster: 'speed', quieter: 'sample', louder: 'speak' } as const;

/** What a tiring user needs at once and without a PIN. */
export function ScanTools({ mode }: { mode: 'all' | 'callOnly' | 'none' }) {
  const { t } = useTranslation();
  const { seconds, percent } = useFormat();
  const { short } = useWindowShape();
  const { access, speech, notices } = useRuntime();
  const { options } = useStore(access.method);
  const [turned, setTurned] = useState(false);
  const listening = options.auditoryPreview;

  function adjust(changes: Partial<AccessOptions>) {
    access.adopt(changes);
    const ms = changes.intervalMs ?? changes.dwellMs;
    notices.done(ms ? seconds(ms) : percent(changes.previewRate ?? changes.previewVolume ?? 1));
  }

  const tool = {
    shape: 'stacked',
    disabled: mode !== 'all',
    style: short ? styles.low : styles.narrow,
  } as const;
  const adjuster = (change: keyof typeof ICONS, changes: Partial<AccessOptions>) => (
    <Button
      {...tool}
      key={change}
      stays
      icon={ICONS[change]}
      label={t(`access.tools.${change}`)}
      onSelect={() => adjust(changes)}
    />
  );
  const firstSide = (
    <>
      {listening && (
        <Button {...tool} icon="listen" label={t('access.tools.read')} onSelect={access.readBack} />
      )}
      {paceOf(options) && PACES.map((change) => adjuster(change, withPace(options, change)))}
      <Button {...tool} icon="rest" label={t('access.tools.rest')} onSelect={access.selector.rest} />
    </>
  );
  const secondSide = (
    <>
      <Button {...tool} icon="text" label={t('access.tools.spell')} onSelect={access.spellWord} />
      {VOLUMES.map((change) => adjuster(change, withVolume(options, change)))}
    </>
  );
  return (
    <ScanGroup cue={t('access.tools.title')} style={[styles.tools, !short && styles.level]}>
      <Button
        {...tool}
        disabled={mode === 'none'}
        icon="call"
        label={t('access.tools.call')}
        onSelect={speech.call}
      />
      {listening && turned ? secondSide : firstSide}
      {listening && (
        <Button
          {...tool}
          stays
          icon="more"
          label={t('common.moreOptions')}
          onSelect={() => setTurned(!turned)}
        />
      )}
    </ScanGroup>
  );
}

const styles = StyleSheet.create({
  tools: { flex: 1, gap: space.xs },
  level: { flexDirection: 'row' },
  // Six tools and the supporter's corner must still fit the smallest phone.
  narrow: { minWidth: 0 },
  low: { minHeight: 0 },
});
