import { useTranslation } from 'react-i18next';

import { Field, flex, InSight, Row, RowCard, Swatches, TextField, ToggleRow } from '@/components/ui';
import type { Denied } from '@/device/media/types';
import { useWorkspace } from '@/runtime/context';
import type { GuardedTake } from '@/services/media';
import { checkPhrase, type DraftKeeper } from '@/services/phrases';
import { isPinned, nextPinOrder } from '@/services/shortcuts';
import { reworded } from '@/services/typing';
import { TILE_COLORS } from '@/theme';
import { MAX_PHRASE_TEXT, type Phrase } from '@/types/records';

import { PhraseTile, useTileColor } from '../tiles/RecordTiles';
import { CategoryBox } from './CategoryPicker';
import { EditorFrame, type EditorHost } from './EditorFrame';
import { LanguageBox } from './LanguageBox';
import { OpensField } from './OpensField';
import { RecordingField, type ClipPlayer } from './RecordingField';
import { TilePreview, useLookBeside } from './TilePreview';
import { useDraft } from './useDraft';
import { usePictureField } from './usePictureField';
import { useRecording } from './useRecording';

interface Props extends EditorHost {
  /** A stored phrase or a `blankPhrase`. It is read once, so give the editor its id as `key`. */
  phrase: Phrase;
  /** Resolves to whether it was saved. */
  onSave(original: Phrase, edited: Phrase): Promise<boolean>;
  /** Without these two, nothing that is unsaved outlives the editor. */
  keeper?: DraftKeeper;
  startTake?(draft: () => Phrase): Promise<GuardedTake | Denied>;
  /** Called each time a recording is made. */
  onTake?(): void;
  /** Opens with the recording in sight. */
  atRecording?: boolean;
  player?: ClipPlayer;
}

const LINK_EXAMPLE = 'example.com';

export function PhraseEditor({
  phrase,
  onSave,
  keeper,
  startTake,
  onTake,
  atRecording,
  player,
  ...host
}: Props) {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const { original, draft, changed, latest, change, errorOf, submit } = useDraft(
    phrase,
    checkPhrase,
    MAX_PHRASE_TEXT,
    keeper,
  );
  const recording = useRecording(
    (recorded) => {
      change(recorded);
      onTake?.();
    },
    startTake && (() => startTake(latest)),
  );
  const categoryColor = useTileColor({ categoryId: draft.categoryId, color: null });
  const half = [flex.grow, flex.shrink];
  const bound = (name: 'text' | 'label' | 'link') => ({
    label: t(`phrases.editor.${name}`),
    value: draft[name] ?? '',
    error: errorOf(name),
    onChange: (value: string) => change({ [name]: value }),
  });

  async function save() {
    await recording.finish();
    const edited = submit();
    return edited !== null && onSave(original, edited);
  }

  const beside = useLookBeside(host);
  const picture = usePictureField(draft, change);
  const colors = (
    <Swatches
      label={t('phrases.editor.color')}
      colors={TILE_COLORS}
      value={draft.color}
      automatic={{
        color: categoryColor,
        label: t('phrases.editor.categoryColor'),
        onSelect: () => change({ color: null }),
      }}
      onChange={(color) => change({ color })}
    />
  );
  const look = (
    <>
      <TilePreview>
        {(control) => (
          <PhraseTile
            {...control}
            silent
            phrase={draft.audioKey ? draft : { ...draft, text: draft.text || '…' }}
          />
        )}
      </TilePreview>
      {picture.field}
      {colors}
    </>
  );

  return (
    <EditorFrame
      aside={beside && look}
      {...host}
      unsaved={changed || recording.state === 'busy'}
      onSave={save}
      onSettled={keeper?.forget}
    >
      <TextField
        {...bound('text')}
        {...(draft.opensOnly && { label: t('phrases.category.name') })}
        multiline
        lang={draft.lang}
        stretches={draft.stretches}
        onChange={(text, written) => change({ ...(written ?? reworded(latest(), text)) })}
      />
      <Row wrap>
        <Field label={t('phrases.editor.category')} style={half}>
          <CategoryBox value={draft.categoryId} onChange={(categoryId) => change({ categoryId })} />
        </Field>
        <Field label={t('phrases.editor.language')} style={half}>
          <LanguageBox value={draft.lang} onChange={(lang) => change({ lang, stretches: null })} />
        </Field>
      </Row>
      {!beside && picture.field}
      {picture.sheet}
      <InSight wanted={atRecording}>
        <RecordingField
          {...{ recording, player }}
          audioKey={draft.audioKey}
          waveform={draft.waveform}
          trim={draft.trim}
          onChange={change}
        />
      </InSight>
      {!draft.opensOnly && (
        <RowCard>
          <ToggleRow
            icon="pin"
            title={t('keyboard.pinned.pin')}
            value={isPinned(draft)}
            onChange={(on) =>
              change({
                pinOrder: on ? (original.pinOrder ?? nextPinOrder(library.store.getState().phrase)) : null,
              })
            }
          />
        </RowCard>
      )}
      <TextField {...bound('label')} lang={draft.lang} />
      <OpensField draft={draft} onChange={change} />
      <TextField {...bound('link')} kind="url" placeholder={LINK_EXAMPLE} />
      {!beside && colors}
    </EditorFrame>
  );
}
