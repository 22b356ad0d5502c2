import { useTranslation } from 'react-i18next';

import { Button, EmptyState, goBack, Loading, Screen } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { SentRequests } from './SentRequests';
import { TrainingForm } from './TrainingForm';
import { useTrainingRequests } from './useTrainingRequests';

export function TrainingScreen() {
  const { t } = useTranslation();
  const { trainingRequests } = useRuntime().help;
  const { current } = useTrainingRequests();
  if (current && current.status !== 'sent') return <TrainingForm trainingRequest={current} />;

  return (
    <Screen
      title={t('help.training.title')}
      back="/help"
      footer={current && <Button tone="primary" label={t('common.done')} onSelect={() => goBack('/help')} />}
    >
      {current ? (
        <EmptyState
          icon="send"
          title={t('help.statuses.sent')}
          body={t('help.training.reply', { email: current.contact })}
        >
          <Button icon="add" label={t('help.training.another')} onSelect={trainingRequests.startAnother} />
        </EmptyState>
      ) : (
        <Loading />
      )}
      <SentRequests />
    </Screen>
  );
}
