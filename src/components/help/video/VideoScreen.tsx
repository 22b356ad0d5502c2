import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, useWindowShape } from '@/components/ui';
import { useShell } from '@/runtime/context';
import type { VideoName } from '@/services/help';

import { Player } from './Player';

export function VideoScreen({ name }: { name: VideoName }) {
  const { t } = useTranslation();
  const { online } = useShell().device;
  // Losing the connection stops nothing by itself, since the video may have loaded already.
  const [reachable, setReachable] = useState(online.get);
  useEffect(() => online.subscribe((connected) => connected && setReachable(true)), [online]);

  return (
    <Screen title={t(`help.videos.${name}`)} back="/help" wide={useWindowShape().landscape}>
      {reachable ? (
        <Player name={name} onFailure={() => setReachable(false)} />
      ) : (
        <EmptyState icon="offline" title={t('help.player.offline')} body={t('help.player.offlineAdvice')}>
          <Button tone="primary" label={t('common.tryAgain')} onSelect={() => setReachable(true)} />
        </EmptyState>
      )}
    </Screen>
  );
}
