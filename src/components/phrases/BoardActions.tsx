import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, TitleButton } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

export function BoardActions({ edit }: { edit(): Href }) {
  const { t } = useTranslation();
  const { speech } = useRuntime();
  return (
    <>
      <Button shape="icon" icon="call" label={t('keyboard.call')} onSelect={speech.call} />
      <TitleButton crowded icon="edit" label={t('common.edit')} onSelect={() => router.push(edit())} />
    </>
  );
}
