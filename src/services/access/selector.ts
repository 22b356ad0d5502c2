import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { KeyEdge } from '@/device/input/types';
import type { Haptics } from '@/device/system/types';
import type { Cancel, Clock } from '@/lib/clock';
import type { AccessOptions } from '@/types/records';

import { createPreview, type PreviewVoice } from './auditory/preview';
import { shareOf } from './geometry';
import type { MethodContext, MethodDriver } from './methodModule';
import { methodOf, METHODS } from './methods';
import { createRegistry, type Reach } from './registry';
import type { Cue } from './scanning/scanner';
import type { AccessMethod, Control, Point, Readable } from './types';

interface Dependencies extends Partial<Pick<MethodContext, 'call' | 'observe'>> {
  clock: Clock;
  haptics: Haptics;
  t: TFunction;
  method: Readable<AccessMethod>;
  voice: PreviewVoice;
}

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
export function createSelector({ clock, haptics, t, method, voice, call, observe }: Dependencies) {
  const options = () => method.getState().options;
  const isSurveyed = () => methodOf(options()).needs.handsFree || options().auditoryPreview;
  const optionsInScope = (): AccessOptions =>
    isSurveyed() && registry.reach().silent ? { ...options(), ...STILL } : options();
  const choices = createStore(() => 0);
  const aboutToCall = createStore(() => false);
  let running = false;
  let byMethod = false;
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

  function choose(control: Control, at?: Point, isByMethod = methodOf(options()).name === 'touch') {
    byMethod = isByMethod;
    choices.setState((count) => count + 1);
    toggled = control.checked === undefined ? null : control;
    const bounds = at && control.locates && control.view()?.getBoundingClientRect();
    if (bounds) control.onSelect(shareOf(bounds, at));
    else control.onSelect();
    haptics.selected();
  }

  function announce(...cues: Cue[]) {
    if (!running || !options().auditoryPreview) return;
    unsaid.push(...cues);
    if (registry.reach().silent) preview.interrupt();
    else preview.announce(unsaid.splice(0));
  }

  /** Cuts short whatever the preview voice is saying. */
  function sayNow(cue: Cue) {
    if (!optionsInScope().auditoryPreview) return;
    preview.interrupt();
    announce(cue);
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
    inUse().screenChanged?.();
    surveyed.setState(registry.reach(), true);
  }

  const registry = createRegistry(cueOf);
  const surveyed = createStore(registry.reach);
  // One survey follows a whole render, and plain touch needs none.
  registry.onChange(() => {
    if (surveyDue || !isSurveyed()) return;
    surveyDue = true;
    void Promise.resolve().then(survey);
  });
  const preview = createPreview(voice, options, () => drivers.scanning.soundChanged());
  const context: MethodContext = {
    clock,
    haptics,
    t,
    voice,
    preview,
    registry,
    method: method.getState,
    inUse: () => methodOf(options()).name,
    optionsInScope,
    choose: (control, at) => choose(control, at, true),
    name: (control) => sayNow(cueOf(control)),
    observe: (event) => observe?.(event),
    warnOfCall(on) {
      if (on && optionsInScope().auditoryPreview) void voice.tone('pause', options());
      aboutToCall.setState(on);
    },
    call: () => call?.(),
  };

  function chooseByTouch(touched: Control, at?: Point) {
    // Someone who goes by the cues cannot tell what is under their finger in a silent scope.
    const control = options().auditoryPreview && registry.reach().silent ? registry.controls()[0] : touched;
    choose(control, at, inUse().touched?.(control) ?? false);
  }

  const drivers = {
    touch: METHODS.touch.create({ ...context, choose: chooseByTouch }),
    scanning: METHODS.scanning.create(context),
    pointer: METHODS.pointer.create(context),
  };
  const everyDriver: MethodDriver[] = Object.values(drivers);
  const inUse = (): MethodDriver => drivers[methodOf(options()).name];

  function restart() {
    for (const driver of everyDriver) if (!running || driver !== inUse()) driver.stop();
    if (running) inUse().start();
    if (isSurveyed()) surveyed.setState(registry.reach(), true);
  }

  return {
    method,
    registry,
    touches: drivers.touch,
    scan: drivers.scanning.state,
    lastPress: drivers.scanning.lastPress,
    usualPressMs: drivers.scanning.usualPressMs,
    aboutToCall,
    screen: drivers.scanning.screen,
    pointer: drivers.pointer,
    /** What could be reached after the last render. It stands still under plain touch. */
    surveyed,
    choose,
    /** Whether the last choice was made with the method in force, and not by a supporter's finger. */
    choseByMethod: () => byMethod,
    announce,
    sayNow,
    /** How many controls have been chosen. */
    choices,

    /** Returns whether the key is a switch, which nothing else may then see. */
    key: (edge: KeyEdge) => inUse().key?.(edge) ?? false,
    rest: () => inUse().rest?.(),
    wake: () => inUse().wake?.(),
    isResting: () => inUse().isResting?.() ?? false,
    resume: () => everyDriver.forEach((driver) => driver.resume()),
    suspend: () => everyDriver.forEach((driver) => driver.suspend()),

    /** Runs whichever method is in force, until cancelled. */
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
        drivers.touch.cancelAll();
        restart();
      };
    },
  };
}

export type Selector = ReturnType<typeof createSelector>;
