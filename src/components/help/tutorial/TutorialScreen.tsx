import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { flex, Loading } from '@/components/ui';
import { RuntimeContext, useRuntime, WorkspaceContext } from '@/runtime/context';
import { startPractice, type Practice } from '@/runtime/practice';
import type { Scene, TutorialName } from '@/services/help';

import { Coach } from './Coach';
import { ScanningScene } from './ScanningScene';
import { EditorScene, KeyboardScene, LanguageScene, TileScene, type SceneProps } from './scenes';

const SCENES: Record<Scene, ComponentType<SceneProps>> = {
  keyboard: KeyboardScene,
  editor: EditorScene,
  tile: TileScene,
  scanning: ScanningScene,
  language: LanguageScene,
};

function Lesson({ runtime, tutorial }: Practice) {
  const CurrentScene = SCENES[useStore(tutorial.store, ({ scene }) => scene)];
  return (
    <RuntimeContext value={runtime}>
      <WorkspaceContext value={runtime}>
        <Coach tutorial={tutorial} />
        <View style={flex.fill}>
          <CurrentScene tutorial={tutorial} />
        </View>
      </WorkspaceContext>
    </RuntimeContext>
  );
}

/** The app's own components on a practice runtime, under a note that says what to do. */
export function TutorialScreen({ name }: { name: TutorialName }) {
  const own = useRuntime();
  const [practice, setPractice] = useState<Practice>();
  useEffect(() => {
    const starting = startPractice(own, name);
    void starting.then(setPractice);
    return () => void starting.then(({ runtime }) => runtime.close());
  }, [own, name]);
  return practice ? <Lesson {...practice} /> : <Loading />;
}
