import type { TFunction } from 'i18next';

import type { KeyEdge } from '@/device/input/types';
import type { Haptics } from '@/device/system/types';
import type { Clock } from '@/lib/clock';
import type { AccessOptions } from '@/types/records';

import type { Preview, PreviewVoice } from './auditory/preview';
import type { Registry } from './registry';
import type { AttemptEvent } from './tuneUp/attempts';
import type { AccessMethod, Control, Point } from './types';

export type MethodName = 'touch' | 'scanning' | 'pointer';

/** What a method asks of the screens. They go by this, and not by which method it is. */
export interface MethodNeeds {
  /** Sayleaf's own keys in every field, since the system's keyboard is out of reach. */
  ownKeyboard: boolean;
  /** Buttons in place of scrolling, dragging and drawing. */
  paging: boolean;
  /** Controls are reached one after another, so the likeliest come first. */
  scanOrder: boolean;
  /** A pointer rests wherever the user looks, so what is only read must not be a control. */
  hover: boolean;
  /** Call and Rest on every screen. */
  tools: boolean;
  /** The user touches no control: the screen must stay awake, and the system's own screens may trap them. */
  handsFree: boolean;
}

/** What the selector lends to a method. */
export interface MethodContext {
  clock: Clock;
  haptics: Haptics;
  t: TFunction;
  voice: PreviewVoice;
  preview: Preview;
  registry: Registry;
  method(): AccessMethod;
  inUse(): MethodName;
  /** The options as they apply just now. In a silent scope nothing sounds or moves by the clock. */
  optionsInScope(): AccessOptions;
  /** `at` is the place in the window that was touched or pointed at. */
  choose(control: Control, at?: Point): void;
  /** Has auditory preview name a control, at once. */
  name(control: Control): void;
  /** Calls for help, whatever is on the screen. */
  call(): void;
  /** Whether holding on will call. */
  warnOfCall(on: boolean): void;
  /** Tells Tune-up how an attempt went. */
  observe(event: AttemptEvent): void;
}

/** Turns a method's input into choices. */
export interface MethodDriver {
  /** Starts afresh, whether or not it was running. */
  start(): void;
  stop(): void;
  /** The app is in the background, or somebody else has the screen. */
  suspend(): void;
  resume(): void;
  /** Ignores stray input until `wake`. */
  rest?(): void;
  wake?(): void;
  isResting?(): boolean;
  /** Controls have come, gone or changed. */
  screenChanged?(): void;
  /** A finger or a click is choosing this control. Returns whether that is the method's own way to choose. */
  touched?(control: Control): boolean;
  /** Returns whether the key is a switch, which nothing else may then see. */
  key?(edge: KeyEdge): boolean;
}

/** One way of working the app. */
export interface MethodModule {
  name: MethodName;
  needs: MethodNeeds;
  /** Whether hardware keys are its switches. */
  hearsKeys(options: AccessOptions): boolean;
  /** How many different switches it cannot do without. */
  switchesNeeded(options: AccessOptions): 0 | 1 | 2;
  /** Whether every touch is its input, so that none reaches a control. */
  takesScreen(options: AccessOptions): boolean;
  /** The settings that could shut its user out. A change to one of them starts a trial. */
  risks(method: AccessMethod): object;
  /** The longest that it takes to choose among so many controls. */
  timeToChooseMs(options: AccessOptions, controls: number): number;
  create(context: MethodContext): MethodDriver;
}
