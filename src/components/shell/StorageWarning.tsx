import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSelector } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { StatusStrip } from './StatusStrip';

/** A strip above every screen for as long as writes are failing. It never blocks speech. */
export function StorageWarning() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const problem = useStore(runtime.storageProblem);
  const damaged = useStore(runtime.fileDamaged);
  const { announce } = useSelector();
  const shown = !runtime.space.durable || problem !== null || damaged;
  const path = [t('common.tabs.settings'), t('settings.titles.account')].join('\u00a0› ');
  const text = damaged
    ? t('rescue.damaged.strip', { path })
    : [t('common.storage.notSaving'), problem === 'full' && t('common.storage.full')]
        .filter(Boolean)
        .join(' ');
  // The strip is outside every screen's scope, so it cannot be a SpokenText.
  useEffect(() => void (shown && announce({ text })), [announce, shown, text]);
  return shown && <StatusStrip icon="warning" text={text} />;
}
