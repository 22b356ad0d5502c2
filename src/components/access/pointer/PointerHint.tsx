import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useMethodNeeds } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

/** Lets a newcomer who can only point turn dwell on. It shows once a pointer has been seen. */
export function PointerHint() {
  const { t } = useTranslation();
  const { access, device } = useRuntime();
  const { handsFree } = useMethodNeeds();
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    if (handsFree) return;
    return device.input.onPointer((at) => {
      setSeen(true);
      access.selector.pointer.point(at);
    });
  }, [access, device, handsFree]);

  if (handsFree || !seen) return null;
  return (
    <Button
      whileResting
      icon="pointer"
      preset="label"
      label={t('access.start.pointerHint')}
      onSelect={access.startByPointer}
    />
  );
}
