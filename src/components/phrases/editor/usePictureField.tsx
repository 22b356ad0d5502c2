import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, useAttempt, useSystemUiWarning } from '@/components/ui';
import type { Denied, MediaFile, PictureSource, Webcam } from '@/device/media/types';
import { useShell, useWorkspace } from '@/runtime/context';
import type { Phrase } from '@/types/records';

import { useTileColor } from '../tiles/RecordTiles';
import { PermissionHelp } from './PermissionHelp';
import { usePictureRow } from './usePictureRow';
import { WebcamSheet } from './WebcamSheet';

const SOURCES = ['camera', 'gallery'] as const;

/** `usePictureRow` for a phrase, which can have a photograph too. */
export function usePictureField(
  draft: Phrase,
  onChange: (fields: Pick<Phrase, 'symbol' | 'imageKey'>) => void,
) {
  const { t } = useTranslation();
  const { openWebcam, pickPicture } = useShell().device.media;
  const { media } = useWorkspace();
  const { attempt } = useAttempt();
  const mayOpen = useSystemUiWarning();
  const [webcam, setWebcam] = useState<Webcam | null>(null);
  const [last, setLast] = useState<{ source: PictureSource; state: 'busy' | 'denied' | 'failed' } | null>(
    null,
  );

  async function receive(source: PictureSource, coming: Promise<MediaFile | Webcam | Denied | null>) {
    setLast({ source, state: 'busy' });
    const result = await coming.catch(() => 'failed' as const);
    if (typeof result === 'string') return setLast({ source, state: result });
    if (result && 'capture' in result) setWebcam(result);
    else if (result) await attempt(async () => onChange({ symbol: null, imageKey: await media.add(result) }));
    setLast(null);
  }

  async function open(source: PictureSource) {
    if (source === 'camera' && openWebcam) await receive(source, openWebcam());
    else if (await mayOpen()) await receive(source, pickPicture(source));
  }

  const { row, sheet } = usePictureRow({
    symbol: draft.symbol,
    imageKey: draft.imageKey,
    text: draft.text || (draft.label ?? ''),
    lang: draft.lang,
    color: useTileColor(draft),
    onSymbol: (symbol) => onChange({ symbol, imageKey: null }),
    sources: SOURCES.map((source) => (
      <Button
        key={source}
        shape="stacked"
        icon={source}
        label={t(`phrases.editor.${source}`)}
        busy={last?.source === source && last.state === 'busy'}
        onSelect={() => open(source)}
      />
    )),
  });
  return {
    field: (
      <Field
        label={t('phrases.editor.picture')}
        error={last?.state === 'failed' ? t('phrases.pictureFailed') : null}
      >
        {row}
        {last?.state === 'denied' && <PermissionHelp refused={last.source} />}
      </Field>
    ),
    sheet: webcam ? (
      <WebcamSheet
        {...webcam}
        onPhoto={(photo) => receive('camera', photo)}
        onClose={() => setWebcam(null)}
      />
    ) : (
      sheet
    ),
  };
}
