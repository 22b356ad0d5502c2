import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Callout } from '@/components/ui';
import { useApp, useRuntime } from '@/runtime/context';

const openRescue = () => router.push('/settings/rescue');

/** Asks once about damage that has been found, and once about what it took. */
export function RescueQuestions() {
  const { damage, dialogs, fileDamaged, i18n, notices } = useRuntime();
  const { repair } = useApp().boot();
  const needsRepair = useStore(fileDamaged);

  useEffect(() => {
    if (!needsRepair) return;
    const { t } = i18n;
    const wording = { title: t('rescue.damaged.title'), body: t('rescue.damaged.body') };
    void dialogs
      .confirm({ ...wording, label: t('rescue.damaged.repair'), dismissLabel: t('rescue.later') })
      .then((wanted) => void (wanted && repair()));
  }, [dialogs, i18n, needsRepair, repair]);

  useEffect(() => {
    const { lost = [], told = true } = damage.getState() ?? {};
    if (told) return;
    const { t } = i18n;
    async function tell() {
      if (lost.length === 0) return notices.done(t('rescue.nothingLost'));
      const body = lost.map((kind) => t(`rescue.lost.${kind}`)).join('\n');
      const answers = { label: t('rescue.title'), dismissLabel: t('rescue.later') };
      if (await dialogs.confirm({ title: t('rescue.someLost'), body, ...answers })) openRescue();
    }
    void tell().then(() => damage.set({ lost, told: true }));
  }, [damage, dialogs, i18n, notices]);

  return null;
}

/** For someone who answered Later. */
export function RescueOffer() {
  const { t } = useTranslation();
  const { damage, fileDamaged } = useRuntime();
  const { repair } = useApp().boot();
  const needsRepair = useStore(fileDamaged);
  const unfinished = Boolean(useStore(damage)?.lost.length);
  if (needsRepair) {
    return (
      <Callout tone="problem" text={t('rescue.damaged.body')}>
        <Button icon="restore" label={t('rescue.damaged.repair')} onSelect={repair} />
      </Callout>
    );
  }
  return (
    unfinished && (
      <Callout icon="warning" text={t('rescue.someLost')}>
        <Button icon="restore" label={t('rescue.title')} onSelect={openRescue} />
      </Callout>
    )
  );
}
