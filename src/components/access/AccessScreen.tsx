import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, ListRow, RowCard, Screen, useMethodNeeds, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { METHOD_TITLES, useAccessSummary, useReview } from './describe';
import { ApplyButton } from './settings/ApplyButton';
import { TurnedDown } from './settings/DraftScreen';
import { PreviewForm } from './settings/PreviewForm';
import { TouchForm, TouchPractice } from './settings/TouchForm';
import { useAccessDraft } from './settings/useAccessDraft';

export function AccessScreen() {
  const { t } = useTranslation();
  const { access, dialogs } = useRuntime();
  const draft = useAccessDraft(access.edits);
  const summary = useAccessSummary(draft.options);
  const { advice } = useReview();
  const { twoPanes } = useWindowShape();
  const practice = !useMethodNeeds().handsFree && <TouchPractice draft={draft} />;
  useEffect(() => () => access.edits.setState({}, true), [access]);

  async function leave() {
    const question = { title: t('access.builder.unsaved'), label: t('access.builder.discard') };
    if (!draft.changed || (await dialogs.confirm({ ...question, tone: 'danger' }))) goBack('/settings');
  }

  return (
    <Screen
      title={t('settings.titles.access')}
      back={leave}
      aside={practice}
      footer={<ApplyButton draft={draft} />}
    >
      <TurnedDown draft={draft} />
      <RowCard>
        {METHOD_TITLES.map(({ name, title }) => (
          <ListRow
            key={name}
            icon={name}
            title={t(title)}
            setting={draft.name === name ? summary : t('common.off')}
            onSelect={() => router.push(`/settings/${name}`)}
          />
        ))}
        <ListRow
          icon="speed"
          title={t('access.tuneUp.title')}
          detail={t(advice ? 'access.tuneUp.ready' : 'access.tuneUp.about')}
          onSelect={() => router.push('/settings/tune-up')}
        />
      </RowCard>
      <PreviewForm draft={draft} />
      <TouchForm draft={draft} practice={!twoPanes && practice} />
    </Screen>
  );
}
