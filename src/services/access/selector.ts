import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { KeyEdge } from '@/device/input/types';
import type { Haptics } from '@/device/system/types';
import type { Cancel, Clock } from '@/lib/clock';
import type { AccessOptions } from '@/types/records';

import { createPreview, type PreviewVoice } from './auditory/preview';
import { createRegistry, type Reach } from './registry';
import { bindingOf, switchOf } from './scanning/bindings';
import { createInputFilter, type PressReport } from './scanning/inputFilter';
import { createScanDriver } from './scanning/scanDriver';
import type { Cue, ScanState } from './scanning/scanner';
import { createTouchFilter } from './touch/touchFilter';
import type { AccessMethod, Control, Point, Readable } from './types';

interface Dependencies {
  clock: Clock;
  haptics: Haptics;
  t: TFunction;
  method: Readable<AccessMethod>;
  voice: PreviewVoice;
}

export const SCREEN_INPUT = 'screen';

/** What the user can adjust in mid-scan without losing their place. */
const PACE = { intervalMs: 0, dwellMs: 0, previewRate: 0, previewVolume: 0 };

/** In a silent scope there is no cue or tone, and nothing happens by the clock. */
const STILL = {
  auditoryPreview: false,
  advanceSource: 'switch',
  selectSource: 'switch',
  pauseAfterSelect: false,
} as const;

const onlyIn = (these: Reach['announcements'], those: Reach['announcements']) =>
  [...these].filter(([key]) => !those.has(key)).map(([, cue]) => cue);

/** Everything between a person's touches and switches and the controls on screen. */
export function createSelector({ clock, haptics, t, method, voice }: Dependencies) {
  const options = () => method.getState().options;
  const isSurveyed = () => options().scanEnabled || options().auditoryPreview;
  const optionsInScope = (): AccessOptions =>
    isSurveyed() && registry.reach().silent ? { ...options(), ...STILL } : options();
  const lastPress = createStore<PressReport | null>(() => null);
  const choices = createStore(() => 0);
  let running = false;
  let surveyDue = false;
  let announced: ReadonlyMap<string, Cue> = new Map();
  /** The last choice, while it is a radio, checkbox or switch whose new state has not been said. */
  let toggled: Control | null = null;
  /** Announcements that wait for a silent scope to close. */
  const unsaid: Cue[] = [];

  function cueOf({ cue, label, cueLang, selected, checked = selected }: Control): Cue {
    const name = cue ?? label;
    // The state is in the interface's language, which another language's voice could not say.
    return { text: checked && !cueLang ? t('access.cues.chosen', { name }) : name, lang: cueLang };
  }

  function choose(control: Control) {
    choices.setState((count) => count + 1);
    toggled = control.checked === undefined ? null : control;
    control.onSelect();
    haptics.selected();
  }

  function announce(...cues: Cue[]) {
    if (!running || !options().auditoryPreview) return;
    unsaid.push(...cues);
    if (registry.reach().silent) preview.interrupt();
    else preview.announce(unsaid.splice(0));
  }

  function confirmToggle({ id, checked }: Control) {
    const now = [...registry.reach().entries.values()].find((entry) => entry.id === id);
    if (now?.kind !== 'control' || now.checked === checked) return;
    toggled = null;
    announce(cueOf({ ...now, checked: false }), { text: now.checked ? t('common.on') : t('common.off') });
  }

  function survey() {
    surveyDue = false;
    if (toggled) confirmToggle(toggled);
    const { announcements } = registry.reach();
    preview.withdraw(onlyIn(announced, announcements));
    announce(...onlyIn(announcements, announced));
    // A countdown's text changes, and what waits to be said is its first.
    announced = new Map([...announcements].map(([key, cue]) => [key, announced.get(key) ?? cue]));
    driver.send({ type: 'treeChanged' });
  }

  // One survey follows a whole render, and plain touch needs none.
  const registry = createRegistry(cueOf, () => {
    if (surveyDue || !isSurveyed()) return;
    surveyDue = true;
    void Promise.resolve().then(survey);
  });
  const preview = createPreview(voice, options, () => driver.send({ type: 'soundChanged' }));
  const backCue = () => ({ text: t('access.cues.leaveGroup') });
  const driver = createScanDriver({
    clock,
    options: optionsInScope,
    reach: registry.reach,
    voice,
    preview,
    backCue,
    choose,
  });
  const input = createInputFilter({
    clock,
    options,
    send: (type) => (type === 'hold' || type === 'release' ? driver.send({ type }) : driver.command(type)),
    report: (press) => lastPress.setState(press, true),
  });
  const touches = createTouchFilter({
    clock,
    options: optionsInScope,
    // Someone who goes by the cues cannot tell what is under their finger in a silent scope.
    choose: (control) =>
      options().auditoryPreview && registry.reach().silent ? driver.command('select') : choose(control),
    isFiltered: registry.isFiltered,
    controlAt: registry.controlAt,
    refuse: haptics.refused,
    preview(control) {
      if (!optionsInScope().auditoryPreview) return;
      preview.interrupt();
      announce(cueOf(control));
    },
  });

  function restart() {
    input.forgetAll();
    driver.send({ type: running && options().scanEnabled ? 'start' : 'stop' });
  }

  return {
    method,
    registry,
    touches,
    choose,
    announce,
    scan: driver.store as Readable<ScanState>,
    lastPress,
    /** How many controls have been chosen. */
    choices,

    /** Returns whether the key is a switch, which nothing else may then see. */
    key({ code, down, repeat }: KeyEdge): boolean {
      const name = switchOf(method.getState().keys, code);
      const binding = name && options().scanEnabled && bindingOf(options(), 'switch', name);
      if (!binding) return false;
      if (!down) input.up(code);
      else if (!repeat) input.down(code, code, binding);
      return true;
    },

    /** Touches while the screen is the switch. */
    screen: {
      down: (id: string, at: Point, half: 'first' | 'second') =>
        input.down(id, SCREEN_INPUT, bindingOf(options(), 'tap', half), at),
      up: input.up,
      cancel: input.cancel,
    },

    rest: () => driver.send({ type: 'rest' }),
    wake: () => driver.send({ type: 'wake' }),
    resume: () => driver.send({ type: 'resume' }),
    suspend() {
      input.forgetAll();
      touches.cancelAll();
      driver.send({ type: 'suspend' });
    },

    /** Scans, whenever the method says so, until cancelled. */
    run(): Cancel {
      running = true;
      restart();
      const stopFollowingSpeech = preview.follow();
      const stopFollowingMethod = method.subscribe((now, before) => {
        if (!shallow({ ...now.options, ...PACE }, { ...before.options, ...PACE })) restart();
      });
      return () => {
        stopFollowingMethod();
        stopFollowingSpeech();
        running = false;
        preview.interrupt();
        touches.cancelAll();
        restart();
      };
    },
  };
}

export type Selector = ReturnType<typeof createSelector>;
