import { createStore } from 'zustand/vanilla';

/** The part of the app that a step takes place in. */
export type Scene = 'keyboard' | 'editor' | 'tile' | 'scanning' | 'language';

/** Something that the user did. None depends on particular words, so the steps suit every language. */
export type TutorialEvent =
  | 'typed'
  | 'picked'
  | 'spoke'
  | 'cleared'
  | 'undid'
  | 'held'
  | 'resumed'
  | 'toggled'
  | 'recorded'
  | 'saved'
  | 'choseWay'
  | 'mappedSwitch'
  | 'changedPace'
  | 'pickedStar'
  | 'choseLanguage';

interface Step {
  scene: Scene;
  doneBy: readonly TutorialEvent[];
  /** Doing it ends the scene, so it counts even before its turn. */
  endsScene?: boolean;
}

const STEPS = {
  type: { scene: 'keyboard', doneBy: ['typed', 'picked'] },
  speak: { scene: 'keyboard', doneBy: ['spoke'] },
  clear: { scene: 'keyboard', doneBy: ['cleared'] },
  undo: { scene: 'keyboard', doneBy: ['undid'] },
  hold: { scene: 'keyboard', doneBy: ['held'] },
  resume: { scene: 'keyboard', doneBy: ['resumed'] },

  begin: { scene: 'keyboard', doneBy: ['typed'] },
  pick: { scene: 'keyboard', doneBy: ['picked'] },
  pickNext: { scene: 'keyboard', doneBy: ['picked'] },
  // The dashed row may have no words to offer, so any suggestion will do.
  row: { scene: 'keyboard', doneBy: ['picked'] },
  teach: { scene: 'keyboard', doneBy: ['spoke'] },

  record: { scene: 'editor', doneBy: ['recorded'] },
  listen: { scene: 'editor', doneBy: ['spoke'] },
  save: { scene: 'editor', doneBy: ['saved'], endsScene: true },
  tile: { scene: 'tile', doneBy: ['spoke'] },

  way: { scene: 'scanning', doneBy: ['choseWay'] },
  connect: { scene: 'scanning', doneBy: ['mappedSwitch'] },
  pace: { scene: 'scanning', doneBy: ['changedPace'] },
  star: { scene: 'scanning', doneBy: ['pickedStar'] },

  second: { scene: 'language', doneBy: ['choseLanguage'] },
  toggle: { scene: 'keyboard', doneBy: ['toggled'] },
  write: { scene: 'keyboard', doneBy: ['typed', 'picked'] },
  hear: { scene: 'keyboard', doneBy: ['spoke'] },
  toggleBack: { scene: 'keyboard', doneBy: ['toggled'] },
} satisfies Record<string, Step>;

export type StepName = keyof typeof STEPS;

export const TUTORIAL_NAMES = ['message', 'prediction', 'recording', 'switch', 'languages'] as const;
export type TutorialName = (typeof TUTORIAL_NAMES)[number];

const TUTORIALS: Record<TutorialName, readonly StepName[]> = {
  message: ['type', 'speak', 'clear', 'undo', 'hold', 'resume'],
  prediction: ['begin', 'pick', 'pickNext', 'row', 'teach'],
  recording: ['record', 'listen', 'save', 'tile'],
  switch: ['way', 'connect', 'pace', 'star'],
  languages: ['second', 'toggle', 'write', 'hear', 'toggleBack'],
};

export interface TutorialState {
  /** For each step that is behind the user, whether they did it rather than skipped it. */
  done: readonly boolean[];
  /** Null at the end, where the last scene stays for more practice. */
  step: StepName | null;
  scene: Scene;
}

/** One run through a tutorial. */
export function createTutorial(name: TutorialName) {
  const steps = TUTORIALS[name];
  const stateAfter = (done: readonly boolean[]): TutorialState => ({
    done,
    step: steps[done.length] ?? null,
    scene: STEPS[steps[Math.min(done.length, steps.length - 1)]].scene,
  });
  const store = createStore(() => stateAfter([]));
  const pass = (...results: boolean[]) =>
    store.setState(({ done }) => stateAfter([...done, ...results].slice(0, steps.length)));

  function notice(event: TutorialEvent) {
    const ahead = steps
      .slice(store.getState().done.length)
      .map((step): Step => STEPS[step])
      .findIndex(
        ({ doneBy, endsScene }, distance) => doneBy.includes(event) && (distance === 0 || endsScene),
      );
    if (ahead >= 0) pass(...Array<boolean>(ahead).fill(false), true);
  }

  return { name, steps, store, notice, skip: () => pass(false) };
}

export type Tutorial = ReturnType<typeof createTutorial>;
