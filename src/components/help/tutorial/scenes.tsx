import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { KeyboardScreen } from '@/components/keyboard/KeyboardScreen';
import { PhraseEditor } from '@/components/phrases/editor/PhraseEditor';
import { idealWidthOf } from '@/components/phrases/tiles/geometry';
import { PhraseTile } from '@/components/phrases/tiles/RecordTiles';
import { useBoardEdits } from '@/components/phrases/useBoardEdits';
import { Screen, useBox } from '@/components/ui';
import { LanguagePicker } from '@/components/voices/LanguagePicker';
import { useRecords, useRuntime, useSettings } from '@/runtime/context';
import type { Tutorial } from '@/services/help';
import { size, space, useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { leaveTutorial } from './Coach';

export interface SceneProps {
  tutorial: Tutorial;
}

export function KeyboardScene({ tutorial }: SceneProps) {
  const { talk } = useRuntime();
  const focused = useIsFocused();
  useEffect(() => (focused ? talk.bringToFront(talk.writer) : undefined), [talk, focused]);

  // The dashed row may be turned off, or have no room.
  const row = useRef<View>(null);
  const atRow = useStore(tutorial.store, ({ step }) => step === 'row');
  useEffect(() => {
    if (atRow && !row.current) tutorial.skip();
  }, [atRow, tutorial]);

  return <KeyboardScreen sentenceRef={row} />;
}

export function EditorScene({ tutorial }: SceneProps) {
  const { speech } = useRuntime();
  const [phrase] = useRecords('phrase');
  const { savePhrase } = useBoardEdits();
  return (
    <PhraseEditor
      atRecording
      phrase={phrase}
      onTake={() => tutorial.notice('recorded')}
      onSave={async (original, edited) => {
        const saved = await savePhrase(original, edited);
        if (saved) tutorial.notice('saved');
        return saved;
      }}
      // Closing with no save is the browser's Back.
      onClose={() => tutorial.store.getState().scene === 'editor' && leaveTutorial()}
      player={{ play: (source) => speech.play({ source, text: '', lang: phrase.lang }), stop: speech.stop }}
    />
  );
}

export function TileScene() {
  const { phrases, speech } = useRuntime();
  const [phrase] = useRecords('phrase');
  const [room, onLayout] = useBox();
  const playing = useStore(speech.store, ({ sounding }) => sounding?.tag === phrase.id);
  const ideal = idealWidthOf('large', useTheme().fontScale);
  const side = room && Math.max(size.target, Math.min(ideal, room.width, room.height));
  return (
    <View style={styles.board} onLayout={onLayout}>
      {side !== null && (
        <PhraseTile
          phrase={phrase}
          box={{ width: side, height: side }}
          selected={playing}
          mark={playing ? 'speak' : undefined}
          onSelect={playing ? speech.stop : () => phrases.say(phrase)}
        />
      )}
    </View>
  );
}

export function LanguageScene({ tutorial }: SceneProps) {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const { primaryLang, secondaryLang } = useSettings('profile');

  async function choose(lang: LanguageTag) {
    await library.saveSettings('profile', { secondaryLang: lang });
    tutorial.notice('choseLanguage');
  }

  return (
    <Screen>
      <LanguagePicker
        title={t('speech.secondary')}
        value={secondaryLang}
        except={primaryLang}
        onChange={choose}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, margin: space.lg, alignItems: 'center', justifyContent: 'center' },
});
