import { useTranslation } from 'react-i18next';

import { FooterButtons } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { TopCover } from './TopCover';

export function RestingCover() {
  const { t } = useTranslation();
  const { access } = useRuntime();
  return (
    <TopCover
      title={t('access.resting.title')}
      body={t('access.resting.body')}
      onClose={access.selector.wake}
      footer={
        <FooterButtons
          buttons={[
            { tone: 'primary', icon: 'wake', label: t('access.tools.wake'), onSelect: access.selector.wake },
            { icon: 'call', label: t('access.tools.call'), onSelect: access.call },
          ]}
        />
      }
    />
  );
}
