import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { useCramped } from './useCramped';

export function BoardActions({ edit }: { edit(): Href }) {
  const { t } = useTranslation();
  const { speech } = useRuntime();
  return (
    <>
      <Button shape="icon" icon="call" label={t('keyboard.call')} onSelect={speech.call} />
      <Button
        shape={useCramped() ? 'icon' : 'row'}
        icon="edit"
        label={t('common.edit')}
        onSelect={() => router.push(edit())}
      />
    </>
  );
}
