import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, useWindowShape } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { useTheme } from '@/theme';

const ROOMY_WIDTH = 360;

/** A button beside a title drops its label when the title needs the room. */
export const useHeaderShape = () =>
  useWindowShape().width / useTheme().fontScale < ROOMY_WIDTH ? 'icon' : 'row';

export function BoardActions({ edit }: { edit(): Href }) {
  const { t } = useTranslation();
  const { speech } = useRuntime();
  return (
    <>
      <Button shape="icon" icon="call" label={t('keyboard.call')} onSelect={speech.call} />
      <Button
        shape={useHeaderShape()}
        icon="edit"
        label={t('common.edit')}
        onSelect={() => router.push(edit())}
      />
    </>
  );
}
