import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useShell } from '@/runtime/context';

import { Button } from '../controls/Button';
import { SpokenText } from '../text/Prose';
import { Sheet } from './Sheet';

/** Shows the question at the head of the line. The way out comes first, so a scan starts on it. */
export function DialogHost() {
  const { t } = useTranslation();
  const question = useStore(useShell().dialogs.store, ({ open }) => open.at(0));
  if (!question) return null;

  const { key, title, body, choices = [], dismissLabel, answer } = question;
  const dismiss = () => answer(null);
  const buttons = (
    <>
      <Button
        label={dismissLabel ?? (choices.length > 0 ? t('common.cancel') : t('common.ok'))}
        onSelect={dismiss}
      />
      {choices.map(({ id, label, tone }) => (
        <Button key={id} label={label} tone={tone} onSelect={() => answer(id)} />
      ))}
    </>
  );
  return (
    <Sheet key={key} shape="question" title={title} onClose={dismiss} footer={buttons}>
      {body !== undefined && <SpokenText>{body}</SpokenText>}
    </Sheet>
  );
}
