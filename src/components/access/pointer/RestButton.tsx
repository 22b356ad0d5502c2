import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, useMethodNeeds, useSelector, type ButtonProps } from '@/components/ui';

/**
 * Rest, and then Wake, for someone who points, and nothing for anyone else. A screen that has it
 * beside its own Call needs no bar of tools.
 */
export function RestButton(look: Partial<ButtonProps>) {
  const { t } = useTranslation();
  const selector = useSelector();
  const resting = useStore(selector.pointer.resting);
  if (!useMethodNeeds().hover) return null;
  const action = resting ? 'wake' : 'rest';

  function toggle() {
    selector[action]();
    if (!resting) selector.announce({ text: t('access.pointer.resting') });
  }

  return (
    <Button
      shape="stacked"
      replacesTools
      {...look}
      whileResting
      tone={resting ? 'primary' : 'secondary'}
      icon={action}
      label={t(`access.tools.${action}`)}
      onSelect={toggle}
    />
  );
}
