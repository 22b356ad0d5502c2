import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { TopCover } from '../layer/TopCover';
import { useUrgentPhrases } from './useUrgentPhrases';

/** Follows a call. What was said stays as its title, for whoever comes in too late to hear it. */
export function UrgentCover() {
  const { t } = useTranslation();
  const { calling } = useRuntime().access;
  const [said, setSaid] = useState<string>();
  const close = () => calling.setState(false);
  return (
    <TopCover title={said ?? t('access.call.urgent')} onClose={close}>
      {useUrgentPhrases().map(({ name, own, text, lang, say }) => (
        <Button
          key={name}
          tone="danger"
          label={text}
          lang={lang}
          cueLang={lang}
          onSelect={() => {
            say();
            setSaid(own?.text || text);
          }}
        />
      ))}
      <Button icon="close" label={t('common.close')} onSelect={close} />
    </TopCover>
  );
}
